import { tagIcon } from "@/components/common/icon/tagIcon";
import { colors } from "@/constants/colors";
import { GOAL_ICON, type Glyph, type IconName } from "@/constants/icons";
import { meansLessCare } from "@/domain/goals/goalSafety";
import type { TaggedGoal } from "@/domain/goals/goalWeeks";

type Look = {
    icon: Glyph;
    color: string;
    dayIcon: Glyph;
    /** How a kept week is marked. */ kept: { name: IconName; color: string };
};

const STAR = { name: "star", color: colors.moon } as const;
const PLAIN = { name: "circle-medium", color: colors.textSoft } as const;

/** A day with an "at most" tag is neither a success nor a failure, so it gets no tick. */
export function goalLook({ goal, tag }: TaggedGoal): Look {
    const icon = tagIcon(tag);
    const shared = {
        icon: icon ?? GOAL_ICON,
        kept: meansLessCare(tag.name, goal.direction) ? PLAIN : STAR,
    };
    return goal.direction === "at-least"
        ? { ...shared, color: colors.mint, dayIcon: "check" }
        : { ...shared, color: colors.sky, dayIcon: icon ?? "circle-medium" };
}
