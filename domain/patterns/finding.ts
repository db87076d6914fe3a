import type { LocalDate } from "@/domain/dates/localDate";
import { RULES } from "./rules";

/** 0 pairs a value with that day's mood, 1 with the next day's. */
export type Lag = 0 | 1;

/** `id` is the id of a tag or an amount, or the name of a health value. */
export type FindingKey = { id: string; lag: Lag };

export type Measurement = FindingKey & {
    /** Paired days. */
    n: number;
    r: number | null;
    /** These four are given for tags only. */
    daysWith?: number;
    meanWith?: number | null;
    meanWithout?: number | null;
    /** The first day with the tag. Null if it has never been used. */
    firstUsed?: LocalDate | null;
};

export type NoLink = Measurement & {
    status: "need-more-data" | "no-clear-link";
    tier: null;
    /** Only ever with "no-clear-link", and for the same day. */
    gap?: Gap;
};

export type Link = Measurement & { status: "link"; r: number };

/** What else may explain a link. */
type Caveats = {
    mayBeWeekend: boolean;
    /** Tags tend to be skipped on bad days. */
    mayBeTagging: boolean;
    mayBe: FindingKey[];
};

/**
 * What a link still lacks before it can be tested. For a number, `daysWith` are
 * days on which it is not its usual value.
 */
export type Shortfall = {
    daysWith: number;
    daysWithout: number;
    stretches: number;
};

export type EarlyReason =
    | { why: "archived" | "explained" }
    | { why: "few-days"; shortfall: Shortfall }
    /** `daysToSettle` is null when more days alone are unlikely to do it. */
    | { why: "chance"; daysToSettle: number | null };

/** It has a `q` once it has had enough days to be tested. */
export type EarlySign = Link &
    Caveats & { tier: "early"; q?: number } & EarlyReason;

/** In mood points, for a tag or for one unit of an amount or health value. */
export type Effect = {
    effect: number;
    low: number;
    high: number;
    /**
     * The effect without its sign, on a scale that lets tags and numbers be
     * compared.
     */
    size: number;
};

/** What has passed every test, as a headline or as a gap. */
export type Tested = Effect &
    Omit<Caveats, "mayBeWeekend"> & {
        /** Screens show `confidenceOf`, which divides "likely" in two. */
        tier: "solid" | "likely";
        /** The share of results this strong that chance alone would give. */
        q: number;
    };

export type Headline = Link & Caveats & Tested & { why: null };

/** A tested difference in average mood that is too rare or small to make a link. */
export type Gap = Tested;

export type Confidence = "solid" | "likely" | "possible";

export type Finding = NoLink | EarlySign | Headline;

/** What is remembered of a headline or gap. Only the sign of `r` matters. */
export type ShownHeadline = FindingKey & { r: number };

export function isHeadline(finding: Finding): finding is Headline {
    return finding.tier === "solid" || finding.tier === "likely";
}

export function hasGap(
    finding: Finding
): finding is NoLink & { r: number; gap: Gap } {
    return finding.tier === null && finding.gap !== undefined;
}

/** The finding's headline or gap. Null if it has neither. */
export function testedOf(finding: Finding): Tested | null {
    if (isHeadline(finding)) return finding;
    return hasGap(finding) ? finding.gap : null;
}

/** Possible is what passed only in the company of others, or because it was shown before. */
export function confidenceOf({
    tier,
    q,
}: Pick<Tested, "tier" | "q">): Confidence {
    return q > RULES.likelyQ ? "possible" : tier;
}

/** Solid or Likely. Nothing less may be offered to the coach, or be the reason for a suggestion. */
export function isFirm(finding: Finding): boolean {
    const tested = testedOf(finding);
    return tested !== null && confidenceOf(tested) !== "possible";
}

/** A link that has had its first months, and that more days alone are unlikely to settle. */
export function isHardToTell(finding: Finding): boolean {
    if (finding.tier !== "early" || finding.n <= RULES.firstMonths)
        return false;
    return finding.why === "chance"
        ? finding.daysToSettle === null
        : finding.why === "explained";
}

/** A tag that has been on every day since `firstUsed` has nothing to be compared with yet. */
export function isOnEveryDay({ n, daysWith }: Measurement): boolean {
    return n > 0 && daysWith === n;
}

/** The headlines and gaps, to be passed as `previous` next time. */
export function toRemember(findings: readonly Finding[]): ShownHeadline[] {
    return findings
        .filter(finding => isHeadline(finding) || hasGap(finding))
        .map(({ id, lag, r }) => ({ id, lag, r: Math.sign(r) }));
}

export function isSameKey(a: FindingKey, b: FindingKey): boolean {
    return a.id === b.id && a.lag === b.lag;
}
