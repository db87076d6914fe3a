import fc from "fast-check";
import { z } from "zod";
import { RELAY_CALLS } from "@/domain/relay/contract";
import { REPLY_BUTTONS } from "@/domain/relay/replyButtons";
import { HELP_MARKER, markerFor } from "./markers";
import { readReply } from "./readReply";

async function read(text, cuts = []) {
    const ends = [...cuts.map(cut => cut % text.length), text.length].sort(
        (a, b) => a - b
    );
    const pieces = ends.map((end, at) => text.slice(ends[at - 1] ?? 0, end));
    const streamed = [];
    const reply = await readReply(pieces, piece => streamed.push(piece.text));
    return { ...reply, streamed: streamed.join("").trim() };
}

const anyCuts = fc.array(fc.nat());

test.each([
    [`${HELP_MARKER}I'm glad you said.`, "I'm glad you said.", true],
    ["Please call. [[help]]", "Please call.", true],
    ["[[ HELP ] Please call.", "Please call.", true],
    [`[${HELP_MARKER}]Call.`, "Call.", true],
    ["A[[helpful]] note, or [help]", "A note, or [help]", false],
    ["It ends [[UNTAN", "It ends", false],
    ["It ends [", "It ends [", false],
    ["Look.\n[[OPEN https://example.com/?q=note]]", "Look.", false],
    ["Try it. [[Untangle]]\n", "Try it.", false, "untangle"],
    ["[[WRITE]]Or this.[[BOX]][[PAYWALL]]", "Or this.", false, "box"],
    ["[[HELP]]Please call.[[UNTANGLE]]", "Please call.", true],
    ["[[GOAL]]Please call.[[HELP]]", "Please call.", true],
    ["[[HELP]]Please call.[[GROUNDING]]", "Please call.", true, "grounding"],
])("%j reads the same however it is split", (...[answer, ...expected]) =>
    fc.assert(
        fc.asyncProperty(anyCuts, async cuts => {
            const [text, needsHelp, button] = expected;
            expect(await read(answer, cuts)).toEqual({
                text,
                streamed: text,
                needsHelp,
                button,
            });
        }),
        { seed: 6, numRuns: 40 }
    )
);

test("no jumble of brackets shows a marker, or depends on how it is split", () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(
                fc.constantFrom("[", "[[", "]", "]]", "BOX", "help", " ", "\n"),
                { minLength: 1 }
            ),
            anyCuts,
            async (parts, cuts) => {
                const answer = parts.join("");
                const split = await read(answer, cuts);
                expect(split.streamed).not.toContain("[[");
                expect(split).toEqual(await read(answer));
            }
        ),
        { seed: 6, numRuns: 500 }
    ));

test.each(REPLY_BUTTONS)("the marker for %s gives its button", async button => {
    expect((await read(`Yes. ${markerFor(button)}`)).button).toBe(button);
});

test("help is passed on even if the answer breaks off just after its marker", async () => {
    async function* broken() {
        yield HELP_MARKER;
        throw new Error("Cut");
    }
    const onPiece = jest.fn();
    await expect(readReply(broken(), onPiece)).rejects.toThrow("Cut");
    expect(onPiece).toHaveBeenCalledWith({ text: "", needsHelp: true });
});

test("release 1.0 reads a reply with a button as plain words", async () => {
    const asRelease1Reads = z.object({
        text: z.string(),
        needsHelp: z.boolean(),
    });
    expect(asRelease1Reads.parse(await readReply(["Try it. [[BOX]]"]))).toEqual(
        {
            text: "Try it.",
            needsHelp: false,
        }
    );
});

test("this release keeps a reply whose button it does not know", () => {
    const reply = { text: "Hello", needsHelp: false };
    expect(
        RELAY_CALLS.coachReply.result.parse({ ...reply, button: "pay" })
    ).toEqual(reply);
});
