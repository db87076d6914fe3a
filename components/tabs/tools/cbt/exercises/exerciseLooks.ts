import type { IconName } from "@/constants/icons";
import type { ExerciseId } from "@/domain/cbt/content/exercises";

export const EXERCISE_LOOKS = {
    untangle: { route: "Untangle", icon: "head-lightbulb" },
    "worry-log": { route: "WorryLog", icon: "cloud-question" },
} as const satisfies Record<ExerciseId, { route: string; icon: IconName }>;
