import { checkInFormSchema } from "@/domain/checkIn/checkInForm";
import { titleSchema } from "@/domain/coach/conversationRules";
import { journalFormSchema } from "@/domain/journal/journalForm";
import { RELAY_CALLS } from "@/domain/relay/contract";
import { parseTagName } from "@/domain/tags/tagChoice";
import { clip, excerpt } from "./clip";
import { lengthOf } from "./length";

const frogs = count => "🐸".repeat(count);

test("an emoji or a rare Chinese character counts once", () => {
    expect(lengthOf("a🐸𠮷é")).toBe(4);
});

test.each([
    ["a note", checkInFormSchema(500).shape.note, 500],
    ["an entry's title", journalFormSchema.shape.title, 80],
    ["a conversation's title", titleSchema, 60],
    ["the relay", RELAY_CALLS.journalInsight.request.shape.text, 10_100],
])("%s takes exactly what the counter allows", (_, schema, limit) => {
    expect(schema.safeParse(frogs(limit)).success).toBe(true);
    expect(schema.safeParse(frogs(limit + 1)).success).toBe(false);
});

test("clipping keeps as many whole characters as fit", () => {
    expect(clip(`a${frogs(5)}`, 3)).toBe(`a${frogs(2)}`);
    expect(excerpt(frogs(10), 10)).toBe(frogs(10));
    expect(excerpt(frogs(11), 10)).toBe(`${frogs(9)}…`);
    expect(excerpt(`${frogs(7)} ${frogs(7)}`, 10)).toBe(`${frogs(7)}…`);
});

test("a tag's name may be 24 emoji, and keeps the joiners inside one", () => {
    expect(parseTagName(frogs(24))).toBe(frogs(24));
    expect(() => parseTagName(frogs(25))).toThrow("up to 24 characters");
    expect(parseTagName("👩\u200D💻")).toBe("👩\u200D💻");
});

test.each(["\u200B", "\u200D \u2060", "\u3164", "\u2800", "\uFE0F", "\u00AD"])(
    "the invisible name %j is refused",
    name => {
        expect(() => parseTagName(name)).toThrow("Give the tag a name.");
        expect(titleSchema.safeParse(name).success).toBe(false);
    }
);
