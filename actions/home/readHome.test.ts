import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { obtainRecoveryCode } from "@/actions/backup/obtainRecoveryCode";
import { markReportSeen } from "@/actions/reports/newReport";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import {
    backupOfferAnswered,
    lastBackupDay,
} from "@/database/repositories/backupState";
import { putProgress } from "@/database/repositories/cbtProgress";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { putCheckIn } from "@/database/repositories/moodEntries";
import {
    markSuggestionAnswered,
    markSuggestionShown,
} from "@/database/repositories/pastSuggestions";
import { blankCheckIn } from "@/domain/checkIn/checkInForm";
import { addDays, eachDay, lastDays } from "@/domain/dates/localDate";
import {
    answeredByOpening,
    chooseSuggestion,
} from "@/domain/home/chooseSuggestion";
import { aCheckIn } from "@/test/builders/checkIn";
import { anAttempt } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
import { aGoal } from "@/test/builders/goal";
import { storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { readHome } from "./readHome";

const TODAY = "2027-01-21";
const DRAFT = { type: "reflection", title: "", body: "A secret" };

let context, db;
beforeEach(async () => {
    context = await testContext();
    db = context.db;
});

const eveningOf = day => new Date(`${day}T21:04`);

const checkIn = (day, mood = "good", fields = {}) =>
    putCheckIn(
        db,
        aCheckIn(day, {
            mood,
            createdAt: eveningOf(day).toISOString(),
            ...fields,
        })
    );

async function suggestedOn(day = TODAY, moment = {}) {
    return chooseSuggestion({
        ...(await readHome(db, day)),
        now: eveningOf(day),
        canOpenReports: true,
        isHardMoment: false,
        ...moment,
    });
}

const kindsOn = (...days) =>
    Promise.all(days.map(async day => (await suggestedOn(day))?.kind ?? null));

const dismiss = ({ kind, occasion }) =>
    markSuggestionAnswered(db, kind, occasion);

const declineBackup = () => dismiss({ kind: "backup", occasion: "once" });

/** Dismisses each suggestion until there is none, and gives their kinds. */
async function dismissAll(moment) {
    const suggestion = await suggestedOn(TODAY, moment);
    if (!suggestion) return [];
    await dismiss(suggestion);
    return [suggestion.kind, ...(await dismissAll(moment))];
}

const finishSession = day =>
    putProgress(
        db,
        anAttempt(
            "stress",
            "weigh-a-thought",
            { practice: ["on-paper"] },
            {
                id: day,
                status: "completed",
                localDate: day,
                completedAt: eveningOf(day).toISOString(),
            }
        )
    );

describe("when everything applies", () => {
    beforeEach(async () => {
        for (const day of eachDay(lastDays(8, "2027-01-19")))
            await checkIn(day, "low");
        await checkIn("2026-12-01");
        await checkInDraft("a").write(db, blankCheckIn(eveningOf(TODAY)));
        await journalDraft("b").write(db, DRAFT);
        await journalDraft("c").write(db, DRAFT);
        await finishSession("2027-01-19");
        await refreshWeeklyReports(context);
    });

    test("each dismissal makes way for the next", async () => {
        expect(await dismissAll()).toEqual([
            "professional",
            "checkInDraft",
            "journalDraft",
            "journalDraft",
            "yesterday",
            "practice",
            "report",
            "backup",
        ]);
    });

    test("a hard moment has only support", async () => {
        expect(await dismissAll({ isHardMoment: true })).toEqual([
            "professional",
        ]);
    });

    test("a report is not suggested to someone who cannot open it", async () => {
        expect(await dismissAll({ canOpenReports: false })).not.toContain(
            "report"
        );
    });

    test("what was answered under release 1.0 stays answered", async () => {
        await markReportSeen(context, "2027-01-11");
        expect(await dismissAll()).toEqual([
            "professional",
            "checkInDraft",
            "journalDraft",
            "journalDraft",
            "yesterday",
            "practice",
            "backup",
        ]);
    });
});

describe("seeing a professional", () => {
    beforeEach(declineBackup);

    test("takes eight of the last fourteen days, by each day's average", async () => {
        await checkIn("2027-01-07", "awful");
        for (const day of eachDay(lastDays(7, "2027-01-14")))
            await checkIn(day, "low");
        await checkIn("2027-01-15", "low");
        await checkIn("2027-01-15", "okay");
        expect(await kindsOn(TODAY)).toEqual([null]);

        await checkIn("2027-01-15", "awful");
        expect(await kindsOn(TODAY, "2027-01-22")).toEqual([
            "professional",
            null,
        ]);
    });

    test("comes at most once a month, answered or not", async () => {
        for (const day of eachDay(lastDays(50, "2027-02-19")))
            await checkIn(day, "low");
        await markSuggestionShown(db, "professional", TODAY);
        expect(
            await kindsOn(TODAY, "2027-01-22", "2027-02-20", "2027-02-21")
        ).toEqual(["professional", null, null, "professional"]);

        await markSuggestionShown(db, "professional", "2031-01-01");
        expect(await kindsOn(TODAY)).toEqual(["professional"]);
    });
});

test.each([
    [[-3, -2], "That makes 3 days in a row."],
    [[-5, -3, -2, 0], "That makes 4 days in a row."],
    [[-2, 0, 1], "That makes 3 days in a row."],
    [[-2, -1], undefined],
    [[-4, -3, 0], undefined],
    [[0], undefined],
    [[], undefined],
])(
    "with check-ins on days %j, filling in yesterday says: %s",
    async (days, detail) => {
        for (const day of days) await checkIn(addDays(TODAY, day));
        expect((await suggestedOn())?.detail).toBe(detail);
    }
);

test("a practice lasts a week: opening it hides it for the day, and dismissing it until the next session", async () => {
    await finishSession(TODAY);
    const practice = await suggestedOn();
    expect(practice.detail).toBe("Two thought records on paper");

    await markSuggestionAnswered(
        db,
        "practice",
        answeredByOpening(practice, TODAY)
    );
    expect(await kindsOn(TODAY, "2027-01-27", "2027-01-28")).toEqual([
        null,
        "practice",
        null,
    ]);
    await dismiss(practice);
    expect(await kindsOn("2027-01-27")).toEqual([null]);
    await finishSession("2027-01-26");
    expect(await kindsOn("2027-01-27")).toEqual(["practice"]);
});

describe("the recovery code and a backup", () => {
    /** The days before and on which a week, and then a month, have passed. */
    const DAYS = ["2027-01-27", "2027-01-28", "2027-02-20", "2027-02-21"];
    const CODE = "recoveryCode";

    test("are not suggested before the first check-in", async () => {
        expect(await kindsOn("2028-01-01")).toEqual([null]);
    });

    test.each([
        ["has done nothing", async () => {}, [null, CODE, CODE, "backup"]],
        [
            "saw a code but never confirmed it",
            () => obtainRecoveryCode({ db, cipher: nodeCipher }),
            [null, CODE, CODE, "backup"],
        ],
        [
            "has a code",
            () => adoptRecoveryCode(context, "CODE"),
            [null, null, null, "backup"],
        ],
        [
            "declined the code",
            async () => dismiss(await suggestedOn(DAYS[1])),
            [null, null, null, "backup"],
        ],
        [
            "declined a backup",
            async () => dismiss(await suggestedOn(DAYS[3])),
            [null, null, null, null],
        ],
        [
            "declined a backup under 1.0",
            () => backupOfferAnswered.write(db, true),
            [null, CODE, CODE, CODE],
        ],
        [
            "saved a backup",
            async () => {
                await adoptRecoveryCode(context, "CODE");
                await lastBackupDay.write(db, "2027-01-22");
            },
            [null, null, null, null],
        ],
    ])("for someone who %s", async (_, happen, expected) => {
        await checkIn(TODAY);
        await happen();
        expect(await kindsOn(...DAYS)).toEqual(expected);
    });

    test.each([
        [CODE, DAYS[1]],
        ["backup", DAYS[3]],
    ])("%s waits out a low day and the morning after", async (kind, day) => {
        const next = addDays(day, 1);
        await checkIn(TODAY);
        await checkIn(day, "low");
        expect(await kindsOn(day, next)).toEqual([null, null]);
        await checkIn(next, "okay");
        expect(await kindsOn(next)).toEqual([kind]);
    });
});

test("goals go before a backup once today has a check-in, one after the other", async () => {
    await storeRecords(db, {
        ActivityTag: [aTag("walk"), aTag("read")],
        Goal: [aGoal("walk", "2027-01-04"), aGoal("read", "2027-01-05")],
    });
    await checkIn("2026-12-01");
    expect(await kindsOn(TODAY)).toEqual(["backup"]);
    await checkIn(TODAY);
    expect(await dismissAll()).toEqual(["goal", "goal", "backup"]);
});

describe("a year ago", () => {
    beforeEach(declineBackup);

    test.each([
        [["okay"], "good", ["yearAgo"]],
        [["low"], "good", []],
        [["great", "great", "awful"], "good", []],
        [["great"], "low", []],
    ])(
        "after %j then and %s today, Home suggests %j",
        async (then, now, kinds) => {
            for (const mood of then) await checkIn("2026-01-21", mood);
            await checkIn(TODAY, now);
            expect(await dismissAll()).toEqual(kinds);
        }
    );

    test("opens that day, and Home never holds its note", async () => {
        await checkIn("2026-01-21", "great", { note: "A secret" });
        await checkIn(TODAY);
        expect((await suggestedOn()).opens).toEqual([
            "History",
            { date: "2026-01-21" },
        ]);
        expect(JSON.stringify(await readHome(db, TODAY))).not.toContain(
            "secret"
        );
    });
});
