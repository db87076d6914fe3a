import type { Answers } from "@/domain/cbt/answers";
import type { SessionKey } from "@/domain/cbt/content/programme";

export type SampleAttempt = SessionKey & {
    daysAgo: number;
    answers: Answers;
    /** The step at which it was left. Without one it is finished. */
    leftAt?: number;
};

export const THOUGHT_RECORDS: Answers[] = [
    {
        situation: "Saw the deadline had moved up to Thursday.",
        thought:
            "If I miss this deadline, everyone will know I'm not good enough.",
        emotion: "Dread",
        emotionBefore: 80,
        traps: ["fortune-telling", "mind-reading"],
        evidenceFor: "I am two days behind, and the figures aren't in yet.",
        evidenceAgainst:
            "The date moved, I didn't. Last time I asked for an extra day, nobody blinked.",
        balancedThought:
            "It's tight, and I can say so today. One date isn't a verdict on me.",
        emotionAfter: 45,
        practice: ["repeat-session"],
    },
    {
        situation: "No reply to my message about the weekend.",
        thought: "They've gone off me.",
        emotion: "Hurt",
        emotionBefore: 65,
        traps: ["mind-reading"],
        evidenceFor: "It has been two days.",
        evidenceAgainst:
            "They are moving house. I owe three people a reply, and I like all of them.",
        balancedThought: "Quiet probably means busy. I can ring on Friday.",
        emotionAfter: 30,
        practice: ["on-paper"],
    },
    {
        situation: "Skipped my run for the third day.",
        thought: "I never stick at anything.",
        emotion: "Fed up",
        emotionBefore: 55,
        traps: ["overgeneralising", "filtering"],
        evidenceFor: "Three days is three days.",
        evidenceAgainst: "I ran most of last month, and I've had a cold.",
        balancedThought: "I stop sometimes, and I usually start again.",
        emotionAfter: 55,
        practice: ["repeat-session"],
    },
];

export const RECENT_ATTEMPTS: SampleAttempt[] = [
    {
        programId: "stress",
        sessionId: "stress-loop",
        daysAgo: 27,
        answers: {
            situation: "Three messages arrived while I was presenting.",
            thought: "Something has gone wrong and it's mine.",
            body: "Tight throat, talking too fast.",
            action: "Rushed the ending, then worked through lunch.",
            earlySigns: ["tight-jaw-or-shoulders", "rushing-everything"],
            goal: "Lunch away from my desk, three days a week.",
            practice: ["note-in-check-in"],
        },
    },
    {
        programId: "stress",
        sessionId: "steady-the-body",
        daysAgo: 20,
        answers: {
            practiceWent: ["most-days"],
            noticed: "Nearly always just before the morning meeting.",
            tensionBefore: 70,
            tensionAfter: 40,
            changed: "My shoulders came down. Yawned twice.",
            cue: "While the coffee brews.",
            practice: ["breathing"],
        },
    },
    {
        programId: "stress",
        sessionId: "thinking-traps",
        daysAgo: 13,
        answers: {
            practiceWent: ["helped"],
            quizMeeting: ["fortune-telling"],
            quizKitchen: ["labelling"],
            quizFeedback: ["filtering"],
            quizPost: ["catastrophising"],
            quizMeal: ["shoulds"],
            quizSunday: ["feelings-as-facts"],
            thought: "I should be further along by now.",
            traps: ["shoulds"],
            practice: ["one-trap"],
        },
    },
    {
        programId: "anxiety",
        sessionId: "price-of-relief",
        daysAgo: 17,
        answers: {
            trigger: "An invitation to a leaving do.",
            fear: "That I'd run out of things to say.",
            body: "Fluttery stomach all afternoon.",
            relief: ["put-it-off", "stayed-away"],
            cost: "Never said goodbye to someone I really liked.",
            wish: "Go along to the Thursday running club.",
            practice: ["evening"],
        },
    },
    {
        programId: "anxiety",
        sessionId: "worry-tree",
        daysAgo: 2,
        leftAt: 3,
        answers: {
            practiceWent: ["same-few"],
            worry: "The rent will go up in spring.",
        },
    },
    {
        programId: "insomnia",
        sessionId: "how-sleep-works",
        daysAgo: 10,
        answers: {
            sleepConditions: ["none"],
            risingTime: "07:00",
            morningTreat: "Tea on the back step, whatever the weather.",
            practice: ["with-breakfast"],
        },
    },
];
