import { feelingInSentence } from "@/domain/feelings/feelingWording";
import {
    capitalise,
    countOf,
    formatCount,
    shortList,
} from "@/domain/text/wording";
import type { FeelingCount, Feelings } from "./feelingDays";
import { describeShare } from "./share";

/** The feelings that were named on the most days. Null if none was named. */
export function describeCommonest({ counts, period }: Feelings) {
    const most = counts[0]?.days;
    if (!most) return null;
    const words = counts
        .filter(({ days }) => days === most)
        .map(({ word }) => feelingInSentence(word));
    const names = capitalise(shortList(words));
    const share = describeShare({ some: most, all: period.days.length });
    const each = words.length > 1 ? " each" : "";
    return {
        title:
            words.length < counts.length
                ? `${names} came up most`
                : `${names} came up`,
        detail: `On ${share}${each}. Only days with a feeling are counted.`,
        short: `${names}${each} on ${countOf(most, "day")}`,
    };
}

/** "12 days · 4 strong". */
export function describeCount({ days, strongDays }: FeelingCount): string {
    const strong = strongDays > 0 ? ` · ${formatCount(strongDays)} strong` : "";
    return countOf(days, "day") + strong;
}

export function describeStrength({ ratedDays }: FeelingCount): string {
    return ratedDays === 0
        ? "None of these check-ins has an intensity."
        : "Only an intensity of 4 or 5 counts, since the slider starts at 3.";
}
