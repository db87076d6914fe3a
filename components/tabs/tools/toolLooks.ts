import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { BREATHING_WORDS } from "@/data/tools/breathingWords";
import type { ToolKind } from "@/domain/entities/toolSession";
import { BREATHING_COLORS } from "./breathing/breathingColors";

type ToolLooks = { title: string; icon: IconName; color: string };

export function toolLooks(kind: ToolKind): ToolLooks {
    if (kind === "grounding")
        return { title: "Grounding", icon: "eye-outline", color: colors.moon };
    return {
        title: `${BREATHING_WORDS[kind].name} breathing`,
        icon: "weather-windy",
        color: BREATHING_COLORS[kind],
    };
}
