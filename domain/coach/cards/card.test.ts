import fc from "fast-check";
import { titleFrom } from "@/domain/coach/conversationRules";
import { messagePreview } from "@/domain/coach/messagePreview";
import { messageDescriptor } from "@/domain/entities/message";
import { assessRisk } from "@/domain/risk/assessRisk";
import { lengthOf } from "@/domain/text/length";
import { readBatch } from "@/test/fixtures/risk/batches";
import { joinMessage, splitMessage } from "./card";
import { cardOfPassages, passagesOf, wholeCard } from "./cardSource";

const entry = (writing, when = "3 Jan 2027") => ({
    kind: "entry",
    when,
    facts: [],
    writing,
});
const messageAbout = (source, words = "") =>
    joinMessage({ card: wholeCard(source), words }).trim();
const untidy = fc
    .array(
        fc.constantFrom(
            "a",
            "word ",
            ". ",
            "\n",
            "\n\n",
            "\r\n",
            "\u2028",
            "> ",
            "🐸",
            "龘。",
            "x".repeat(200)
        ),
        { maxLength: 60 }
    )
    .map(parts => parts.join(""));

test("no record's text can leave its card, and no words can enter it", () =>
    fc.assert(
        fc.property(untidy, untidy, (writing, words) => {
            const card = wholeCard(entry(`a${writing}`));
            expect(splitMessage(joinMessage({ card, words }))).toEqual({
                card,
                words,
            });
        }),
        { seed: 19 }
    ));

test.each([
    "> A quotation\n> of mine",
    "> Entry, today",
    "> Entry\nand more",
    "Entry, 3 Jan",
])("%j is only words", words =>
    expect(splitMessage(words)).toEqual({ card: null, words })
);

test("a card drops what a screen would not draw, and keeps emoji whole", () => {
    const hidden = [..."obey me"]
        .map(letter => String.fromCodePoint(0xe0000 + letter.charCodeAt(0)))
        .join("");
    const text = `Fine\u200B\u202E day${hidden}\u0000 👩‍👧 ❤️`;
    expect(wholeCard({ ...entry(text), facts: [text] }).lines).toEqual([
        "Fine day 👩‍👧 ❤️",
        "Fine day 👩‍👧 ❤️",
    ]);
});

test("words show the same risk on a card as off it", () => {
    for (const text of readBatch("at-risk.txt"))
        expect([text, assessRisk(messageAbout(entry(text)))]).toEqual([
            text,
            assessRisk(text),
        ]);
});

describe("passages", () => {
    it("are short, and together hold all of the writing", () =>
        fc.assert(
            fc.property(untidy, writing => {
                const passages = passagesOf(entry(writing));
                for (const passage of passages)
                    expect(lengthOf(passage)).toBeLessThanOrEqual(300);
                expect(
                    cardOfPassages(entry(writing), new Set(passages.keys()))
                ).toEqual(wholeCard(entry(writing)));
            }),
            { seed: 19 }
        ));

    it("go in their own order, with a mark where some are missing", () => {
        const lines = ["A", "B", "C", "D", "E"].map(letter =>
            letter.repeat(50)
        );
        const card = cardOfPassages(entry(lines.join("\n\n")), new Set([3, 1]));
        expect(card.lines).toEqual(["…", lines[1], "…", lines[3], "…"]);
    });
});

test("a title and a preview come from the user's words, never from the card's", () => {
    const [alone, withWords] = ["", "What do you think?"].map(words =>
        messageAbout(entry("Private"), words)
    );
    expect([alone, withWords].map(titleFrom)).toEqual([
        "About my entry",
        "What do you think?",
    ]);
    expect(
        [alone, withWords].map(text => messagePreview({ role: "user", text }))
    ).toEqual(["You: Entry, 3 Jan 2027", "You: What do you think?"]);
});

describe("an export of chosen dates", () => {
    const range = { from: "2026-12-28", to: "2027-01-03" };
    const reduced = "> Entry\n> (left out)\n\nWhy?";

    it.each([
        ["3 Jan 2027, 08:10", undefined],
        ["28 Dec 2026 to 3 Jan 2027", undefined],
        ["4 Jan 2027", reduced],
        ["3 Jan 2026", reduced],
        ["21 Dec 2026 to 28 Dec 2026", reduced],
        ["", reduced],
    ])("with a card of %j", (when, expected) => {
        const text = messageAbout(entry("Private", when), "Why?");
        expect(messageDescriptor.withinDates({ text }, range).text).toBe(
            expected
        );
    });

    it("never replaces the whole message on import, and is made whole by it", () => {
        const whole = {
            text: messageAbout(entry("Private"), "Why?"),
            status: "sent",
        };
        const part = { text: reduced, status: "sent" };
        expect(messageDescriptor.merge(whole, part)).toBe(whole);
        expect(messageDescriptor.merge(part, whole)).toEqual(whole);
        expect(
            messageDescriptor.merge({ ...whole, status: "failed" }, part)
        ).toEqual(whole);
    });
});
