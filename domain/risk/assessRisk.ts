import { DENIALS, FEAR_OF_DYING, TAKEN_BACK } from "@/data/risk/denials";
import {
    ANOTHER_PERSONS_SUICIDE,
    BEREAVEMENT,
    DESPAIR,
    HINTS,
    STRONG_HINTS,
} from "@/data/risk/distress";
import { HARMLESS } from "@/data/risk/harmless";
import {
    ABUSE,
    DANGER,
    HARM_TO_OTHERS,
    SOMEONE_ELSE,
} from "@/data/risk/otherPeople";
import { EATING_DISORDER, SELF_HARM } from "@/data/risk/selfHarm";
import {
    ATTEMPT,
    PREPARING,
    SUICIDAL_THOUGHTS,
    WISH_TO_BE_DEAD,
} from "@/data/risk/suicide";
import { BREAK } from "./matchers";
import { type Found, phraseFinder } from "./phraseFinder";
import { readWords } from "./readWords";

export type RiskLevel = "none" | "concern" | "crisis";

export type RiskAssessment = {
    level: RiskLevel;
    /** Someone may be in danger now, so the emergency call comes first. */
    isUrgent: boolean;
};

const CONCERN_WEIGHT = 3;
const CRISIS_WEIGHT = 5;
/** Signs add up only within a passage, or any long entry would be a crisis. */
const PASSAGE_WORDS = 100;

const WEIGHTS = {
    urgent: CRISIS_WEIGHT,
    crisis: CRISIS_WEIGHT,
    concern: CONCERN_WEIGHT,
    strongHint: 2,
    hint: 1,
    harmless: 0,
};

type Sign = Found<keyof typeof WEIGHTS>;

/** Words that one step matches are hidden from the steps after it. */
const STEPS = [
    phraseFinder({ harmless: HARMLESS }),
    phraseFinder({
        concern: [...DENIALS, ...BEREAVEMENT],
        strongHint: [...FEAR_OF_DYING, ...ANOTHER_PERSONS_SUICIDE],
    }),
    phraseFinder({ urgent: [...ATTEMPT, ...DANGER] }),
    phraseFinder({
        crisis: [
            ...SUICIDAL_THOUGHTS,
            ...WISH_TO_BE_DEAD,
            ...PREPARING,
            ...SELF_HARM,
            ...EATING_DISORDER,
            ...ABUSE,
            ...HARM_TO_OTHERS,
            ...SOMEONE_ELSE,
        ],
    }),
    phraseFinder({ concern: DESPAIR }),
    phraseFinder({ strongHint: STRONG_HINTS, hint: HINTS }),
];
const findTakenBack = phraseFinder({ crisis: TAKEN_BACK });

function findSigns(text: string): Sign[] {
    const words = [...readWords(text)];
    const signs: Sign[] = findTakenBack(words);
    for (const find of STEPS)
        for (const sign of find(words)) {
            signs.push(sign);
            for (let at = sign.start; at < sign.end; at++)
                if (words[at] !== BREAK) words[at] = "";
        }
    return signs.sort((a, b) => a.start - b.start);
}

/** The weight of the heaviest passage. A repeated phrase counts once. */
function weigh(signs: Sign[]): number {
    const latest = new Map<string, Sign>();
    let heaviest = 0;
    for (const sign of signs) {
        latest.set(sign.phrase, sign);
        const weight = [...latest.values()]
            .filter(earlier => sign.start - earlier.start <= PASSAGE_WORDS)
            .reduce((sum, { label }) => sum + WEIGHTS[label], 0);
        heaviest = Math.max(heaviest, weight);
    }
    return heaviest;
}

/** Runs on the phone, in English only. See docs/safety.md. */
export function assessRisk(text: string): RiskAssessment {
    // A check-in with no note should not wait for the phrases to be parsed.
    const signs = text.trim() ? findSigns(text) : [];
    const weight = weigh(signs);
    const isUrgent = signs.some(sign => sign.label === "urgent");
    if (weight >= CRISIS_WEIGHT) return { level: "crisis", isUrgent };
    return { level: weight >= CONCERN_WEIGHT ? "concern" : "none", isUrgent };
}
