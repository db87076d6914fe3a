import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ExerciseId } from "@/domain/cbt/content/exercises";
import type { SessionKey } from "@/domain/cbt/content/programme";
import type { Topic } from "@/domain/coach/cards/topic";
import type { LocalDate } from "@/domain/dates/localDate";
import type { GoalDirection } from "@/domain/entities/goal";
import type { JournalType } from "@/domain/entities/journalEntry";
import type { Mood } from "@/domain/entities/moodEntry";
import type { PlanPart } from "@/domain/entities/safetyPlanLine";
import type { ToolSession } from "@/domain/entities/toolSession";
import type { Habit } from "@/domain/experiments/offer";
import type { PeriodLength } from "@/domain/insights/periodLength";
import type { PaywallReason } from "@/domain/pro/feature";
import type { SearchFilter } from "@/domain/search/searchFilter";
import type { BreathingKind, SessionMinutes } from "@/domain/tools/breathing";

export type TabRoutes = {
    Home: undefined;
    Coach: undefined;
    Journal: undefined;
    Tools: undefined;
    Insights: undefined;
};

export type Routes = {
    Onboarding: { step: "welcome" | "reminder" | "lock" } | undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;

    CheckIn:
        | {
              mood?: Mood;
              date?: LocalDate;
              draftId?: string;
              /** This tag starts chosen. */
              tagId?: string;
              remindedAt?: number;
          }
        | undefined;
    EditCheckIn: { id: string };
    History: { date?: LocalDate } | undefined;
    Search:
        { filter?: Partial<SearchFilter>; opensKeyboard?: boolean } | undefined;
    Crisis: { isUrgent?: boolean } | undefined;
    SeeingSomeone: undefined;
    Pond: undefined;
    Settings: undefined;
    Tags: undefined;
    Amounts: undefined;
    /** Without an id it makes a new amount. */
    EditAmount: { id: string } | undefined;

    /**
     * The conversation is stored under `id` once its first message is sent.
     * `about` puts a card in the message box: see `useTalkAbout`.
     */
    Chat: { id: string; about?: Topic; sendAnyway?: boolean };
    CrisisBeforeSending: {
        conversationId: string;
        isUrgent: boolean;
        canSend: boolean;
    };
    CoachMemory: undefined;
    Privacy: undefined;

    JournalEditor:
        | {
              id?: string;
              type?: JournalType;
              prompt?: string;
              opening?: string;
              /** Opens the editor over the entry's page, so that Save and Back return there. */
              isOverPage?: boolean;
          }
        | undefined;
    Goal: { id: string };
    /**
     * Without an id it makes a goal, or changes the one that the tag has. `name` is
     * for a tag that may not exist yet, and `entryId` for the entry that it comes from.
     */
    EditGoal:
        | {
              id?: string;
              tagId?: string;
              name?: string;
              direction?: GoalDirection;
              days?: number;
              entryId?: string;
          }
        | undefined;

    /** What is left out is as it was last time. `checkInId` is the check-in that led to the tool. */
    Breathing:
        | { kind?: BreathingKind; minutes?: SessionMinutes; checkInId?: string }
        | undefined;
    Grounding: { checkInId?: string } | undefined;
    ToolFinished: Pick<ToolSession, "id" | "kind" | "durationSec" | "note"> & {
        checkInId?: string;
    };
    PastTools: undefined;
    PastTool: { id: string };

    /** Offer it only where `canOfferUntangle` allows. A check-in brings its note, feeling and strength. */
    Untangle: { checkInId?: string; thought?: string } | undefined;
    WorryLog: undefined;
    PastExercises: { exercise: ExerciseId };
    /** One thought record or worry, from Tools or a programme. */
    PastExercise: { attemptId: string };
    /** From the crisis card it is only read. */
    SafetyPlan: { isFromCard?: boolean } | undefined;
    /** Without a `part`, it goes through them all. */
    EditSafetyPlan: { part?: PlanPart } | undefined;

    Programme: { programId: string };
    /** Carries on with `attemptId`, or else with the attempt under way. */
    Session: SessionKey & { attemptId?: string };
    /** A session opens at its newest attempt. */
    SessionReview: SessionKey | { attemptId: string };
    /** With a `morning`, only the night that ended then. */
    SleepDiary: { morning?: LocalDate } | undefined;
    SleepRecords: undefined;

    /** `id` is the id of a tag or an amount, or the name of a health value. */
    Pattern: { id: string };
    PatternDays: { id: string };
    PatternChecks: { id: string };
    AllPatterns: { kind: "tag" | "amount" | "health" } | undefined;
    HowPatternsWork: undefined;
    Years: undefined;
    Rhythms: undefined;
    Feelings: { length: PeriodLength };
    Feeling: { word: string; length: PeriodLength };

    Experiments: undefined;
    Experiment: { id: string };
    NewExperiment: { habit: Habit };

    HealthLink: undefined;
    WeeklyReports: undefined;
    WeeklyReport: { weekStart: LocalDate };

    YourData: undefined;
    Summary: undefined;
    Backup: undefined;
    RecoveryCode: undefined;

    Import: undefined;

    /** `isAskedFor` when the user tapped "About Pro", and did not merely reach a limit. */
    Paywall: { reason: PaywallReason; isAskedFor?: boolean } | undefined;
    Support: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
    Routes,
    Name
>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends Routes {}
    }
}
