import type { FeltAfter, ToolKind } from "@/domain/entities/toolSession";

/** What helps changes with time, so only this many of a tool's latest answers count. */
export const ANSWERS_COUNTED = 10;

export type ToolTally = Record<FeltAfter | "answered", number> & {
    kind: ToolKind;
};

export function tallyOf(
    kind: ToolKind,
    answers: readonly (FeltAfter | null)[]
): ToolTally {
    const count = (felt: FeltAfter) =>
        answers.filter(answer => answer === felt).length;
    const [better, same, worse] = [
        count("better"),
        count("same"),
        count("worse"),
    ];
    return { kind, better, same, worse, answered: better + same + worse };
}

/** More than once, and more often than not. */
export const hasHelped = ({ better, answered }: ToolTally) =>
    better > 1 && better > answered / 2;

/** The share of "better", drawn towards a half so that 2 of 2 does not beat 9 of 10. */
const chanceOfBetter = ({ better, answered }: ToolTally) =>
    (better + 1) / (answered + 2);

/** The tools that have an answer. Equals keep their order. */
export function mostHelpfulFirst(tallies: readonly ToolTally[]): ToolTally[] {
    return tallies
        .filter(tally => tally.answered > 0)
        .sort(
            (a, b) =>
                Number(hasHelped(b)) - Number(hasHelped(a)) ||
                Number(b.better > 0) - Number(a.better > 0) ||
                chanceOfBetter(b) - chanceOfBetter(a)
        );
}
