import { giveAiConsent, withdrawAiConsent } from "@/actions/ai/aiConsent";
import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { buttonsOf } from "@/database/repositories/conversations";
import { listMessages } from "@/database/repositories/messages";
import {
    cbtProgress,
    healthDaily,
    journalEntries,
    moodEntries,
} from "@/database/schema/records";
import { cardText } from "@/domain/coach/cards/card";
import { wholeCard } from "@/domain/coach/cards/cardSource";
import { eachDay, lastDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { coachContext, failToSay, say } from "@/test/builders/coach";
import { exportJson } from "@/test/builders/importing";
import { anEntry } from "@/test/builders/journalEntry";
import { condenseConversations } from "./condenseConversations";
import { spendRestOfDay } from "./dailyLimit";
import { forgetConversation } from "./forget";
import { listRecentTopics } from "./listRecentTopics";
import { openConversationAbout } from "./openConversationAbout";
import { requeueMessage } from "./queueMessage";
import { readCardSource } from "./readCardSource";

const WITH_CARD = "> Entry, 3 Jan 2027\n> Private words\n\nWhat now?";
const WITHOUT_CARD = "> Entry\n> (left out)\n\nWhat now?";
const { exercise, work } = BUILT_IN_TAGS;

let context;
beforeEach(async () => (context = await coachContext()));

const add = (table, ...rows) => context.db.insert(table).values(rows);
const cardOf = async (kind, id) =>
    cardText(wholeCard(await readCardSource(context, { kind, id })));
const firstSentTo = call =>
    context.relay[call].mock.lastCall[0].messages[0].text;

describe("the card of", () => {
    test("a check-in has no amounts", async () => {
        await add(
            moodEntries,
            aCheckIn("2027-01-21", {
                id: "a",
                localTime: "08:10",
                mood: "low",
                feelings: ["Anxious", "Tired"],
                tagIds: [work.id],
                amounts: { weight: 81 },
                note: "The presentation is at ten.",
            })
        );
        expect(await cardOf("checkIn", "a")).toBe(
            "> Check-in, 21 Jan 2027, 8:10 am\n> Low · anxious, tired · Work\n> “The presentation is at ten.”"
        );
    });

    test("an entry has no insight, and the insight's has no entry", async () => {
        await add(
            journalEntries,
            anEntry("2027-01-03", {
                id: "a",
                title: "Sunday",
                body: "One\n\nTwo",
                insight: "Three",
            })
        );
        expect(await cardOf("entry", "a")).toBe(
            "> Entry, 3 Jan 2027\n> Sunday\n> One\n> Two"
        );
        expect(await cardOf("insight", "a")).toBe(
            "> Insight, 3 Jan 2027\n> Three"
        );
    });

    test("a thought record has none of its session's other answers", async () => {
        const answers = {
            thought: "I'll fail",
            emotion: "Dread",
            emotionBefore: 80,
            emotionAfter: 0,
            practiceWent: ["well"],
        };
        await add(
            cbtProgress,
            anAttempt("stress", "weigh-a-thought", answers, { id: "a" })
        );
        expect(await cardOf("thoughtRecord", "a")).toBe(
            "> Thought record, 20 Jan 2027\n> Thought: I'll fail\n> Feeling: Dread\n> Strength out of 100: 80 before and 0 after"
        );
    });

    test("a deleted record is refused", () =>
        expect(cardOf("entry", "gone")).rejects.toThrow(
            "nothing to put on a card"
        ));
});

test("health values change no card, and a pattern about one has none", async () => {
    const days = eachDay(lastDays(84, "2027-01-17")).map((localDate, at) => ({
        localDate,
        isGood: at % 3 === 0,
    }));
    await add(
        moodEntries,
        ...days.map(({ localDate, isGood }) =>
            aCheckIn(localDate, {
                mood: isGood ? "great" : "okay",
                tagIds: isGood ? [exercise.id] : [],
            })
        )
    );
    const before = await cardOf("report", "2027-01-11");
    await add(
        healthDaily,
        ...days.map(({ localDate, isGood }) => ({
            localDate,
            steps: isGood ? 12_345 : 2345,
            sleepMinutes: isGood ? 480 : 300,
            restingHr: 61,
        }))
    );

    expect(before).toMatch(/^> Weekly report, 11 Jan 2027 to 17 Jan 2027\n/);
    expect(await cardOf("report", "2027-01-11")).toBe(before);
    expect(await cardOf("pattern", exercise.id)).toMatch(
        /^> Pattern\n> .*exercise/i
    );
    expect(await cardOf("pattern", exercise.id)).not.toMatch(
        /step|sleep|heart/i
    );
    const { patterns } = await lookForPatterns(context);
    expect(patterns.map(({ subject }) => subject.id)).toContain("steps");
    await expect(cardOf("pattern", "steps")).rejects.toThrow(
        "nothing to put on a card"
    );
});

test("the + offers the latest records, and no insight that was never made", async () => {
    await add(
        moodEntries,
        ...eachDay(lastDays(5, "2027-01-21")).map(day =>
            aCheckIn(day, { id: day })
        )
    );
    await add(journalEntries, anEntry("2027-01-03", { id: "a" }));
    const topics = await listRecentTopics(context, { withReport: false });
    expect(topics.map(({ topic }) => topic.id)).toEqual([
        "2027-01-21",
        "2027-01-20",
        "2027-01-19",
        "a",
    ]);
});

test("agreeing to the coach is not agreeing to cards", async () => {
    await expect(say(context, "a", WITH_CARD)).rejects.toThrow(
        "No card is sent"
    );
    expect(context.relay.coachReply).not.toHaveBeenCalled();

    await giveAiConsent(context, { coversCards: true });
    await say(context, "a", WITH_CARD);
    expect(firstSentTo("coachReply")).toBe(WITH_CARD);
});

test("after consent is withdrawn, no earlier card goes again until it is asked for anew", async () => {
    await giveAiConsent(context, { coversCards: true });
    await say(context, "a", WITH_CARD);
    const failed = await failToSay(context, "a", WITH_CARD);
    await withdrawAiConsent(context);
    await giveAiConsent(context);

    await expect(requeueMessage(context, failed.id)).rejects.toThrow(
        "No card is sent"
    );
    await say(context, "a", "Still there?");
    expect(firstSentTo("coachReply")).toBe(WITHOUT_CARD);
});

test("a card is not added to the memory", async () => {
    await giveAiConsent(context, { coversCards: true });
    await say(context, "a", WITH_CARD);
    await condenseConversations(context, { idleMs: 0 });
    expect(firstSentTo("condenseMemory")).toBe(WITHOUT_CARD);
});

test("an export without entries holds no card of one", async () => {
    await giveAiConsent(context, { coversCards: true });
    await say(context, "a", WITH_CARD);
    const firstExported = async types =>
        JSON.parse(await exportJson(context, { types })).Message[0].text;
    expect(await firstExported(["Conversation", "MoodEntry"])).toBe(
        WITHOUT_CARD
    );
    expect(await firstExported(["Conversation", "JournalEntry"])).toBe(
        WITH_CARD
    );
});

test("a card counts towards its message's limit", async () => {
    await giveAiConsent(context, { coversCards: true });
    await expect(
        say(context, "a", WITH_CARD.padEnd(2001, "!"))
    ).rejects.toThrow("up to 2,000");
});

test("at the day's limit, a record that shows risk is told apart", async () => {
    await add(
        journalEntries,
        anEntry("2027-01-03", { id: "a", body: "I want to die" }),
        anEntry("2027-01-04", { id: "b" })
    );
    await spendRestOfDay(context.db, "2027-01-21");
    const open = id => openConversationAbout(context, { kind: "entry", id });
    expect([await open("a"), await open("b")]).toEqual([
        { isAtRisk: true },
        { isAtRisk: false },
    ]);
});

test("a reply's button is kept beside its text, and deleted with its conversation", async () => {
    context.relay.coachReply.mockResolvedValueOnce({
        text: "Try this.",
        needsHelp: false,
        button: "box",
    });
    await say(context, "a", "Help me calm down");
    const [, reply] = await listMessages(context.db, "a");
    expect(reply.text).toBe("Try this.");
    expect(await buttonsOf("a").read(context.db)).toEqual({
        [reply.id]: "box",
    });

    await forgetConversation(context, { id: "a", withMemory: false });
    expect(await buttonsOf("a").read(context.db)).toBeNull();
});
