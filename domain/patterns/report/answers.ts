import type { DailyTable } from "@/domain/patterns/dailyTable";
import { type Confidence, confidenceOf } from "@/domain/patterns/finding";
import { capitalise, countOf, listOf } from "@/domain/text/wording";
import { compareDays } from "./comparison";
import { describeComparison } from "./comparisonWording";
import { wordingOf } from "./numberWording";
import type { Answer, PatternReport } from "./patternReport";
import { describeChange, headlineTitle, LABELS } from "./patternWording";
import type { Subject } from "./subject";

export const GROUP_TITLES = {
    better: "Your better days have",
    harder: "Your harder days have",
    smaller: "Smaller or rarer differences",
} as const;

export type AnswerGroup = keyof typeof GROUP_TITLES;

export type FindingInWords = {
    subject: Subject;
    group: AnswerGroup;
    /** Stands by itself: "Brighter with exercise". */
    title: string;
    /** Follows its group's title: "Exercise", "Screen time the day before". */
    name: string;
    /** "Good on 8 days in 10, against 5", or for a gap "0.6 brighter on average, over 62 days". */
    counts: string;
    confidence: Confidence;
    /** "Solid", "Likely" or "Possible". */
    tier: string;
    /** It goes with a lower mood, so `HARDER_DAYS_CAUTION` must be shown beside it. */
    isHarder: boolean;
};

/** Every tested finding: headlines and then gaps, each surest first. */
export function findingsInWords({
    headlines,
    gaps,
    table,
}: PatternReport): FindingInWords[] {
    return [...headlines, ...gaps].map(answer => inWords(answer, table));
}

function inWords(answer: Answer, table: DailyTable): FindingInWords {
    const { pattern, finding, tested } = answer;
    const isHeadline = finding.status === "link";
    const isHarder = tested.effect < 0;
    const comparison = isHeadline ? compareDays(pattern, finding, table) : null;
    const confidence = confidenceOf(tested);
    const days = finding.daysWith
        ? `, over ${countOf(finding.daysWith, "day")}`
        : "";
    return {
        subject: pattern.subject,
        group: isHeadline ? (isHarder ? "harder" : "better") : "smaller",
        title: headlineTitle(answer),
        name: nameOf(answer),
        counts: comparison?.showsFinding
            ? describeComparison(comparison)
            : describeChange(finding, tested, pattern.subject) + days,
        confidence,
        tier: LABELS[confidence],
        isHarder,
    };
}

function nameOf({ pattern, finding, companions }: Answer): string {
    const names = [pattern.subject, ...companions].map(subject =>
        subject.kind === "tag"
            ? subject.name
            : capitalise(wordingOf(subject).more)
    );
    return listOf(names) + (finding.lag ? " the day before" : "");
}

const isPossible = (one: FindingInWords) =>
    Number(one.confidence === "possible");

/**
 * The findings by group. With a `limit`, the groups take turns, so that none is
 * crowded out, and a Possible finding never takes the place of a surer one.
 */
export function groupFindings(
    findings: readonly FindingInWords[],
    limit = Infinity
): { group: AnswerGroup; findings: FindingInWords[] }[] {
    const groups = (Object.keys(GROUP_TITLES) as AnswerGroup[]).map(group => ({
        group,
        findings: findings.filter(each => each.group === group),
    }));
    const shown = groups
        .flatMap(each => each.findings.map((one, turn) => ({ one, turn })))
        .sort(
            (a, b) => isPossible(a.one) - isPossible(b.one) || a.turn - b.turn
        )
        .slice(0, limit)
        .map(({ one }) => one);
    return groups
        .map(each => ({
            ...each,
            findings: each.findings.filter(one => shown.includes(one)),
        }))
        .filter(each => each.findings.length > 0);
}
