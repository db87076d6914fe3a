import {
    finishAtOnce,
    mapPausably,
    type Pausable,
} from "@/domain/work/pausable";
import { backdropOf } from "./backdrop";
import { type DailyTable, toDailyTable } from "./dailyTable";
import type { Finding, ShownHeadline } from "./finding";
import type { PatternInput } from "./patternInput";
import { checkRivals } from "./steps/caveats";
import { canBeTested, chooseCandidates } from "./steps/enoughDays";
import { countTried, rankTrials } from "./steps/manyTags";
import { measureFactors } from "./steps/measure";
import { runTrial } from "./steps/trial";
import { hasCompany, judge, judgeUntested } from "./steps/verdict";

/**
 * Two findings for each tag, health value and amount: against the same day's
 * mood and against the next day's. `previous` holds the headlines and gaps
 * shown last time. docs/patterns.md describes the method.
 */
export function findPatterns(
    input: PatternInput,
    previous: readonly ShownHeadline[] = []
): Finding[] {
    return finishAtOnce(findPatternsInTable(toDailyTable(input), previous));
}

/** Its work is counted in days: testing one candidate goes through all of them. */
export function* findPatternsInTable(
    table: DailyTable,
    previous: readonly ShownHeadline[]
): Pausable<Finding[]> {
    const dayCount = table.dates.length;
    const backdrop = backdropOf(table);
    const measured = measureFactors(table);
    const candidates = chooseCandidates(measured, backdrop);
    const trials = yield* mapPausably(
        candidates.filter(canBeTested),
        dayCount,
        candidate => runTrial(candidate, backdrop)
    );
    const tried = countTried(measured);
    const ranked = rankTrials(trials, tried, previous);
    const checked = yield* mapPausably(ranked, dayCount, (trial, rank) =>
        checkRivals(trial, rank, ranked)
    );

    const field = { backdrop, tried, hasCompany: hasCompany(checked) };
    const verdicts = new Map<object, Finding>();
    for (const trial of checked)
        verdicts.set(trial.result, judge(trial, field));
    for (const candidate of candidates)
        if (!verdicts.has(candidate.result))
            verdicts.set(candidate.result, judgeUntested(candidate, backdrop));

    // Every link is a candidate, so what has no verdict is no link.
    return measured.map(({ result }) =>
        result.status === "link"
            ? verdicts.get(result)!
            : (verdicts.get(result) ?? result)
    );
}
