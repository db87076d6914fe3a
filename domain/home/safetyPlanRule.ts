import { colors } from "@/constants/colors";
import { isHardMood, moodNearest } from "@/domain/mood/moodScale";
import type { SuggestionRule } from "./suggestion";

/** One low day is part of any life, and is no reason to bring up a crisis. */
const HARD_DAYS_FOR_PLAN = 3;

/** Once, on a calm day that follows an awful day or several hard ones. */
export const safetyPlanRule: SuggestionRule = {
    kind: "safetyPlan",
    onceOpened: "done",
    offers({ hasSafetyPlan, checkIns, fortnight }) {
        const isCalmDay =
            checkIns.length > 0 &&
            !checkIns.some(({ mood }) => isHardMood(mood));
        const hardMoods = fortnight
            .map(day => moodNearest(day.average))
            .filter(isHardMood);
        const hasBeenHard =
            hardMoods.includes("awful") ||
            hardMoods.length >= HARD_DAYS_FOR_PLAN;
        if (hasSafetyPlan || !isCalmDay || !hasBeenHard) return null;
        return {
            occasion: "once",
            icon: "foot-print",
            color: colors.rose,
            title: "A plan for hard days?",
            detail: "A safety plan is easiest to write on a day like today.",
            opens: ["SafetyPlan"],
        };
    },
};
