import { findWeeksPractice } from "@/actions/cbt/readProgramme";
import { CBT_TABLES } from "@/actions/cbt/sleepFacts";
import { listExperiments } from "@/actions/experiments/readExperiments";
import { readGoalWeeks } from "@/actions/goals/readGoals";
import { findNewReport, seenWeeks } from "@/actions/reports/newReport";
import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listAmounts } from "@/database/repositories/amounts";
import {
    backupOfferAnswered,
    lastBackupDay,
    recoveryCode,
} from "@/database/repositories/backupState";
import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import { listStreakRuns } from "@/database/repositories/checkInRuns";
import { readWeekSoFar } from "@/database/repositories/deeds";
import { listJournalDrafts } from "@/database/repositories/journalDrafts";
import {
    findFirstCheckInDate,
    findLatestCheckIn,
    listCheckIns,
    listDayMoods,
} from "@/database/repositories/moodEntries";
import {
    pastSuggestions,
    readPastSuggestions,
} from "@/database/repositories/pastSuggestions";
import { hasSafetyPlan } from "@/database/repositories/safetyPlan";
import { findFrogName, listVisitors } from "@/database/repositories/pond";
import {
    activityTags,
    amounts,
    drafts,
    experiments,
    frog,
    goals,
    journalEntries,
    moodEntries,
    safetyPlanLines,
    toolSessions,
    visitors,
    weeklyReports,
} from "@/database/schema/records";
import { addMonths, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { mendedLength, streakFromRuns } from "@/domain/streak/streak";
import { awaitAll } from "@/domain/work/awaitAll";

export const HOME_SOURCES = [
    moodEntries,
    activityTags,
    amounts,
    toolSessions,
    weeklyReports,
    goals,
    experiments,
    journalEntries,
    visitors,
    frog,
    pastSuggestions,
    seenWeeks,
    lastBackupDay,
    backupOfferAnswered,
    recoveryCode,
];

/** Home reads these too, but they are written at every keystroke. */
export const KEYSTROKE_TABLES = [drafts, safetyPlanLines, ...CBT_TABLES];

async function readYearAgo(db: Queries, today: LocalDate) {
    const date = addMonths(today, -12);
    const checkIns = await listCheckIns(db, lastDays(1, date));
    return { date, moods: checkIns.map(checkIn => checkIn.mood) };
}

/**
 * Everything that Home shows or chooses its suggestion from. It is one read so
 * that the cards appear at the same moment, and the way to help never moves
 * under a finger. No part of it takes longer as the years of records grow.
 */
export async function readHome(db: Queries, today: LocalDate) {
    const { runs, backupDay, isOfferAnswered, code, ...records } =
        await awaitAll({
            runs: listStreakRuns(db, today),
            firstCheckInOn: findFirstCheckInDate(db),
            checkIns: listCheckIns(db, lastDays(1, today)),
            month: listDayMoods(db, lastDays(30, today)),
            week: readWeekSoFar(db, today),
            visitors: listVisitors(db),
            frogName: findFrogName(db),
            latest: findLatestCheckIn(db, today),
            tags: listTags(db),
            amounts: listAmounts(db),
            past: readPastSuggestions(db),
            experiments: listExperiments(db),
            checkInDrafts: listCheckInDrafts(db),
            journalDrafts: listJournalDrafts(db),
            practice: findWeeksPractice(db, today),
            goals: readGoalWeeks(db, lastDays(1, today), today),
            newReportWeek: findNewReport(db, today),
            backupDay: lastBackupDay.read(db),
            isOfferAnswered: backupOfferAnswered.read(db),
            code: recoveryCode.read(db),
            hasSafetyPlan: hasSafetyPlan(db),
            yearAgo: readYearAgo(db, today),
        });
    const { from } = lastDays(14, today);
    return {
        ...records,
        today,
        fortnight: records.month.filter(day => day.localDate >= from),
        streak: streakFromRuns(runs, today),
        mendedStreak: mendedLength(runs, today),
        needsBackup: !backupDay && !isOfferAnswered,
        needsRecoveryCode: !code?.isStoredElsewhere,
    };
}
