import type { Context } from "@/actions/context";
import { paymentPendingSince } from "@/actions/pro/pendingPayment";
import { supportDraft } from "@/actions/pro/writeToSupport";
import { markReportSeen } from "@/actions/reports/newReport";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import type { Database } from "@/database/database";
import { aiConsent } from "@/database/repositories/aiConsent";
import {
    backupOfferAnswered,
    lastBackupDay,
    nextRecoveryCode,
} from "@/database/repositories/backupState";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import {
    helpMarkOf,
    messageDraftOf,
    ticketOf,
} from "@/database/repositories/conversations";
import { healthProgress } from "@/database/repositories/healthProgress";
import { shownHeadlines } from "@/database/repositories/insights";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { putBacklogItem } from "@/database/repositories/memoryBacklog";
import { pastSuggestions } from "@/database/repositories/pastSuggestions";
import { lastArrival } from "@/database/repositories/pond";
import { spendQuota } from "@/database/repositories/quota";
import { updateSettings } from "@/database/repositories/settings";
import {
    groundingDraft,
    lastBreathingChoice,
    nextStepTurnedOff,
} from "@/database/repositories/toolSessions";
import { markUnanswered } from "@/database/repositories/unansweredMessages";
import { coachMemory } from "@/database/schema/records";
import { seedSample } from "@/dev/sample/seedSample";
import { blankNight } from "@/domain/cbt/sleep/night";
import type { Records } from "@/domain/entities/entities";
import { EXPERIMENT_DAYS } from "@/domain/entities/experiment";
import { VISITOR_IDS } from "@/domain/entities/visitor";
import { anAmount } from "@/test/builders/amount";
import { aNight, aWindow } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { anExperiment } from "@/test/builders/experiment";
import { aGoal } from "@/test/builders/goal";
import { storeRecords } from "@/test/builders/records";
import { aPlanLine } from "@/test/builders/safetyPlan";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { aTag } from "@/test/builders/tag";
import { aVisitor } from "@/test/builders/visitor";

export const FULL_DATABASE_DAY = "2027-02-18";

const DAY = "2027-01-14";
const NOON = `${DAY}T12:00:00.000Z`;
const SLEEP_ONLY = {
    localDate: DAY,
    steps: null,
    sleepMinutes: 300,
    restingHr: null,
};

/** The states and the awkward text that neither sample has. */
const RARE_RECORDS = {
    TagGroup: [
        { id: "empty-group", name: "=Food", position: null, updatedAt: NOON },
    ],
    Amount: [
        anAmount("Pain", { id: "aches", kind: "scale", perDay: "average" }),
        anAmount("Naps", { id: "naps", kind: "hours" }),
    ],
    ActivityTag: [
        aTag("tea | coffee", {
            id: "drinks",
            since: DAY,
            mergedTags: { tea: "Tea" },
        }),
        aTag("5:2", { id: "fast", since: DAY }),
    ],
    MoodEntry: [
        aCheckIn(DAY, {
            mood: "awful",
            intensity: 1,
            tagIds: ["fast"],
            note: "1/10",
        }),
        aCheckIn(DAY, {
            localTime: "23:59",
            tagIds: ["drinks", "choir"],
            note: "'=<b>هادئ</b> 👩‍👩‍👧;",
        }),
    ],
    JournalEntry: SMALL_DIARY.JournalEntry.map(entry => ({
        ...entry,
        id: "edited-entry",
        insightOutdated: true,
        writtenOn: null,
        localTime: null,
        updatedAt: NOON,
    })),
    Goal: [
        aGoal("drinks", DAY, { direction: "at-most", entryId: "edited-entry" }),
    ],
    Experiment: [
        anExperiment("2026-10-05", {
            note: "=20 minutes",
            moods: Array.from({ length: EXPERIMENT_DAYS }, (_, day) =>
                day % 5 === 0 ? null : 2 + (day % 4) / 2
            ),
        }),
        anExperiment(DAY, { tagId: "drinks", stoppedOn: "2027-01-20" }),
        anExperiment("2027-02-10"),
    ],
    Conversation: [
        {
            id: "unanswered",
            title: "Hello?",
            createdAt: NOON,
            localDate: DAY,
            lastMessageAt: NOON,
            messageCount: 2,
            updatedAt: NOON,
        },
    ],
    Message: (["failed", "sending"] as const).map((status, position) => ({
        id: status,
        conversationId: "unanswered",
        position,
        role: "user",
        text: "Hello?",
        createdAt: NOON,
        status,
        localDate: null,
        localTime: null,
    })),
    CbtProgress: SMALL_DIARY.CbtProgress.map(progress => ({
        ...progress,
        id: "next-attempt",
        attempt: 2,
        stepIndex: 0,
        answers: {},
        status: "not_started",
        localTime: null,
    })),
    SleepNight: [
        aNight({ localDate: "2026-11-01", minutesClocksGained: -60 }),
        { ...blankNight(DAY), sleepless: true, updatedAt: NOON },
    ],
    SleepWindow: [
        aWindow("2027-01-05", { endedAt: NOON, endReason: "replaced" }),
    ],
    Visitor: VISITOR_IDS.slice(VISITOR_IDS.indexOf("turtle") + 1).map(id =>
        aVisitor(id, DAY, { isSitting: false, updatedAt: NOON })
    ),
    SafetyPlanLine: [aPlanLine("people", "", { id: "removed-line" })],
    HealthDaily: [SLEEP_ONLY],
} satisfies Partial<Records>;

