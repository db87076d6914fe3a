// Plain counts, for a journal that has no finding yet.
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import {
    eachFeelingOnce,
    type FeelingUse,
    isSameFeeling,
} from "@/domain/feelings/feelingChoice";
import { sumOf } from "@/domain/lists/sumOf";
import { moodShown } from "@/domain/mood/formatMood";
import { countOf, formatCount } from "@/domain/text/wording";
import { compareDays } from "./comparison";
import { describeComparison } from "./comparisonWording";
import { describeUse } from "./listWording";
import { isInUse, type Pattern, type PatternReport } from "./patternReport";
import { caveatsOf } from "./reasoning";

const FEW = 3;

type Fact = {
    kind: "feelings" | "tags" | "best" | "hardest";
    title: string;
    detail: string;
};

/** The most common feelings and tags, and the tags on the best and the hardest days. */
export function factsSoFar(
    { patterns, table }: PatternReport,
    feelings: readonly FeelingUse[]
): Fact[] {
    const faces = table.mood.map(moodShown);
    const commonest = (kind: Fact["kind"], among: readonly Mood[]) => {
        const days = faces.filter(face => among.includes(face)).length;
        const detail = patterns
            .map(({ subject, factor }) => ({
                name: subject.name,
                count:
                    factor.kind === "tag" && !factor.archived
                        ? factor.rows.filter(row => among.includes(faces[row]!))
                              .length
                        : 0,
            }))
            .filter(({ count }) => count > 0)
            .sort((a, b) => b.count - a.count)
            .slice(0, FEW)
            .map(({ name, count }) => `${name} on\u00A0${formatCount(count)}`)
            .join(" · ");
        const title =
            kind === "tags"
                ? `Most common tags in ${countOf(days, "day")}`
                : `Your ${days === 1 ? `${kind} day` : countOf(days, `${kind} day`)} held`;
        return detail ? [{ kind, title, detail }] : [];
    };

    // The furthest face alone, once it has a few days.
    const end = (furthest: Mood, next: Mood) =>
        faces.filter(face => face === furthest).length >= FEW
            ? [furthest]
            : [furthest, next];
    const ends = [
        ["best", end("great", "good")],
        ["hardest", end("awful", "low")],
    ] as const;
    return [
        ...commonestFeelings(feelings),
        ...commonest("tags", MOODS),
        ...ends
            .filter(([, among]) => faces.some(face => !among.includes(face)))
            .flatMap(([kind, among]) => commonest(kind, among)),
    ];
}

/** `spellings` may hold one feeling in several ways, such as "Calm" and "calm". */
function commonestFeelings(spellings: readonly FeelingUse[]): Fact[] {
    const detail = eachFeelingOnce(spellings.map(({ word }) => word))
        .map(word => ({
            word,
            uses: sumOf(spellings, each =>
                isSameFeeling(each.word, word) ? each.uses : 0
            ),
        }))
        .sort((a, b) => b.uses - a.uses)
        .slice(0, FEW)
        .map(
            ({ word, uses }) =>
                `${word} ${uses === 1 ? "once" : `${formatCount(uses)}\u00A0times`}`
        )
        .join(" · ");
    return detail
        ? [{ kind: "feelings", title: "Most common feelings", detail }]
        : [];
}

/**
 * Early signs, and then whatever still needs more data, each with its counts so
 * far. What already has no clear link is not worth watching.
 */
export function watchedIn({ earlySigns, patterns, table }: PatternReport) {
    const waiting = patterns.filter(
        pattern =>
            pattern.lead.status === "need-more-data" &&
            isInUse(pattern) &&
            !pattern.factor.archived
    );
    const describe = (pattern: Pattern) => {
        const comparison =
            pattern.subject.kind === "tag" &&
            compareDays(pattern, pattern.lead, table);
        return (
            caveatsOf(pattern)[0]?.doubt ??
            (comparison
                ? describeComparison(comparison)
                : `${describeUse(pattern)} so far`)
        );
    };
    return [...earlySigns, ...waiting]
        .slice(0, FEW)
        .map(pattern => ({ pattern, detail: describe(pattern) }));
}
