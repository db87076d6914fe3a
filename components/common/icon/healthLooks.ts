import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import type { HealthValue } from "@/domain/entities/healthDaily";

export const HEALTH_LOOKS: Record<
    HealthValue,
    { icon: IconName; color: string }
> = {
    steps: { icon: "shoe-print", color: colors.mint },
    sleepMinutes: { icon: "weather-night", color: colors.lilac },
    restingHr: { icon: "heart-pulse", color: colors.rose },
};
