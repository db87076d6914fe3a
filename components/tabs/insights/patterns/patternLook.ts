import { HEALTH_LOOKS } from "@/components/common/icon/healthLooks";
import { PLAIN_TAG_ICON, tagIcon } from "@/components/common/icon/tagIcon";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import { type Finding, isHeadline } from "@/domain/patterns/finding";
import type { Subject } from "@/domain/patterns/report/subject";

export const TIER_COLORS = {
    solid: colors.mint,
    likely: colors.sky,
    early: colors.lilac,
};

export function iconOf(subject: Subject): Glyph {
    return subject.kind === "tag"
        ? (tagIcon(subject) ?? PLAIN_TAG_ICON)
        : HEALTH_LOOKS[subject.id].icon;
}

export function tierColorOf({ tier }: Finding): string {
    return tier ? TIER_COLORS[tier] : colors.textSoft;
}

/** Mint for a brighter mood and rose for a lower one. Anything but a headline is grey. */
export function directionColorOf(finding: Finding): string {
    if (!isHeadline(finding)) return colors.textSoft;
    return finding.r > 0 ? colors.mint : colors.rose;
}