async function writeDrafts(db: Database) {
    await checkInDraft("unsaved").write(db, {
        localDate: FULL_DATABASE_DAY,
        localTime: "20:30",
        mood: "low",
        intensity: 2,
        tagIds: ["choir"],
        note: "Half a",
    });
    await journalDraft("entry").write(db, {
        type: "goal",
        title: "Half",
        body: "a thought",
    });
    await messageDraftOf("new").write(db, "I was");
    await messageDraftOf("conversation").write(db, "And then");
    await groundingDraft.write(db, { see: "A lamp" });
    await supportDraft.write(db, { topic: "Idea", message: "What if" });
}

async function writeState(db: Database) {
    await aiConsent.write(db, { agreedAt: NOON });
    await ticketOf("conversation").write(db, "ticket");
    await helpMarkOf("conversation").write(db, true);
    await markUnanswered(db, { conversationId: "conversation", position: 4 });
    await paymentPendingSince.write(db, NOON);
    await putBacklogItem(db, {
        conversationId: "conversation",
        fromPosition: 2,
        waitingSince: NOON,
    });
    await backupOfferAnswered.write(db, true);
    await pastSuggestions.write(db, {
        professional: { answered: [DAY], shownOn: DAY },
    });
    await nextRecoveryCode.write(db, "ZYXWVTSRQPNMKJHGFEDCBA10");
    await lastArrival.write(db, { localDate: DAY, arrivedAt: NOON });
    await lastBackupDay.write(db, DAY);
    await healthProgress.write(db, {
        covered: { from: DAY, to: FULL_DATABASE_DAY },
        sharedFrom: DAY,
        lastRead: [SLEEP_ONLY],
    });
    await shownHeadlines.write(db, [{ id: "choir", lag: 1, r: 0.4 }]);
    await lastBreathingChoice.write(db, {
        kind: "478",
        minutes: 3,
        vibrates: true,
        hasTones: true,
        hasRain: false,
    });
    await nextStepTurnedOff.write(db, true);
    await markReportSeen({ db }, "2027-02-08");
    await spendQuota(db, "conversations", FULL_DATABASE_DAY);
}

/** Fills a fresh database so that every table, field and state is in use. */
export async function writeFullDatabase(context: Context<"clock">) {
    const { db } = context;
    await seedSample(db, "month", FULL_DATABASE_DAY);
    await storeRecords(db, { ...SMALL_DIARY, CoachMemory: [], Frog: [] });
    await storeRecords(db, RARE_RECORDS);
    await db.update(coachMemory).set({ overflow: "You used to keep bees." });
    await refreshWeeklyReports(context);
    await updateSettings(db, {
        lockEnabled: true,
        reminderTime: "08:15",
        reminderTimes: ["08:15", "21:30"],
        remindOnlyWithoutCheckIn: true,
        isPro: true,
        proExpiresAt: "2028-01-14T12:00:00.000Z",
        userId: "anonymous-user",
    });
    await writeDrafts(db);
    await writeState(db);
}
