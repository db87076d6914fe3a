import { mean, squaresAboutMean } from "@/domain/statistics/mean";
import { RHYTHM_RULES } from "./rules";

export type Evidence = {
    /** How many weeks, months or years were compared. */
    count: number;
    /** Their mean difference, in mood points. */
    gap: number;
    /** How many of them point the same way as `gap`. */
    agree: number;
    /** How many standard errors `gap` is from zero. */
    t: number;
};

export type Rhythm =
    | { status: "needMoreData"; count: number }
    | ({ status: "noClearRhythm" | "rhythm" } & Evidence);

type Test = {
    hasEnough: boolean;
    isClear: (evidence: Evidence) => boolean;
    /** The spread of the differences, where more than this one list says what it is. */
    deviation?: number;
};

/** Identical differences are not infinite evidence. */
const MIN_DEVIATION = 0.05;

/** Every rhythm is a list of differences. Is their mean clearly away from zero? */
export function judge(differences: readonly number[], test: Test): Rhythm {
    const count = differences.length;
    const gap = mean(differences);
    if (!test.hasEnough || gap === null)
        return { status: "needMoreData", count };

    const deviation =
        test.deviation ??
        Math.sqrt(squaresAboutMean(differences) / (count - 1));
    const evidence = {
        count,
        gap,
        agree: differences.filter(each => each * gap > 0).length,
        t:
            (Math.abs(gap) * Math.sqrt(count)) /
            Math.max(deviation, MIN_DEVIATION),
    };
    const isRhythm =
        Math.abs(gap) >= RHYTHM_RULES.minGap && test.isClear(evidence);
    return { status: isRhythm ? "rhythm" : "noClearRhythm", ...evidence };
}
