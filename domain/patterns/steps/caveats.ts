// Step 5. What else might explain a link: a rival, weekends or skipped tags.
import type { FindingKey } from "@/domain/patterns/finding";
import type { RecentDays } from "@/domain/patterns/recentDays";
import { RULES } from "@/domain/patterns/rules";
import { correlation } from "@/domain/statistics/correlation";
import { fitSlope, tScore } from "@/domain/statistics/regression";
import { type Series, UNKNOWN } from "@/domain/statistics/series";
import type { RankedTrial } from "./manyTags";
import { type Candidate, pValueForLink, holdingFixed } from "./trial";

/** Two tags that always come together tie, and neither overturns the other. */
const TIE = 1e-6;

/** The strongest links that this one cannot be told apart from. */
export function checkRivals(
    trial: RankedTrial,
    ranked: readonly RankedTrial[]
): { mayBe: FindingKey[]; overturned: boolean } {
    const rivals = ranked
        .slice(0, RULES.rivals)
        .filter(rival => mayExplain(rival, trial));
    return {
        mayBe: rivals.map(({ link: { id, lag } }) => ({ id, lag })),
        overturned: rivals.some(
            rival => strengthOf(rival) > strengthOf(trial) + TIE
        ),
    };
}

const strengthOf = ({ fit }: RankedTrial) => (fit ? tScore(fit) : 0);

function mayExplain(rival: RankedTrial, trial: RankedTrial): boolean {
    const { link, model } = trial;
    if (!trial.fit || !rival.fit) return false;
    if (!trial.passes && !rival.passes) return false;
    // A next-day trial has already held the same day's value fixed.
    if (rival.link.id === link.id && rival.link.lag <= link.lag) return false;

    const rivalValues = rival.model.predictor.values;
    const overlap =
        correlation(model.predictor.values, rivalValues) *
        Math.sign(link.r * rival.link.r);
    if (overlap < RULES.rivalOverlap) return false;

    const refit = fitSlope(holdingFixed(rivalValues, model));
    return pValueForLink(refit, link) > RULES.survivesRivalP;
}

export function mayBeWeekends(
    { link, values }: Candidate,
    { weekend, weekendLift }: RecentDays
): boolean {
    const overlap = correlation(values, weekend);
    return (
        Math.abs(overlap) >= RULES.weekendOverlap &&
        (overlap * weekendLift) / link.r >= RULES.weekendShare
    );
}

/**
 * People skip the tags on bad days, which makes every tag look good. So a
 * link must also hold among the days that have any tag.
 */
export function checkSkippedTags(
    { link, factor, values, fit, passes }: RankedTrial,
    recent: RecentDays
): { mayBeTagging: boolean; overturned: boolean } {
    const applies = passes && factor.kind === "tag" && link.lag === 0;
    if (!applies || !fit || !recent.hasAnyTag.includes(false))
        return { mayBeTagging: false, overturned: false };

    const onTaggedDays = (series: Series) =>
        series.map((value, row) => (recent.hasAnyTag[row] ? value : UNKNOWN));
    const tagged = onTaggedDays(values);
    const refit = fitSlope({
        days: recent.days,
        outcome: recent.centre(onTaggedDays(recent.mood)).values,
        predictor: recent.centre(tagged),
        controls: [recent.centre(onTaggedDays(recent.weekend)).values],
    });
    const mayBeTagging =
        !refit || refit.slope / fit.slope < RULES.taggedDaysShare;
    const daysWithOtherTags = tagged.filter(value => value === 0).length;
    return {
        mayBeTagging,
        overturned: mayBeTagging && daysWithOtherTags >= RULES.minDaysEachWay,
    };
}
