import { toInstant } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { anAmount } from "./amount";
import { anAttempt, aNight } from "./cbt";
import { aCheckIn } from "./checkIn";
import { aConversation, numberedLines } from "./conversation";
import { anEntry } from "./journalEntry";

/** The rows of one day that holds every kind of record, by table. */
export function aFullDay(localDate: string) {
    const at = (time: string) => toInstant(localDate, time).toISOString();
    const talk = aConversation(numberedLines(8));
    const createdAt = at("18:05");
    return {
        amounts: [
            anAmount("Hours slept", {
                kind: "hours",
                perDay: "average",
                position: 0,
            }),
            anAmount("Coffee", { position: 1 }),
        ],
        healthDaily: [
            { localDate, steps: 4210, sleepMinutes: null, restingHr: null },
        ],
        sleepNights: [aNight({ localDate })],
        moodEntries: [
            aCheckIn(localDate, {
                localTime: "08:10",
                mood: "low",
                intensity: 4,
                feelings: ["Anxious", "Tired"],
                tagIds: [BUILT_IN_TAGS.work.id],
                note: "The presentation is at ten.",
                amounts: { "Hours slept": 6.5, Coffee: 2 },
            }),
            aCheckIn(localDate, { localTime: "22:00", amounts: { Coffee: 1 } }),
        ],
        toolSessions: [
            {
                id: "box",
                kind: "box",
                durationSec: 180,
                completedAt: at("08:12"),
                localTime: "08:12",
                feltAfter: "better",
                localDate,
                note: null,
            },
        ],
        cbtProgress: [
            anAttempt(
                "stress",
                "weigh-a-thought",
                {
                    thought: "I'll freeze when they ask",
                    emotion: "dread",
                    emotionBefore: 80,
                    emotionAfter: 45,
                },
                { localDate, status: "completed", completedAt: at("12:40") }
            ),
        ],
        conversations: talk.conversations.map(row => ({
            ...row,
            title: "After the meeting",
            localDate,
            createdAt,
        })),
        messages: talk.messages.map(row => ({ ...row, createdAt })),
        journalEntries: [anEntry(localDate, { title: "Three small things" })],
    };
}
