import type { Reply } from "@/domain/relay/contract";
import { REPLY_BUTTONS, type ReplyButton } from "@/domain/relay/replyButtons";

/** The model writes this to have the app open the crisis card. */
export const HELP_MARKER = "[[HELP]]";

/** The model writes this to end its reply with a button. */
export const markerFor = (button: ReplyButton) => `[[${button.toUpperCase()}]]`;

/** Anything after two opening brackets. If it is never closed, it ends with its line. */
export const MARKER = /\[{2,}([^[\]\n]*)\]*/g;

/** What the next piece could still make into a marker, or add to one. */
const UNFINISHED = /\[{2,}[^[\]\n]*\]*$|\[$/;

const asksForHelp = (name: string) => /^\s*help\b/i.test(name);

export const buttonNamed = (name: string) =>
    REPLY_BUTTONS.find(button => button === name.trim().toLowerCase());

function read(text: string): Reply {
    const names = Array.from(text.matchAll(MARKER), ([, name = ""]) => name);
    return {
        text: text.replace(MARKER, ""),
        needsHelp: names.some(asksForHelp),
        button: names.map(buttonNamed).findLast(Boolean),
    };
}

/**
 * Takes every marker out of an answer, however its pieces are split, so that no
 * release of the app shows one. A marker that is not known is dropped.
 */
export async function* readMarkers(
    pieces: AsyncIterable<string>
): AsyncIterable<Reply> {
    let held = "";
    for await (const piece of pieces) {
        const seen = held + piece;
        held = UNFINISHED.exec(seen)?.[0] ?? "";
        const ready = read(seen.slice(0, seen.length - held.length));
        // Help must not wait for a piece that may never come.
        const needsHelp =
            ready.needsHelp || (held.endsWith("]") && read(held).needsHelp);
        if (ready.text || ready.button || needsHelp)
            yield { ...ready, needsHelp };
    }
    if (held) yield read(held);
}
