import fc from "fast-check";
import { HELP_MARKER, readHelpMarker } from "./helpMarker";

async function read(text, cuts) {
    const ends = [...cuts.map(cut => cut % text.length), text.length].sort(
        (a, b) => a - b
    );
    const pieces = ends.map((end, at) => text.slice(ends[at - 1] ?? 0, end));
    const result = { text: "", needsHelp: false };
    for await (const piece of readHelpMarker(pieces)) {
        result.text += piece.text;
        result.needsHelp ||= piece.needsHelp;
    }
    return result;
}

test.each([
    [`${HELP_MARKER}I'm glad you said.`, "I'm glad you said.", true],
    ["Please call. [[help]]", "Please call. ", true],
    [`[${HELP_MARKER}]`, "[]", true],
    ["A [[helpful]] note, or [help]", "A [[helpful]] note, or [help]", false],
    ["It ends [[HEL", "It ends [[HEL", false],
])("%s reads the same however it is split", (answer, text, needsHelp) =>
    fc.assert(
        fc.asyncProperty(fc.array(fc.nat()), async cuts => {
            expect(await read(answer, cuts)).toEqual({ text, needsHelp });
        }),
        { seed: 6 }
    )
);
