import { findBackupOffer } from "@/actions/backup/backupOffer";
import { findNewReport } from "@/actions/reports/newReport";
import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listAmounts } from "@/database/repositories/amounts";
import {
    findLatestCheckIn,
    listCheckInDates,
    listCheckIns,
    listDayMoods,
} from "@/database/repositories/moodEntries";
import {
    breathingDeclinedAfter,
    findLastToolTime,
} from "@/database/repositories/toolSessions";
import { appState } from "@/database/schema/internal";
import {
    activityTags,
    amounts,
    moodEntries,
    toolSessions,
    weeklyReports,
} from "@/database/schema/records";
import { lastDays, type LocalDate } from "@/domain/dates/localDate";
import { streakOn } from "@/domain/streak/streak";

export const HOME_TABLES = [
    moodEntries,
    activityTags,
    amounts,
    toolSessions,
    weeklyReports,
    appState,
];

/**
 * Everything that Home shows. It is one read so that the cards appear at the
 * same moment, and the way to help never moves under a finger.
 */
export async function readHome(db: Queries, today: LocalDate) {
    const dates = await listCheckInDates(db);
    return {
        today,
        isNew: dates.length === 0,
        streak: streakOn(dates, today),
        checkIns: await listCheckIns(db, lastDays(1, today)),
        week: await listDayMoods(db, lastDays(7, today)),
        latest: await findLatestCheckIn(db, today),
        tags: await listTags(db),
        amounts: await listAmounts(db),
        lastToolAt: await findLastToolTime(db),
        breathingDeclinedAfter: await breathingDeclinedAfter.read(db),
        newReportWeek: await findNewReport(db),
        backupOffer: await findBackupOffer(db, today),
    };
}
