import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import type { Sense } from "@/domain/tools/grounding";

export const SENSE_LOOKS: Record<Sense, { icon: IconName; color: string }> = {
    see: { icon: "eye", color: colors.sky },
    feel: { icon: "hand-back-right", color: colors.mint },
    hear: { icon: "ear-hearing", color: colors.lilac },
    smell: { icon: "flower-tulip", color: colors.rose },
    taste: { icon: "coffee", color: colors.moon },
};
