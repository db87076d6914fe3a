import { type DailyTable, toDailyTable } from "./dailyTable";
import type { Finding, Link, ShownHeadline } from "./finding";
import type { PatternInput } from "./patternInput";
import { recentDaysOf } from "./recentDays";
import { countTried, rankTrials } from "./steps/manyTags";
import { measureFactors } from "./steps/measure";
import { runTrial, toCandidate, type Trial } from "./steps/trial";
import { judge, verdictIfUntestable } from "./steps/verdict";

/**
 * Two findings for each tag and health value: against the same day's mood and
 * against the next day's. `previous` holds the headlines shown last time.
 * docs/patterns.md describes the method.
 */
export function findPatterns(
    input: PatternInput,
    previous: readonly ShownHeadline[] = []
): Finding[] {
    return findPatternsInTable(toDailyTable(input), previous);
}

export function findPatternsInTable(
    table: DailyTable,
    previous: readonly ShownHeadline[]
): Finding[] {
    const recent = recentDaysOf(table);
    const measured = measureFactors(table);

    const verdicts = new Map<Link, Finding>();
    const trials: Trial[] = [];
    for (const { factor, result } of measured) {
        if (result.status !== "link") continue;
        const candidate = toCandidate(result, factor, recent);
        const untested = verdictIfUntestable(candidate, recent);
        if (untested) verdicts.set(result, untested);
        else trials.push(runTrial(candidate, recent));
    }

    const tried = countTried(measured);
    const ranked = rankTrials(trials, tried, previous);
    for (const trial of ranked)
        verdicts.set(trial.link, judge(trial, { recent, ranked, tried }));

    return measured.map(({ result }) =>
        result.status === "link" ? verdicts.get(result)! : result
    );
}
