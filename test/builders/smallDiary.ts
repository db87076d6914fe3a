import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import type { Records } from "@/domain/entities/entities";
import { anAmount } from "./amount";
import { aNight, aWindow } from "./cbt";
import { aCheckIn } from "./checkIn";
import { anExperiment } from "./experiment";
import { aGoal } from "./goal";
import { aPlanLine } from "./safetyPlan";
import { aTag } from "./tag";
import { aVisitor } from "./visitor";

const { work, outdoors } = BUILT_IN_TAGS;

/** Noon on the phone's clock, so that it is that day in every time zone. */
const noon = (date: string) => new Date(`${date}T12:00`).toISOString();

const MADE = { since: "2027-01-04", updatedAt: noon("2027-01-04") };

const message = (position: number, date: string, text: string) =>
    ({
        id: `message-${position}`,
        conversationId: "conversation",
        position,
        role: position % 2 === 0 ? "user" : "assistant",
        text,
        createdAt: noon(date),
        status: "sent",
        localDate: date,
        localTime: "12:00",
    }) as const;

/**
 * Two weeks of January 2027 with a little of everything. Each piece of free
 * text holds the word "private", so a test can tell if any has got out.
 */
export const SMALL_DIARY = {
    TagGroup: [
        {
            id: "evenings",
            name: "Evenings",
            position: 1,
            updatedAt: MADE.updatedAt,
        },
    ],
    Amount: [
        anAmount("Tea", { id: "tea", icon: "🍵", position: 1 }),
        anAmount("Weight", {
            id: "weight",
            kind: "number",
            unit: "kg",
            perDay: "average",
            archived: true,
        }),
    ],
    ActivityTag: [
        aTag("Chór 🎶", {
            id: "choir",
            groupId: "evenings",
            pinned: true,
            icon: "music",
            position: 1,
            ...MADE,
        }),
        aTag("Night shift", { id: "night-shift", archived: true, ...MADE }),
    ],
    MoodEntry: [
        aCheckIn("2027-01-04", {
            mood: "great",
            tagIds: ["choir", outdoors.id],
        }),
        aCheckIn("2027-01-05", { mood: "great", tagIds: ["choir"] }),
        aCheckIn("2027-01-06", {
            mood: "okay",
            localTime: null,
            intensity: null,
        }),
        aCheckIn("2027-01-07", { mood: "okay" }),
        aCheckIn("2027-01-12", {
            mood: "low",
            tagIds: [work.id, "night-shift"],
            feelings: ["Anxious", "Weltschmerz"],
            amounts: { tea: 0, weight: 71.5 },
            note: 'A private note, with "quotes"\nand a second line',
        }),
        aCheckIn("2027-01-13", { mood: "okay", note: "=private+1" }),
    ],
    JournalEntry: [
        {
            id: "entry",
            type: "gratitude",
            title: "A private title",
            body: "静かな夜. A private body",
            createdAt: noon("2027-01-05"),
            localDate: "2027-01-05",
            weekStart: "2027-01-04",
            insight: "A private insight",
            insightAt: noon("2027-01-05"),
            insightOutdated: false,
            writtenOn: "2027-01-05",
            localTime: "12:00",
            updatedAt: noon("2027-01-05"),
        },
    ],
    Goal: [
        aGoal("choir", "2027-01-04", {
            targets: { "2027-01-04": 2, "2027-01-11": null },
            endedOn: "2027-01-13",
            updatedAt: noon("2027-01-13"),
        }),
    ],
    Experiment: [
        anExperiment("2027-01-06", {
            note: "A private route",
            stoppedOn: "2027-01-13",
            createdAt: noon("2027-01-05"),
            updatedAt: noon("2027-01-13"),
        }),
    ],
    Conversation: [
        {
            id: "conversation",
            title: "A private talk",
            createdAt: noon("2027-01-06"),
            localDate: "2027-01-06",
            lastMessageAt: noon("2027-01-13"),
            messageCount: 4,
            updatedAt: noon("2027-01-13"),
        },
    ],
    Message: [
        message(0, "2027-01-06", "A private worry"),
        message(1, "2027-01-06", "A private reply"),
        message(2, "2027-01-13", "A private update"),
        message(3, "2027-01-13", "- A private list\n- of two"),
    ],
    CoachMemory: [
        {
            id: "memory",
            summary: "A private summary",
            overflow: "",
            updatedAt: noon("2027-01-13"),
        },
    ],
    CbtProgress: [
        {
            id: "attempt",
            programId: "stress",
            sessionId: "stress-loop",
            attempt: 1,
            stepIndex: 2,
            answers: {
                thought: 'A private thought, "quoted"\nand long',
                strength: 70,
            },
            status: "in_progress",
            localDate: "2027-01-12",
            completedAt: null,
            updatedAt: noon("2027-01-12"),
            snapshot: null,
            localTime: "12:00",
        },
    ],
    SleepNight: [aNight({ localDate: "2027-01-12", minutesAwake: 90 })],
    SleepWindow: [aWindow("2027-01-12")],
    SafetyPlanLine: [
        aPlanLine("people", "A private friend", {
            id: "friend",
            phone: "07700 900123",
        }),
    ],
    ToolSession: [
        {
            id: "grounding",
            kind: "grounding",
            durationSec: 140,
            completedAt: noon("2027-01-12"),
            localDate: "2027-01-12",
            note: "A private view",
            localTime: null,
            feltAfter: null,
        },
    ],
    Visitor: [
        aVisitor("turtle", "2027-01-12", {
            isSitting: true,
            updatedAt: noon("2027-01-12"),
        }),
    ],
    Frog: [
        { id: "frog", name: "A private name", updatedAt: noon("2027-01-12") },
    ],
    HealthDaily: [
        {
            localDate: "2027-01-04",
            steps: 9200,
            sleepMinutes: 450,
            restingHr: 58,
        },
        {
            localDate: "2027-01-12",
            steps: 0,
            sleepMinutes: null,
            restingHr: 64,
        },
    ],
} satisfies Partial<Records>;
