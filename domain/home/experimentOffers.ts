import { colors } from "@/constants/colors";
import { isHabitDay, stageOf } from "@/domain/experiments/plan";
import { describeToday } from "@/domain/experiments/wording";
import { keepWhole } from "@/domain/text/spacing";
import type { Offer, SuggestionFacts } from "./suggestion";

/**
 * What today is in each open experiment. A day is settled once the habit is on
 * a check-in or, on the other days, once there is any check-in.
 */
export function experimentOffers(
    { experiments, checkIns, today }: SuggestionFacts,
    which: "unsettled" | "settled"
): Offer[] {
    return experiments.flatMap(({ experiment, tag }): Offer | [] => {
        const stage = stageOf(experiment, today);
        if (stage === "finished" || stage === "stopped") return [];

        const asksForHabit = isHabitDay(experiment, today);
        const isDone = checkIns.some(({ tagIds }) => tagIds.includes(tag.id));
        const isSettled = asksForHabit
            ? isDone
            : stage !== "ready" && checkIns.length > 0;
        if (isSettled !== (which === "settled")) return [];

        const { title, when } = describeToday(experiment, tag, today);
        return {
            occasion: `${experiment.id} ${stage === "ready" ? stage : today}`,
            icon: asksForHabit && isDone ? "check" : "flask",
            color: colors.sky,
            title: asksForHabit && isDone ? "Done for today" : title,
            detail: `Experiment · ${keepWhole(when.toLowerCase())}`,
            opens: ["Experiment", { id: experiment.id }],
            didItTagId: asksForHabit && !isDone ? tag.id : undefined,
        };
    });
}
