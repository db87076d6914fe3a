// Plain counts, for a journal that has no finding yet.
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import {
    eachFeelingOnce,
    type FeelingUse,
    isSameFeeling,
} from "@/domain/feelings/feelingChoice";
import { sumOf } from "@/domain/lists/sumOf";
import { moodShown } from "@/domain/mood/moodScale";
import { RULES } from "@/domain/patterns/rules";
import { countOf, formatCount } from "@/domain/text/wording";
import { compareDays } from "./comparison";
import { describeComparison } from "./comparisonWording";
import { describeUse } from "./listWording";
import { isInUse, type Pattern, type PatternReport } from "./patternReport";
import { patternTitle } from "./patternWording";
import { caveatsOf } from "./reasoning";

const FEW = 3;
const MOST_DAYS = 2 / 3;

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

    return [
        ...commonestFeelings(feelings),
        ...commonest("tags", MOODS),
        ...commonest("best", endOf(faces, ["great", "good", "okay"])),
        ...commonest("hardest", endOf(faces, ["awful", "low", "okay"])),
    ];
}

/**
 * The faces at one end of this person's own days: the furthest, and the next if
 * that is too few. Okay is an end only for someone with no day beyond it. None if
 * they would be most of the days.
 */
function endOf(faces: readonly Mood[], inwards: [Mood, Mood, Mood]): Mood[] {
    const [furthest, next, okay] = inwards;
    const daysWith = (among: Mood[]) =>
        faces.filter(face => among.includes(face)).length;
    const beyondOkay = [furthest, next];
    const ends =
        daysWith(beyondOkay) > 0 || faces.length < RULES.minDays
            ? [[furthest], beyondOkay]
            : [[okay]];
    const fitting = ends.filter(
        end => daysWith(end) <= MOST_DAYS * faces.length
    );
    return fitting.find(end => daysWith(end) >= FEW) ?? fitting.at(-1) ?? [];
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
        const { subject, lead } = pattern;
        const doubt = caveatsOf(pattern)[0]?.doubt;
        if (doubt) return doubt;
        // A row has no room to say where a number's days were split.
        if (subject.kind !== "tag" && lead.tier) return patternTitle(pattern);
        const comparison =
            (lead.daysWith ?? 0) >= FEW && compareDays(pattern, lead, table);
        return comparison
            ? describeComparison(comparison)
            : `${describeUse(pattern)} so far`;
    };
    return [...earlySigns, ...waiting]
        .slice(0, FEW)
        .map(pattern => ({ pattern, detail: describe(pattern) }));
}
