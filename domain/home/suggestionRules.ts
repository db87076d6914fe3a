import { colors } from "@/constants/colors";
import { formatDay, formatWeek, keepDatesWhole } from "@/domain/dates/format";
import {
    addDays,
    addMonths,
    DAYS_PER_WEEK,
    weekOf,
} from "@/domain/dates/localDate";
import { isHardMood, moodNearest } from "@/domain/mood/moodScale";
import { formatCount } from "@/domain/text/wording";
import { experimentOffers } from "./experimentOffers";
import { goalRule } from "./goalRule";
import { PRACTICE_RULES } from "./practiceRules";
import { safetyPlanRule } from "./safetyPlanRule";
import type { Offer, SuggestionRule } from "./suggestion";

/**
 * How many of the last fourteen days must be hard. Health services advise seeing
 * someone after two weeks of low mood.
 */
const HARD_DAYS_FOR_PROFESSIONAL = 8;

/** Everything that Home can suggest, most important first. See docs/home.md. */
export const SUGGESTION_RULES: readonly SuggestionRule[] = [
    {
        kind: "professional",
        isSupport: true,
        isMonthly: true,
        onceOpened: "done",
        offers({ fortnight, today }) {
            const hardDays = fortnight.filter(day =>
                isHardMood(moodNearest(day.average))
            );
            if (hardDays.length < HARD_DAYS_FOR_PROFESSIONAL) return null;
            return {
                occasion: today,
                icon: "hand-heart",
                color: colors.lilac,
                title: "A hard two weeks",
                detail: "A doctor or counsellor could help.",
                opens: ["SeeingSomeone"],
            };
        },
    },
    {
        kind: "checkInDraft",
        offers: ({ checkInDrafts, today }) =>
            checkInDrafts.map(({ id, isNew, localDate }): Offer => ({
                occasion: id,
                icon: "pencil",
                color: colors.moon,
                title: "Finish your check-in?",
                detail: `${isNew ? "A draft" : "Unsaved changes"} for ${localDate === today ? "today" : keepDatesWhole(formatDay(localDate, today))}`,
                opens: isNew
                    ? ["CheckIn", { draftId: id }]
                    : ["EditCheckIn", { id }],
            })),
    },
    {
        kind: "journalDraft",
        offers: ({ journalDrafts }) =>
            journalDrafts.map(({ id, isNew }): Offer => ({
                occasion: id,
                icon: "pencil",
                color: colors.moon,
                title: "Finish your entry?",
                detail: isNew
                    ? "Your draft is waiting."
                    : "Your changes aren't saved yet.",
                opens: ["JournalEditor", { id }],
            })),
    },
    {
        kind: "experiment",
        offers: facts => experimentOffers(facts, "unsettled"),
    },
    {
        kind: "yesterday",
        offers({ mendedStreak, today }) {
            if (!mendedStreak) return null;
            const date = addDays(today, -1);
            return {
                occasion: date,
                icon: "calendar-plus",
                color: colors.moon,
                title: "Fill in yesterday?",
                detail: `That makes ${formatCount(mendedStreak)} days in a row.`,
                opens: ["CheckIn", { date }],
            };
        },
    },
    ...PRACTICE_RULES,
    safetyPlanRule,
    // Before a check-in, the form itself shows the goal's tag first, so the next three get their turn.
    {
        ...goalRule,
        offers: facts =>
            facts.checkIns.length > 0 ? goalRule.offers(facts) : null,
    },
    {
        kind: "report",
        offers({ newReportWeek: weekStart, canOpenReports, today }) {
            if (!weekStart || !canOpenReports) return null;
            return {
                occasion: weekStart,
                icon: "email-open-heart-outline",
                color: colors.moon,
                title: "Your weekly report is ready",
                detail: `Look back on ${formatWeek(weekOf(weekStart), today)}`,
                opens: ["WeeklyReport", { weekStart }],
            };
        },
    },
    {
        kind: "backup",
        waitsOutLowDays: true,
        onceOpened: "done",
        offers({ needsBackup, firstCheckInOn, today }) {
            if (!needsBackup || !firstCheckInOn) return null;
            if (today < addMonths(firstCheckInOn, 1)) return null;
            return {
                occasion: "once",
                icon: "shield-lock",
                color: colors.sky,
                title: "Keep a backup",
                detail: "Your records live only on this phone. A backup is free.",
                opens: ["Backup"],
            };
        },
    },
    {
        kind: "recoveryCode",
        waitsOutLowDays: true,
        onceOpened: "done",
        offers({ needsRecoveryCode, firstCheckInOn, past, today }) {
            // A backup comes with a recovery code, so someone who has answered that
            // suggestion is not asked again.
            if (!needsRecoveryCode || past.backup || !firstCheckInOn)
                return null;
            if (today < addDays(firstCheckInOn, DAYS_PER_WEEK)) return null;
            return {
                occasion: "once",
                icon: "key-variant",
                color: colors.sky,
                title: "Keep a spare key",
                detail: "Get a recovery code, for when you change phones.",
                opens: ["RecoveryCode"],
            };
        },
    },
    goalRule,
    {
        kind: "yearAgo",
        waitsOutLowDays: true,
        onceOpened: "done",
        offers({ yearAgo: { date, moods }, today }) {
            if (moods.length === 0 || moods.some(isHardMood)) return null;
            return {
                occasion: date,
                icon: "calendar-heart",
                color: colors.mint,
                title: "A year ago",
                detail: keepDatesWhole(formatDay(date, today)),
                opens: ["History", { date }],
            };
        },
    },
    { kind: "experiment", offers: facts => experimentOffers(facts, "settled") },
];
