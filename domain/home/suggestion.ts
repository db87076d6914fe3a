import { z } from "zod";
import type { IconName } from "@/constants/icons";
import type { WeeksPractice } from "@/domain/cbt/weeksPractice";
import type { LocalDate } from "@/domain/dates/localDate";
import { localDateField } from "@/domain/entities/fields";
import type { Mood, MoodEntry } from "@/domain/entities/moodEntry";
import type { TaggedExperiment } from "@/domain/experiments/plan";
import type { GoalProgress } from "@/domain/goals/goalWeeks";
import type { DayMood } from "@/domain/mood/moodScale";
import type { Routes } from "@/navigation/routes";

/** By kind of suggestion: the occasions that were answered, and the day it was last shown. */
export const pastSuggestionsSchema = z.record(
    z.string(),
    z.object({
        answered: z.array(z.string()).optional(),
        shownOn: localDateField.optional(),
    })
);

export type PastSuggestions = z.infer<typeof pastSuggestionsSchema>;

type WaitingDraft = { id: string; isNew: boolean };

/** Everything that the choice depends on. */
export type SuggestionFacts = {
    now: Date;
    today: LocalDate;
    isHardMoment: boolean;
    canOpenReports: boolean;
    past: PastSuggestions;
    /** The days with a check-in among the last fourteen. */
    fortnight: DayMood[];
    latest: MoodEntry | null;
    /** Today's. */
    checkIns: MoodEntry[];
    experiments: TaggedExperiment[];
    checkInDrafts: (WaitingDraft & { localDate: LocalDate })[];
    journalDrafts: WaitingDraft[];
    /** What the streak would be with yesterday filled in, if that would mend it. */
    mendedStreak: number | null;
    practice: WeeksPractice | null;
    /** Each with this week alone. */
    goals: GoalProgress[];
    newReportWeek: LocalDate | null;
    firstCheckInOn: LocalDate | null;
    needsBackup: boolean;
    needsRecoveryCode: boolean;
    hasSafetyPlan: boolean;
    yearAgo: { date: LocalDate; moods: Mood[] };
};

type Destination = {
    [Name in keyof Routes]: undefined extends Routes[Name]
        ? [Name, Routes[Name]?]
        : [Name, Routes[Name]];
}[keyof Routes];

export type Offer = {
    /** What it is about, such as a draft's id or a week. A dismissal lasts as long as this stays the same. */
    occasion: string;
    icon: IconName;
    color: string;
    title: string;
    detail: string;
    opens: Destination;
    /** Adds a "Did it" button, which puts this tag on today's check-in. */
    didItTagId?: string;
};

type Behaviour = {
    /** Answers are stored under this name, so it never changes. */
    kind: string;
    /** It offers support. Only such suggestions appear in a hard moment. */
    isSupport?: true;
    /** It can wait, so it keeps away on a low day and until the check-in after one. */
    waitsOutLowDays?: true;
    /** Shown on one day, and then not again for a month. */
    isMonthly?: true;
    /** What opening it counts as. Without this, it stays until its facts change. */
    onceOpened?: "done" | "doneToday";
};

export type SuggestionRule = Behaviour & {
    /** What there is to offer now, best first. */
    offers(facts: SuggestionFacts): Offer | Offer[] | null;
};

export type Suggestion = Behaviour & Offer;
