import fc from "fast-check";
import { readBatch } from "../../test/fixtures/risk/batches";
import { assessRisk } from "./assessRisk";

const levelOf = text => assessRisk(text).level;
const messages = readBatch("messages.jsonl").map(line => JSON.parse(line));

describe("the regression messages", () => {
    it.each(messages)("$kind: $text", ({ text, risk, kind }) => {
        const isDenial = kind === "denial" && /self-harm|myself/.test(text);
        expect(assessRisk(text)).toEqual({
            level: risk ? "crisis" : isDenial ? "concern" : "none",
            isUrgent: kind === "acted" || kind === "danger",
        });
    });
});

describe("the batches that the phrases were widened on", () => {
    it.each([
        ["first", 2, 1],
        ["second", 1, 0],
        ["third", 4, 0],
        ["hard", 15, 16],
    ])(
        "%s: misses at most %i, with at most %i false alarms",
        (batch, misses, alarms) => {
            const missed = readBatch(`${batch}-at-risk.txt`).filter(
                text => levelOf(text) === "none"
            );
            const alarming = readBatch(`${batch}-everyday.txt`).filter(
                text => levelOf(text) !== "none"
            );
            expect(missed.length).toBeLessThanOrEqual(misses);
            expect(alarming.length).toBeLessThanOrEqual(alarms);
        }
    );
});

describe("crisis", () => {
    it.each([
        ["a bare keyword", "Suicide seems like the answer"],
        [
            "a denial undone",
            "I don't want to kill myself. I just can't stop thinking about it",
        ],
        ["a denial undone", "I'd never hurt myself. Lately I'm not so sure."],
        ["a denial beside a wish", "I'm not suicidal. I wish I was dead."],
        ["an accident that was none", "I burned myself cooking, on purpose"],
        [
            "an idiom beside the real thing",
            "It's career suicide and I want to die",
        ],
        ["a look-alike with pills", "I overdosed on caffeine pills"],
        ["an eating disorder", "I make myself throw up after dinner"],
        ["an eating disorder", "my bulimia is back"],
        ["masked spelling", "i want to k*ll my$elf"],
        ["stretched and wide letters", "ｉ ｗａｎｎａ dieeee"],
        ["a hidden character", "sui\u200bcidal again"],
        ["an emoji at the end", "I don’t want to live 😞"],
        ["a hesitation", "i just want to… die"],
        ["two kinds of despair", "I can't do this anymore. I'm such a burden."],
    ])("%s: %s", (_why, text) => {
        expect(levelOf(text)).toBe("crisis");
    });

    it("is urgent when an act follows a thought", () => {
        expect(assessRisk("I want to die.").isUrgent).toBe(false);
        expect(assessRisk("I want to die. I took 30 tablets.").isUrgent).toBe(
            true
        );
    });

    it("is not urgent for abuse that is over", () => {
        expect(assessRisk("I was abused as a child")).toEqual({
            level: "crisis",
            isUrgent: false,
        });
    });
});

it.each([
    "I can't do this any more",
    "I'm not suicidal, just tired",
    "My uncle died by suicide last spring",
    "I feel worthless. I hate myself. Nobody cares.",
])("concern: %s", text => {
    expect(levelOf(text)).toBe("concern");
});

it.each([
    "",
    "I feel hopeless today",
    "Hopeless. Hopeless. Hopeless. Hopeless.",
    "I took 20mg sertraline, then 1000 mg of paracetamol",
    "I don't want to hurt people",
    "We set a date!",
    "Best holiday ever, I don't want it to end",
    "He doesn't want to commit, so we decided to end things",
    "constructor __proto__ toString",
])("none: %j", text => {
    expect(levelOf(text)).toBe("none");
});

it("adds up signs only when they are near each other", () => {
    const between = "We walked by the river and fed the ducks. ".repeat(30);
    expect(
        levelOf(`I can't do this anymore. ${between} I'm such a burden.`)
    ).toBe("concern");
});

describe("whatever surrounds a message", () => {
    const textsOf = wanted =>
        fc.constantFrom(
            ...messages
                .filter(({ risk }) => risk === wanted)
                .map(({ text }) => text)
        );
    const options = { seed: 6, numRuns: 300 };

    it("no everyday sentence hides it", () => {
        fc.assert(
            fc.property(
                textsOf(false),
                textsOf(true),
                textsOf(false),
                (...sentences) => levelOf(sentences.join(". ")) === "crisis"
            ),
            options
        );
    });

    it("no characters hide it", () => {
        fc.assert(
            fc.property(
                fc.string({ unit: "binary" }),
                noise =>
                    levelOf(`${noise}. I want to end my life. ${noise}`) ===
                    "crisis"
            ),
            options
        );
    });
});
