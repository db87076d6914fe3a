import { eveningBefore, type Moment } from "@/domain/checkIn/checkInForm";
import { momentOf, MS_PER_MINUTE, toInstant } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { ToolKind } from "@/domain/entities/toolSession";
import { familyOf } from "@/domain/feelings/families";
import { isStrong } from "@/domain/feelings/intensity";
import { isHardMood } from "@/domain/mood/moodScale";
import {
    hasHelped,
    mostHelpfulFirst,
    type ToolTally,
} from "@/domain/tools/whatHelped";

const STILL_NOW_MS = 60 * MS_PER_MINUTE;

/** From the gentlest to the one with the longest hold. */
const USUAL_ORDER: ToolKind[] = ["coherent", "grounding", "box", "478"];

/** The families of feelings that a tool suits, most pressing first. */
const TOOLS_BY_FAMILY = [
    { family: "On edge", whenStrong: "grounding" },
    { family: "Heated", whenStrong: "box" },
] as const;

export type NextStep = {
    tool: ToolKind;
    /** The feeling that the tool suits. */
    feeling: string | null;
    /** Set if the tool was chosen for having helped. */
    helped: ToolTally | null;
};

/**
 * True for a low or awful check-in about the last hour, or one made in the small
 * hours and counted for the evening before. An earlier one says nothing about now.
 */
export function callsForNextStep(
    { mood, localDate, localTime }: Moment & Pick<MoodEntry, "mood">,
    now: Date
): boolean {
    if (!isHardMood(mood) || localTime === null) return false;
    const present = momentOf(now);
    const evening = eveningBefore(present, present.localDate);
    if (evening?.localDate === localDate && evening.localTime === localTime)
        return true;
    const age = now.getTime() - toInstant(localDate, localTime).getTime();
    return Math.abs(age) < STILL_NOW_MS;
}

type Felt = Pick<MoodEntry, "feelings" | "intensity">;

function bestFit(felt: Felt | null): Omit<NextStep, "helped"> {
    for (const { family, whenStrong } of TOOLS_BY_FAMILY) {
        const feeling = felt?.feelings.find(
            word => familyOf(word)?.name === family
        );
        if (felt && feeling)
            return {
                tool: isStrong(felt.intensity) ? whenStrong : "coherent",
                feeling,
            };
    }
    return { tool: "coherent", feeling: null };
}

/**
 * The tool that has helped this person most, or else the one that fits the
 * feeling. One that has mostly left them worse is passed over. After a tool
 * that `madeWorse`, the choice is of the other sort: breathing or grounding.
 */
export function nextStepFor(
    felt: Felt | null,
    tallies: readonly ToolTally[],
    madeWorse?: ToolKind
): NextStep {
    const fit = bestFit(felt);
    const tools = [...new Set([fit.tool, ...USUAL_ORDER])].filter(
        tool =>
            !madeWorse || (tool === "grounding") !== (madeWorse === "grounding")
    );
    const talliesOf = (tool: ToolKind) =>
        tallies.filter(({ kind }) => kind === tool);
    const helped =
        mostHelpfulFirst(tools.flatMap(talliesOf)).find(hasHelped) ?? null;
    const tool =
        helped?.kind ??
        tools.find(each =>
            talliesOf(each).every(({ better, worse }) => worse <= better)
        ) ??
        tools[0]!;
    return { tool, helped, feeling: tool === fit.tool ? fit.feeling : null };
}
