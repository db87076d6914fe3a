import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import {
    type DailyTable,
    type Factor,
    toDailyTable,
} from "@/domain/patterns/dailyTable";
import {
    confidenceOf,
    type EarlySign,
    type Finding,
    type Headline,
    isHeadline,
    type Lag,
    type ShownHeadline,
    type Tested,
    testedOf,
    toRemember,
} from "@/domain/patterns/finding";
import { findPatternsInTable } from "@/domain/patterns/findPatterns";
import type { DailyNumber, PatternInput } from "@/domain/patterns/patternInput";
import { finishAtOnce, type Pausable } from "@/domain/work/pausable";
import { eachMeasureOnce } from "./sameMeasure";
import { type Subject, subjectsOf } from "./subject";

/** All that was found about one tag, amount or health value. */
export type Pattern<Lead extends Finding = Finding> = {
    subject: Subject;
    factor: Factor;
    sameDay: Finding;
    /** A next-day link is shown only once it is a headline. */
    nextDay: Headline | null;
    /**
     * The finding that screens describe first. It is the same day's, unless only the
     * next day's is a headline.
     */
    lead: Lead;
    /** What the finding with this `lag` cannot be told apart from. */
    rivals: { lag: Lag; subject: Subject; isDayBefore: boolean }[];
};

/** A headline or a gap. Tags that always come together share one. */
export type Answer = {
    pattern: Pattern;
    finding: Finding;
    tested: Tested;
    companions: Subject[];
};

export type PatternReport = {
    table: DailyTable;
    /** The number of all days with a check-in. */
    dayCount: number;
    /** Headlines, gaps, early signs, the rest, then the unused: each strongest first. */
    patterns: Pattern[];
    headlines: Answer[];
    gaps: Answer[];
    /** Those that more days could settle come before those with a caveat. */
    earlySigns: Pattern<EarlySign>[];
    toRemember: ShownHeadline[];
};

type NamedInput = Omit<PatternInput, "tags" | "numbers"> & {
    tags: readonly ActivityTag[];
    numbers?: readonly (Amount & DailyNumber)[];
};

export function reportPatterns(
    input: NamedInput,
    previous: readonly ShownHeadline[] = []
): PatternReport {
    return finishAtOnce(reportPausably(input, previous));
}

/** Its work is counted as in `findPatternsInTable`. */
export function* reportPausably(
    input: NamedInput,
    previous: readonly ShownHeadline[]
): Pausable<PatternReport> {
    const table = toDailyTable(input);
    const findings = yield* findPatternsInTable(table, previous);
    const subjects = subjectsOf(input.tags, input.numbers ?? []);
    const patterns = gather(subjects, table, findings).sort(strongestFirst);
    const answers = eachMeasureOnce(
        joinTwins(patterns.flatMap(answersOf)),
        table
    );
    return {
        table,
        dayCount: table.dates.length,
        patterns,
        headlines: answers.filter(({ finding }) => isHeadline(finding)),
        gaps: answers.filter(({ finding }) => !isHeadline(finding)),
        earlySigns: patterns.filter(isEarlySign),
        toRemember: toRemember(findings),
    };
}

export function isEarlySign(pattern: Pattern): pattern is Pattern<EarlySign> {
    return pattern.lead.tier === "early" && pattern.lead.why !== "archived";
}

/** False for a tag that was never chosen, or a number without a value. */
export function isInUse({ sameDay: { n, daysWith = n } }: Pattern): boolean {
    return daysWith > 0;
}

export function hasAnswers({ headlines, gaps }: PatternReport): boolean {
    return headlines.length + gaps.length > 0;
}

/** What a pattern's page tells of: `lead`, and the other day's finding if it was tested. */
export function findingsOf({ lead, sameDay, nextDay }: Pattern): Finding[] {
    const other = lead.lag ? sameDay : nextDay;
    return other && testedOf(other) ? [lead, other] : [lead];
}

/** True if a link or a gap ties it to a lower mood. */
export function goesWithHarderDays(pattern: Pattern): boolean {
    return findingsOf(pattern).some(
        finding =>
            (finding.status === "link" || testedOf(finding) !== null) &&
            (finding.r ?? 0) < 0
    );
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
        const rivals = [sameDay, following].flatMap(finding =>
            ((finding.tier ? finding : finding.gap)?.mayBe ?? []).map(
                ({ id, lag }) => ({
                    lag: finding.lag,
                    subject: subjectById.get(id)!,
                    isDayBefore: lag > finding.lag,
                })
            )
        );
        const subject = subjectById.get(factor.id)!;
        return { subject, factor, sameDay, nextDay, lead, rivals };
    });
}

const STANDINGS = [
    "solid",
    "likely",
    "possible",
    "gap solid",
    "gap likely",
    "gap possible",
    "chance",
    "few-days",
    "explained",
    "archived",
    "no-clear-link",
    "need-more-data",
] as const;

function rankOf(finding: Finding): number {
    if (finding.tier === "early") return STANDINGS.indexOf(finding.why);
    if (finding.tier) return STANDINGS.indexOf(confidenceOf(finding));
    return STANDINGS.indexOf(
        finding.gap ? `gap ${confidenceOf(finding.gap)}` : finding.status
    );
}

function strengthOf(finding: Finding): number {
    // An r from too few days is not shown, so it must not set the order either.
    if (finding.status === "need-more-data") return finding.daysWith ?? 0;
    return testedOf(finding)?.size ?? Math.abs(finding.r ?? 0);
}

function surestFirst(a: Finding, b: Finding): number {
    return rankOf(a) - rankOf(b) || strengthOf(b) - strengthOf(a);
}

function strongestFirst(a: Pattern, b: Pattern): number {
    return (
        Number(isInUse(b)) - Number(isInUse(a)) || surestFirst(a.lead, b.lead)
    );
}

/** One answer, or two for something that is brighter on the day and lower on the next. */
function answersOf(pattern: Pattern): Answer[] {
    const { lead } = pattern;
    return findingsOf(pattern).flatMap(finding => {
        const tested = testedOf(finding);
        const repeats = finding !== lead && (finding.r ?? 0) * lead.r! > 0;
        return tested && !repeats
            ? { pattern, finding, tested, companions: [] }
            : [];
    });
}

function joinTwins(answers: Answer[]): Answer[] {
    const names = (a: Answer, b: Answer) =>
        a.pattern.rivals.some(({ subject }) => subject === b.pattern.subject);
    const joined: Answer[] = [];
    for (const answer of answers) {
        const twin = joined.find(
            other =>
                other.finding.r === answer.finding.r &&
                (names(answer, other) || names(other, answer))
        );
        if (twin) twin.companions.push(answer.pattern.subject);
        else joined.push(answer);
    }
    return joined.sort((a, b) => surestFirst(a.finding, b.finding));
}
