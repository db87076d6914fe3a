import type { Context } from "@/actions/context";
import { listTags } from "@/database/repositories/activityTags";
import { listHealthDays } from "@/database/repositories/healthDaily";
import {
    listScoredCheckIns,
    shownHeadlines,
} from "@/database/repositories/insights";
import { toLocalDate } from "@/domain/dates/localDate";
import { withoutUnfinishedSteps } from "@/domain/health/healthDays";
import { withBackDatedDays } from "@/domain/patterns/backDating";
import {
    type PatternReport,
    reportPatterns,
} from "@/domain/patterns/report/patternReport";

/**
 * Reads every check-in, and remembers the headlines for the next look. One
 * transaction, so that headlines are never stored for records that have gone.
 */
export function lookForPatterns({
    db,
    clock,
}: Context<"clock">): Promise<PatternReport> {
    const today = toLocalDate(clock.now());
    let report: PatternReport | undefined;
    const looking = db.transaction(async tx => {
        const entries = await listScoredCheckIns(tx);
        const tags = withBackDatedDays(await listTags(tx), entries);
        const health = withoutUnfinishedSteps(await listHealthDays(tx), today);
        const previous = (await shownHeadlines.read(tx)) ?? [];

        report = reportPatterns({ entries, tags, health }, previous);
        if (JSON.stringify(report.toRemember) !== JSON.stringify(previous))
            await shownHeadlines.write(tx, report.toRemember);
        return report;
    });
    // Storing the headlines only keeps them steady next time. So the report is
    // still returned if a full disk makes the write or its commit fail.
    return looking.catch(error => report ?? Promise.reject(error));
}
