import type { Context } from "@/actions/context";
import { touchesAny } from "@/database/changes";
import type { Database } from "@/database/database";
import { shownHeadlines } from "@/database/repositories/insights";
import { toLocalDate } from "@/domain/dates/localDate";
import type { ShownHeadline } from "@/domain/patterns/finding";
import {
    type PatternReport,
    reportPausably,
} from "@/domain/patterns/report/patternReport";
import { letScreenDraw } from "@/domain/work/letScreenDraw";
import { finishWithPauses } from "@/domain/work/pausable";
import {
    PATTERN_TABLES,
    type PatternRecords,
    readPatternRecords,
} from "./readPatternRecords";

/** Five tests of ten years, so that a long journal holds up no tap and a short one never waits. */
const DAYS_BETWEEN_PAUSES = 18_000;

/** The latest report, with the records that it came from as JSON. */
const latest = new WeakMap<Database, { from: string; report: PatternReport }>();

/**
 * Reads every check-in, and remembers the headlines and gaps for the next look.
 * The database is free for other reads and writes while they are worked out.
 */
export async function lookForPatterns({
    db,
    clock,
}: Context<"clock">): Promise<PatternReport> {
    let haveRecordsChanged = false;
    const stopWatching = db.onChange(written => {
        if (touchesAny(written, PATTERN_TABLES)) haveRecordsChanged = true;
    });
    try {
        const [records, stored] = await Promise.all([
            readPatternRecords(db, toLocalDate(clock.now())),
            shownHeadlines.read(db),
        ]);
        const previous = stored ?? [];
        await letScreenDraw();
        const report = await reportOn(db, records, previous);

        const shown = [...report.toRemember, ...archivedOf(previous, records)];
        if (JSON.stringify(shown) !== JSON.stringify(previous))
            await db
                .transaction(async tx => {
                    // Nothing is stored about records that may have gone since.
                    if (!haveRecordsChanged)
                        await shownHeadlines.write(tx, shown);
                })
                // Storing only keeps findings steady, so a full disk must not hide them.
                .catch(() => {});
        return report;
    } finally {
        stopWatching();
    }
}

/** Many writes change nothing that patterns read, such as a note, a feeling or today's steps. */
async function reportOn(
    db: Database,
    records: PatternRecords,
    previous: ShownHeadline[]
): Promise<PatternReport> {
    const from = JSON.stringify(records);
    const last = latest.get(db);
    if (last?.from === from) return last.report;
    const found = await finishWithPauses(
        reportPausably(records, previous),
        DAYS_BETWEEN_PAUSES
    );
    const patterns = found.patterns.filter(
        ({ subject }) => subject.id !== records.testedTagId
    );
    const report = { ...found, patterns };
    latest.set(db, { from, report });
    return report;
}

/** Archiving only hides, so what was shown of a tag or amount is still remembered. */
function archivedOf(
    previous: ShownHeadline[],
    { tags, numbers }: PatternRecords
): ShownHeadline[] {
    const archived = [...tags, ...numbers].filter(each => each.archived);
    return previous.filter(({ id }) => archived.some(each => each.id === id));
}
