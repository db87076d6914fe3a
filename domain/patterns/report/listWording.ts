// The words of the page that lists everything, and of the rows that lead to it.
import { groupBy } from "@/domain/lists/groupBy";
import { confidenceOf, testedOf } from "@/domain/patterns/finding";
import { capitalise, countOf, listOf } from "@/domain/text/wording";
import { wordingOf } from "./numberWording";
import { isInUse, type Pattern } from "./patternReport";
import { describeChange, formatR, LABELS, labelOf } from "./patternWording";
import { caveatsOf } from "./reasoning";
import type { Subject } from "./subject";

export const ofKind = (patterns: readonly Pattern[], kind: Subject["kind"]) =>
    patterns.filter(({ subject }) => subject.kind === kind);

/** The same day's label and r, then whatever would make that misleading by itself. */
export function standingOf(pattern: Pattern): string[] {
    const { subject, sameDay, nextDay } = pattern;
    const r = formatR(sameDay);
    const gap = sameDay.tier ? null : testedOf(sameDay);
    return [
        [
            labelOf(sameDay),
            r && `r\u00A0${r}`,
            !isInUse(pattern) && "Not used yet",
        ]
            .filter(Boolean)
            .join(" · "),
        gap &&
            `${LABELS[confidenceOf(gap)]}: ${describeChange(sameDay, gap, subject)}`,
        nextDay && `Next day: ${labelOf(nextDay)} · r\u00A0${formatR(nextDay)}`,
        caveatsOf(pattern)[0]?.doubt,
    ].filter(line => typeof line === "string");
}

/** "41 days" with a tag, or "96 nights" with a reading. */
export function describeUse({ subject, sameDay }: Pattern): string {
    return subject.kind === "tag"
        ? countOf(sameDay.daysWith ?? 0, "day")
        : countOf(sameDay.n, wordingOf(subject).span);
}

/** "120 tags and 3 amounts". */
export function describeTracked(patterns: readonly Pattern[]): string {
    return listOf(
        (["tag", "amount"] as const).flatMap(kind => {
            const { length } = ofKind(patterns, kind);
            return length > 0 ? countOf(length, kind) : [];
        })
    );
}

/** "Time asleep: Solid. Steps and resting heart rate: no clear link." Null without a reading. */
export function describeHealth(patterns: readonly Pattern[]): string | null {
    const byLabel = groupBy(
        ofKind(patterns, "health").filter(isInUse),
        ({ lead }) => {
            const tested = testedOf(lead);
            return tested
                ? LABELS[confidenceOf(tested)]
                : labelOf(lead).toLowerCase();
        }
    );
    const sentences = Array.from(byLabel, ([label, group]) => {
        const names = group.map(({ subject }) => subject.phrase);
        return `${capitalise(listOf(names))}: ${label}`;
    });
    return sentences.join(". ") || null;
}
