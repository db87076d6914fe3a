import type { ModelText } from "@/domain/relay/contract";

/** The model writes this to have the app open the crisis card. */
export const HELP_MARKER = "[[HELP]]";

const MARKER = /\[\[help\]\]/gi;
const START_OF_MARKER = /\[(\[(h(e(l(p\]?)?)?)?)?)?$/i;

/** Turns the marker into a flag, wherever it comes and however it is split. */
export async function* readHelpMarker(
    pieces: AsyncIterable<string>
): AsyncIterable<ModelText> {
    let held = "";
    for await (const piece of pieces) {
        const seen = held + piece;
        const unmarked = seen.replace(MARKER, "");
        held = START_OF_MARKER.exec(unmarked)?.[0] ?? "";
        const text = unmarked.slice(0, unmarked.length - held.length);
        const needsHelp = unmarked !== seen;
        if (text || needsHelp) yield { text, needsHelp };
    }
    if (held) yield { text: held, needsHelp: false };
}
