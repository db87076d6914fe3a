import { formatMood } from "@/domain/mood/formatMood";
import { type Tally, TEN } from "@/domain/mood/goodDays";
import { type Finding, testedOf } from "@/domain/patterns/finding";
import { capitalise, countOf } from "@/domain/text/wording";
import type { Comparison } from "./comparison";
import { wordingOf } from "./numberWording";
import type { Subject } from "./subject";

/** "7 in 10", or "3 of 4" for a group of under ten days. */
export function formatTally({ count, outOf }: Tally): string {
    return `${count} ${outOf === TEN ? "in" : "of"} ${outOf}`;
}

/** "Good on 8 days in 10, against 5". */
export function describeComparison({
    face,
    these,
    others,
}: Pick<Comparison, "face" | "these" | "others">): string {
    const first =
        these.outOf === TEN
            ? `${countOf(these.count, "day")} in ${TEN}`
            : `${these.count} of ${countOf(these.outOf, "day")}`;
    const areBothTens = these.outOf === TEN && others.outOf === TEN;
    const second = areBothTens ? others.count : formatTally(others);
    return `${capitalise(face)} on ${first}, against ${second}`;
}

/** What each row of faces stands for. */
export function nameSides(
    subject: Subject,
    { lag }: Finding,
    { these, others, threshold, isNearby }: Comparison
): [these: string, others: string] {
    if (subject.kind === "tag") {
        const rest = lag
            ? countOf(others.days, "other day")
            : `${countOf(others.days, "day")} without`;
        return [
            `${countOf(these.days, "day")} ${lag ? "after it" : "with"}`,
            isNearby ? "Days around them" : rest,
        ];
    }
    const { span, format } = wordingOf(subject);
    const word = lag || span === "night" ? "after" : "with";
    const less = isNearby ? "Nearby days" : countOf(others.days, "day");
    return [
        `${countOf(these.days, "day")} ${word} ${format(threshold)} or more`,
        `${less} ${word} less`,
    ];
}

/** The small print under the faces. */
export function explainComparison(
    finding: Finding,
    { these, isNearby, showsFinding }: Comparison
): string {
    const { meanWith, meanWithout, daysWith = 0 } = finding;
    const leftOut = isNearby ? daysWith - these.days : 0;
    return [
        testedOf(finding) &&
            !showsFinding &&
            "The difference is too small to show well in ten days.",
        leftOut > 0 &&
            `Not counted: ${countOf(leftOut, "day")} with none nearby to compare.`,
        meanWith &&
            meanWithout &&
            `Your mood averages ${formatMood(meanWith)} ${finding.lag ? "after" : "with"} it, and ${formatMood(meanWithout)} on all other days.`,
    ]
        .filter(Boolean)
        .join(" ");
}
