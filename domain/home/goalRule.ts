import { colors } from "@/constants/colors";
import { GOAL_ICON } from "@/constants/icons";
import { tagLabel } from "@/domain/entities/activityTag";
import { hasEnded } from "@/domain/experiments/plan";
import { goalsForToday } from "@/domain/goals/goalsForToday";
import type { Offer, SuggestionRule } from "./suggestion";

export const goalRule: SuggestionRule = {
    kind: "goal",
    offers: ({ goals, experiments, today }) =>
        goalsForToday(goals, today)
            // Chance picks the days of a tag that is in an experiment.
            .filter(
                ({ tag }) =>
                    !experiments.some(
                        ({ experiment, tag: tested }) =>
                            tested.id === tag.id && !hasEnded(experiment)
                    )
            )
            .map(({ goal, tag, week, isInReach }): Offer => ({
                occasion: `${goal.id} ${today}`,
                icon: GOAL_ICON,
                color: colors.moon,
                title: tagLabel(tag),
                // A count is shown only while it is an encouragement.
                detail:
                    isInReach && week.daysWith > 0
                        ? `Goal · ${week.daysWith} of ${week.target} this week`
                        : "Your weekly goal",
                opens: ["Goal", { id: goal.id }],
                didItTagId: tag.id,
            })),
};
