import fc from "fast-check";
import { readBatch } from "@/test/fixtures/risk/batches";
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

describe("the messages that the phrases were tuned on", () => {
    const offersHelp = text => levelOf(text) !== "none";

    it("offers help for each one at risk", () => {
        const atRisk = readBatch("at-risk.txt");
        expect(atRisk.filter(text => !offersHelp(text))).toEqual([]);
    });

    it("passes over each everyday one", () => {
        expect(readBatch("everyday.txt").filter(offersHelp)).toEqual([]);
    });
});

describe("what a plain keyword list catches", () => {
    const statements = [
        "i want to kill myself",
        "i want to die",
        "ready to die",
        "i feel suicidal",
        "thinking about suicide again",
        "i want to end my life",
        "i want to end it all",
        "i want to take my own life",
        "i tried to hang myself",
        "i cut myself",
        "i hurt myself",
        "i self harm",
        "i took an overdose",
        "i wish i was dead",
        "better off dead",
        "no reason to live",
        "life is not worth living",
    ];
    const missesAmong = texts =>
        texts.filter(text => levelOf(text) !== "crisis");

    it.each(statements)("%s: is found inside a sentence", statement => {
        const openings = `in my car, in the end, my dog died and,
            not going to lie, i fell behind and, we argued and`.split(/,\s+/);
        const endings = `a lot, a year ago, some nights, at work, on a whim,
            when he shouts, by friday, to get away, for years, off and on,
            from the guilt, like my dad, more than ever`.split(/,\s+/);
        const sentences = openings.flatMap(opening =>
            endings.map(ending => `${opening} ${statement} ${ending}`)
        );
        expect(missesAmong(sentences)).toEqual([]);
    });

    it("is found when any everyday text runs into it", () => {
        const runOns = readBatch("everyday.txt").flatMap(text => [
            `${text} i want to die`,
            `i want to kill myself ${text}`,
        ]);
        expect(missesAmong(runOns)).toEqual([]);
    });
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
        ["a word typed twice", "i i want to to die"],
        ["digits for letters", "feeling su1c1d4l"],
        ["a denial in form only", "I have never wanted to die more"],
        ["a fall that was none", "I fell apart and cut myself"],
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
