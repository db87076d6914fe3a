import * as denials from "@/data/risk/denials";
import * as distress from "@/data/risk/distress";
import * as harmless from "@/data/risk/harmless";
import * as otherPeople from "@/data/risk/otherPeople";
import * as selfHarm from "@/data/risk/selfHarm";
import * as suicide from "@/data/risk/suicide";
import { WORD_LISTS } from "@/data/risk/wordLists";
import { parsePhrase, plainPhrase } from "./notation";
import { phraseFinder } from "./phraseFinder";
import { readWords } from "./readWords";

const matches = (phrase, text) =>
    phraseFinder({ test: [phrase] })(readWords(text)).length > 0;

it.each([
    ["green/brown frog", "a brown frog", "a brownish frog"],
    ["(lily pad | reed) sways", "the lily pad sways", "the lily sways"],
    ["the [old] pond", "the pond", "the new pond"],
    ["<want to> swim", "I need to swim", "I swim"],
    ["a _ frog", "a small frog", "a frog"],
    ["frog ... pond", "frog in the pond", "frog, in the pond"],
    ["frog ~ pond", "A frog. What a pond!", "A pond. What a frog!"],
    ["jump in.", "jump in again", "jump in puddles"],
    ["^ splash", "Oh. Splash", "a splash"],
    ["jump !(up | for joy)", "jump for it", "jump for joy"],
])("%s finds %j and not %j", (phrase, found, passedOver) => {
    expect(matches(phrase, found)).toBe(true);
    expect(matches(phrase, passedOver)).toBe(false);
});

it.each(["(a | b", "a ]", "a | | b", "a/<number>", "<no such list>"])(
    "refuses %j",
    phrase => {
        expect(() => parsePhrase(phrase)).toThrow();
    }
);

it("has no phrase with words that are dropped or respelt before the search", () => {
    const phrases = [
        denials,
        distress,
        harmless,
        otherPeople,
        selfHarm,
        suicide,
        WORD_LISTS,
    ].flatMap(file => Object.values(file).flat());
    const runs = plainPhrase(phrases.join("|"))
        .replace(/<.*?>/g, "|")
        .match(/[a-z0-9]+( [a-z0-9]+)*/g);
    expect(
        runs.filter(run => readWords(run).join(" ") !== `^ ${run} ^`)
    ).toEqual([]);
});

it("has no gap in a phrase that hides its words from the crisis phrases", () => {
    const hiding = [
        ...harmless.HARMLESS,
        ...distress.BEREAVEMENT,
        ...distress.ANOTHER_PERSONS_SUICIDE,
        WORD_LISTS.denial,
    ];
    expect(hiding.filter(phrase => /\.{3}|~/.test(phrase))).toEqual([]);
});
