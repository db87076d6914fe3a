import { colors } from "@/constants/colors";

export const FELT_LOOKS = {
    better: { label: "Better", icon: "arrow-top-right", color: colors.mint },
    same: { label: "The same", icon: "arrow-right", color: colors.sky },
    worse: { label: "Worse", icon: "arrow-bottom-right", color: colors.lilac },
} as const;
