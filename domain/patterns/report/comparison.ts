// Turns a finding into counts of days that never point against it.
import { scoreOf } from "@/domain/entities/moodEntry";
import { countLeading } from "@/domain/lists/countLeading";
import { type Tally, tallyOfDays, TEN } from "@/domain/mood/goodDays";
import { moodShown } from "@/domain/mood/moodScale";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { type Finding, testedOf } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { type PairedDay, pairedDays } from "./evidence";
import { wordingOf } from "./numberWording";
import type { Pattern } from "./patternReport";

/** Half a day in ten. */
const LEAST_LEAD = 0.05;

/** The kinds of day that can be counted, in order of preference. Good includes great, and low includes awful. */
const KINDS = [
    { face: "good", sign: 1 },
    { face: "low", sign: -1 },
    { face: "great", sign: 1 },
    { face: "awful", sign: -1 },
] as const;

type Kind = (typeof KINDS)[number];

export type Comparison = {
    face: Kind["face"];
    /** The days with the tag, or with `threshold` or more. */
    these: Tally;
    others: Tally;
    threshold: number;
    /** `others` are the days around `these`, and not all the rest. */
    isNearby: boolean;
    /** The counts differ, in the finding's direction. */
    showsFinding: boolean;
};

/** `score` is that of the face that the day shows, and `weight` is how much the day counts. */
type Group = { score: number; weight: number }[];
type Day = Group[number] & Pick<PairedDay, "day" | "value">;
type Sides = { these: Group; others: Group; isNearby: boolean };

/**
 * Null when there is only one kind of day to count, or when every way of
 * counting would point against the finding.
 */
export function compareDays(
    pattern: Pattern,
    finding: Finding,
    table: DailyTable
): Comparison | null {
    const { subject } = pattern;
    const paired = pairedDays(pattern, finding.lag, table).map(withScore);
    const threshold =
        subject.kind === "tag"
            ? 1
            : evenestSplit(paired, wordingOf(subject).roundTo);
    const these = paired.filter(({ value }) => value >= threshold);
    const others = paired.filter(({ value }) => value < threshold);
    if (these.length === 0 || others.length === 0) return null;

    const isTested = testedOf(finding) !== null;
    const direction =
        isTested || finding.status === "link" ? Math.sign(finding.r ?? 0) : 0;
    const kinds = tellingFirst(paired);
    const ways = [
        isTested && nearbySides(these, others),
        { these, others, isNearby: false },
    ]
        .filter(sides => sides !== false)
        .map(sides => kinds.map(kind => count(sides, kind, direction)));

    const chosen =
        ways.map(clearest).find(Boolean) ??
        ways.map(([first]) => first!).find(({ lead }) => lead >= 0);
    if (!chosen) return null;
    const { lead, ...comparison } = chosen;
    return { ...comparison, threshold, showsFinding: lead >= LEAST_LEAD };
}

function withScore({ day, value, mood }: PairedDay): Day {
    return { day, value, score: scoreOf(moodShown(mood)), weight: 1 };
}

/**
 * `lead` is how far the counts lean in the finding's direction, as a share of
 * days. A lead that rounding alone has made counts for no more than it truly is.
 */
function count(sides: Sides, kind: Kind, direction: number) {
    const shares = [
        shareOf(sides.these, kind),
        shareOf(sides.others, kind),
    ] as const;
    const these = tallyOfDays(sides.these.length, shares[0]);
    const others = tallyOfDays(sides.others.length, shares[1]);
    const towards = direction * kind.sign;
    const shown =
        towards * (these.count / these.outOf - others.count / others.outOf);
    const exact = Math.max(0, towards * (shares[0] - shares[1]));
    const lead = Math.min(shown, exact);
    return { face: kind.face, these, others, isNearby: sides.isNearby, lead };
}

/** The first count that shows the finding, unless another shows it more than twice as well. */
function clearest<Count extends { lead: number }>(counts: Count[]) {
    const best = Math.max(...counts.map(({ lead }) => lead));
    return counts.find(({ lead }) => lead >= LEAST_LEAD && 2 * lead >= best);
}

function shareOf(group: Group, { face, sign }: Kind): number {
    const edge = scoreOf(face);
    let counted = 0;
    let all = 0;
    for (const { score, weight } of group) {
        if (sign * (score - edge) >= 0) counted += weight;
        all += weight;
    }
    return counted / all;
}

/** Counting good days tells nothing about someone who nearly always, or never, has them. */
function tellingFirst(days: Day[]): Kind[] {
    const telling = KINDS.filter(
        kind => Math.abs(shareOf(days, kind) - 0.5) <= 0.4
    );
    return [...new Set([...telling, ...KINDS])];
}

/**
 * Sets each day against the other days within two weeks of it, as the test did,
 * so that a habit taken up in a good year gets no credit for the year. A day
 * with no such neighbour is left out. False if too few days remain.
 */
function nearbySides(these: Day[], others: Day[]): Sides | false {
    const neighbours = others.map(({ score }) => ({ score, weight: 0 }));
    const dayAt = (place: number) => others[place]?.day ?? Infinity;
    // Both lists are oldest first, so the window only moves forward.
    let start = 0;
    let end = 0;
    const matched = these.filter(({ day }) => {
        while (dayAt(start) < day - RULES.nearbyDays) start++;
        while (dayAt(end) <= day + RULES.nearbyDays) end++;
        for (let place = start; place < end; place++)
            neighbours[place]!.weight += 1 / (end - start);
        return end > start;
    });
    const around = neighbours.filter(({ weight }) => weight > 0);
    return (
        matched.length >= RULES.minDaysEachWay &&
        around.length >= TEN && {
            these: matched,
            others: around,
            isNearby: true,
        }
    );
}

/** The value, a round one if that will do, that leaves the most days on the smaller side. */
function evenestSplit(days: Day[], roundTo: number): number {
    const sorted = Array.from(Float64Array.from(days, day => day.value).sort());
    const middle = sorted[Math.floor(sorted.length / 2)] ?? 0;
    const next = sorted.find(value => value > middle) ?? middle;
    const smallerSide = (threshold: number) => {
        const under = countLeading(sorted, value => value < threshold);
        return Math.min(under, sorted.length - under);
    };
    const exact = smallerSide(next) > smallerSide(middle) ? next : middle;
    const round = Number(
        (roundTo * Math.round(exact / roundTo)).toPrecision(12)
    );
    return smallerSide(round) >= 0.7 * smallerSide(exact) ? round : exact;
}
