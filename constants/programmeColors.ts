import type { ProgrammeId } from "@/domain/cbt/content/programme";
import { colors } from "./colors";

export const programmeColors: Record<ProgrammeId, string> = {
    stress: colors.sky,
    burnout: colors.moon,
    anxiety: colors.mint,
    insomnia: colors.lilac,
};
