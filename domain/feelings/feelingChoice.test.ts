import { FIRST_FEELINGS } from "@/data/feelings";
import {
    ownFeelingsAmong,
    parseFeeling,
    suggestFeelings,
    toggleFeeling,
} from "./feelingChoice";

test("a face offers the words most used with it, and then its usual ones", () => {
    const recent = [
        { mood: "low", feelings: ["Sad", "FOMO"] },
        { mood: "low", feelings: ["fomo"] },
        { mood: "great", feelings: ["Proud"] },
    ];
    expect(suggestFeelings("low", recent)).toEqual([
        "FOMO",
        "Sad",
        "Anxious",
        "Tired",
        "Lonely",
    ]);
    expect(suggestFeelings("good", recent)).toEqual(FIRST_FEELINGS.good);
});

test("a word is one feeling whatever its letter case", () => {
    expect(parseFeeling(" ANXIOUS ", [])).toBe("Anxious");
    expect(parseFeeling("fomo", ["FOMO"])).toBe("FOMO");
    expect(parseFeeling("burnt  out", [])).toBe("Burnt out");
    expect(toggleFeeling(["sad", "Tired"], "Sad")).toEqual(["Tired"]);
    expect(
        ownFeelingsAmong([
            { word: "sad", uses: 9 },
            { word: "Cosy", uses: 3 },
            { word: "Müde", uses: 2 },
            { word: "MÜDE", uses: 2 },
        ])
    ).toEqual([
        { word: "Müde", uses: 4 },
        { word: "Cosy", uses: 3 },
    ]);
});

test("a blank or overlong word is refused", () => {
    expect(() => parseFeeling("\u200b", [])).toThrow("Type a word");
    expect(() => parseFeeling("a".repeat(25), [])).toThrow("up to 24");
});
