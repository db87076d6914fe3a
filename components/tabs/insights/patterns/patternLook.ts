import { HEALTH_LOOKS } from "@/components/common/icon/healthLooks";
import { PLAIN_TAG_ICON, tagIcon } from "@/components/common/icon/tagIcon";
import { amountIcon } from "@/components/tabs/home/amounts/amountIcon";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import {
    confidenceOf,
    type Finding,
    isHardToTell,
    testedOf,
} from "@/domain/patterns/finding";
import type { Subject } from "@/domain/patterns/report/subject";

export const TIER_COLORS = {
    solid: colors.mint,
    likely: colors.sky,
    possible: colors.textSoft,
    early: colors.lilac,
    "hard-to-tell": colors.lilac,
};

export function iconOf(subject: Subject): Glyph {
    if (subject.kind === "health") return HEALTH_LOOKS[subject.id].icon;
    if (subject.kind === "amount") return amountIcon(subject.amount);
    return tagIcon(subject) ?? PLAIN_TAG_ICON;
}

/** How sure a finding is, whether it is a headline or a gap. Null if that is not known. */
export function tierOf(finding: Finding): keyof typeof TIER_COLORS | null {
    const tested = testedOf(finding);
    if (tested) return confidenceOf(tested);
    if (isHardToTell(finding)) return "hard-to-tell";
    return finding.tier === "early" && finding.why !== "archived"
        ? "early"
        : null;
}

/** Mint for a brighter mood and rose for a lower one. What has not passed its tests is grey. */
export function directionColorOf(finding: Finding): string {
    const tested = testedOf(finding);
    if (!tested) return colors.textSoft;
    return tested.effect > 0 ? colors.mint : colors.rose;
}
