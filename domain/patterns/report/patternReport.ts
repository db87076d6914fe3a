import type { ActivityTag } from "@/domain/entities/activityTag";
import {
    type DailyTable,
    type Factor,
    toDailyTable,
} from "@/domain/patterns/dailyTable";
import {
    type EarlySign,
    type Finding,
    type Headline,
    isHeadline,
    type ShownHeadline,
} from "@/domain/patterns/finding";
import { findPatternsInTable } from "@/domain/patterns/findPatterns";
import type { PatternInput } from "@/domain/patterns/patternInput";
import { type Subject, subjectsOf } from "./subject";

/** All that was found about one tag or health value. */
export type Pattern<Lead extends Finding = Finding> = {
    subject: Subject;
    factor: Factor;
    sameDay: Finding;
    /** A next-day link is shown only once it is a headline. */
    nextDay: Headline | null;
    /**
     * The finding that screens describe. It is the same day's, unless only the next
     * day's is a headline.
     */
    lead: Lead;
    /** The tags and health values that `lead` cannot be told apart from. */
    rivals: { subject: Subject; isDayBefore: boolean }[];
};

/** Tags that always come together share one headline. */
export type HeadlineGroup = {
    pattern: Pattern<Headline>;
    companions: Subject[];
};

export type PatternReport = {
    table: DailyTable;
    /** The number of all days with a check-in. */
    dayCount: number;
    /** Headlines, early signs, the rest, then the unused: each strongest first. */
    patterns: Pattern[];
    headlines: HeadlineGroup[];
    /** Those that more days could settle come before those with a caveat. */
    earlySigns: Pattern<EarlySign>[];
    toRemember: ShownHeadline[];
};

export function reportPatterns(
    input: PatternInput & { tags: readonly ActivityTag[] },
    previous: readonly ShownHeadline[] = []
): PatternReport {
    const table = toDailyTable(input);
    const findings = findPatternsInTable(table, previous);
    const patterns = gather(subjectsOf(input.tags), table, findings).sort(
        strongestFirst
    );
    return {
        table,
        dayCount: table.dates.length,
        patterns,
        headlines: groupHeadlines(patterns),
        earlySigns: patterns.filter(isEarlySign),
        toRemember: findings
            .filter(isHeadline)
            .map(({ id, lag, r }) => ({ id, lag, r: Math.sign(r) })),
    };
}

export function hasHeadline(pattern: Pattern): pattern is Pattern<Headline> {
    return isHeadline(pattern.lead);
}

export function isEarlySign(pattern: Pattern): pattern is Pattern<EarlySign> {
    return pattern.lead.tier === "early" && pattern.lead.why !== "archived";
}

/** False for a tag that was never chosen, or a health value without a reading. */
export function isInUse({ sameDay: { n, daysWith = n } }: Pattern): boolean {
    return daysWith > 0;
}

const PREVIEWS = 3;

/**
 * What to show until there is a headline: early signs, and then the tags with
 * the fairest with-and-without comparison so far.
 */
export function previewsOf({
    headlines,
    earlySigns,
    patterns,
}: PatternReport): Pattern[] {
    if (headlines.length > 0) return [];
    const rarerSide = ({ sameDay: { n, daysWith = 0 } }: Pattern) =>
        Math.min(daysWith, n - daysWith);
    const comparable = patterns
        .filter(
            pattern =>
                !pattern.lead.tier &&
                !pattern.factor.archived &&
                rarerSide(pattern) > 0
        )
        .sort((a, b) => rarerSide(b) - rarerSide(a));
    return [...earlySigns, ...comparable].slice(0, PREVIEWS);
}

function gather(
    subjects: Subject[],
    table: DailyTable,
    findings: Finding[]
): Pattern[] {
    const subjectById = new Map(subjects.map(subject => [subject.id, subject]));
    return table.factors.map((factor, index) => {
        const sameDay = findings[2 * index]!;
        const following = findings[2 * index + 1]!;
        const nextDay = isHeadline(following) ? following : null;
        const lead = nextDay && !isHeadline(sameDay) ? nextDay : sameDay;
        const rivals = (lead.tier ? lead.mayBe : []).map(({ id, lag }) => ({
            subject: subjectById.get(id)!,
            isDayBefore: lag > lead.lag,
        }));
        const subject = subjectById.get(factor.id)!;
        return { subject, factor, sameDay, nextDay, lead, rivals };
    });
}

function rankOf(finding: Finding): number {
    if (finding.tier === "solid") return 0;
    if (finding.tier === "likely") return 1;
    if (finding.tier === "early")
        return (
            2 +
            ["chance", "few-days", "explained", "archived"].indexOf(finding.why)
        );
    return finding.status === "no-clear-link" ? 6 : 7;
}

function strengthOf(finding: Finding): number {
    if (isHeadline(finding)) return finding.size;
    // An r from too few days is not shown, so it must not set the order either.
    if (finding.status === "need-more-data") return finding.daysWith ?? 0;
    return Math.abs(finding.r ?? 0);
}

function strongestFirst(a: Pattern, b: Pattern): number {
    return (
        Number(isInUse(b)) - Number(isInUse(a)) ||
        rankOf(a.lead) - rankOf(b.lead) ||
        strengthOf(b.lead) - strengthOf(a.lead)
    );
}

function groupHeadlines(patterns: readonly Pattern[]): HeadlineGroup[] {
    const names = (a: Pattern, b: Pattern) =>
        a.rivals.some(({ subject }) => subject === b.subject);
    const groups: HeadlineGroup[] = [];
    for (const pattern of patterns.filter(hasHeadline)) {
        const twin = groups.find(
            ({ pattern: other }) =>
                other.lead.r === pattern.lead.r &&
                (names(pattern, other) || names(other, pattern))
        );
        if (twin) twin.companions.push(pattern.subject);
        else groups.push({ pattern, companions: [] });
    }
    return groups;
}
