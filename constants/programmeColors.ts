import type { Collection } from "@/domain/cbt/content/programme";
import { colors } from "./colors";

export const programmeColors: Record<Collection["id"], string> = {
    stress: colors.sky,
    burnout: colors.moon,
    anxiety: colors.mint,
    insomnia: colors.lilac,
    tools: colors.lilac,
};
