/** 0 pairs a value with that day's mood, 1 with the next day's. */
export type Lag = 0 | 1;

/** `id` is a tag's id or the name of a health value. */
export type FindingKey = { id: string; lag: Lag };

export type Measurement = FindingKey & {
    /** Paired days. */
    n: number;
    r: number | null;
    /** These three are given for tags only. */
    daysWith?: number;
    meanWith?: number | null;
    meanWithout?: number | null;
};

export type NoLink = Measurement & {
    status: "need-more-data" | "no-clear-link";
    tier: null;
};

export type Link = Measurement & { status: "link"; r: number };

/** What else may explain a link. */
type Caveats = {
    mayBeWeekend: boolean;
    /** Tags tend to be skipped on bad days. */
    mayBeTagging: boolean;
    mayBe: FindingKey[];
};

/** What a link still lacks before it can be tested. All 0 when nothing. */
export type Shortfall = {
    days: number;
    daysWith: number;
    daysWithout: number;
    stretches: number;
};

export type EarlyReason =
    | { why: "archived" | "explained" }
    | { why: "few-days"; shortfall: Shortfall }
    /** `daysToSettle` is null when more days alone are unlikely to do it. */
    | { why: "chance"; daysToSettle: number | null };

export type EarlySign = Link & Caveats & { tier: "early" } & EarlyReason;

/** In mood points, for a tag or for one step, minute or beat. */
export type Effect = {
    effect: number;
    low: number;
    high: number;
    /**
     * The effect without its sign, on a scale that lets tags and health values be
     * compared.
     */
    size: number;
};

export type Headline = Link &
    Caveats &
    Effect & { tier: "solid" | "likely"; why: null };

export type Finding = NoLink | EarlySign | Headline;

/** What is remembered of a headline. Only the sign of `r` matters. */
export type ShownHeadline = FindingKey & { r: number };

export function isHeadline(finding: Finding): finding is Headline {
    return finding.tier === "solid" || finding.tier === "likely";
}

export function isSameKey(a: FindingKey, b: FindingKey): boolean {
    return a.id === b.id && a.lag === b.lag;
}
