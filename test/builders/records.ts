import fc from "fast-check";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import { addDays, momentOf, weekOf } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { COACH_MEMORY_ID } from "@/domain/entities/coachMemory";
import { ENTITY_NAMES, type Records } from "@/domain/entities/entities";
import { JOURNAL_TYPES } from "@/domain/entities/journalEntry";
import { MOODS, scoreOf } from "@/domain/entities/moodEntry";
import { PLAN_PARTS } from "@/domain/entities/safetyPlanLine";
import { FELT_AFTER, TOOL_KINDS } from "@/domain/entities/toolSession";
import { VISITOR_IDS } from "@/domain/entities/visitor";
import { nameKey, tidyName } from "@/domain/text/names";
import { anAmount } from "./amount";
import { aNight, aWindow } from "./cbt";
import { anExperiment } from "./experiment";
import { aGoal } from "./goal";
import { aVisitor } from "./visitor";

export function storeRecords(db: Queries, records: Partial<Records>) {
    return db.transaction(async tx => {
        for (const name of ENTITY_NAMES)
            await insertMany(tx, ENTITY_TABLES[name], records[name] ?? []);
    });
}

// prettier-ignore
const AWKWARD = [
    "=", "+", "-", "@", "'", '"', ",", ";", "|", " | ", "\\", " ", "\t", "\n", "\r\n", "\r",
    "\u2028", "\uFEFF", "<b>", "SUM(A1)", "1", "null", "żółć", "静かな夜", "هادئ", "🐸", "👩‍👩‍👧",
];

/** Text made of what trips up CSV, JSON and spreadsheets. Never empty. */
export const anyText = fc.string({
    unit: fc.oneof(
        fc.constantFrom(...AWKWARD),
        fc.string({ unit: "grapheme", minLength: 1, maxLength: 2 })
    ),
    minLength: 1,
    maxLength: 6,
});

const id = fc.noBias(fc.noShrink(fc.uuid({ version: 4 })));
const count = fc.nat(500);
const date = fc.nat(50).map(days => addDays("2026-12-01", days));
const clockTime = fc.constantFrom("00:00", "08:12", "23:59");
const someDays = fc.uniqueArray(date, { maxLength: 3 });
const instant = fc
    .integer({ min: Date.UTC(2026, 11, 1), max: Date.UTC(2027, 0, 20) })
    .map(time => new Date(time).toISOString());
const some = <Shape>(fields: {
    [Key in keyof Shape]: fc.Arbitrary<Shape[Key]>;
}) => fc.array(fc.record(fields, { noNullPrototype: true }), { maxLength: 5 });

const tags = fc.uniqueArray(
    fc.record(
        {
            id,
            name: anyText.map(tidyName).filter(Boolean),
            builtIn: fc.constant(false),
            archived: fc.boolean(),
            since: date,
            updatedAt: instant,
            groupId: fc.constant(null),
            pinned: fc.boolean(),
            icon: fc.constantFrom(null, "run", "🐸"),
            position: fc.option(count),
            mergedTags: fc.constantFrom<Record<string, string>>(
                {},
                { gone: "=Jog" }
            ),
        },
        { noNullPrototype: true }
    ),
    { maxLength: 4, selector: tag => nameKey(tag.name) }
);

const AMOUNTS = [
    anAmount("+tea | coffee: 2", { id: "drinks" }),
    anAmount("体重", { id: "weight", kind: "number", unit: "kg" }),
];

const checkIns = (tagIds: string[]) =>
    some({
        id,
        createdAt: instant,
        localDate: date,
        localTime: fc.option(instant.map(time => time.slice(11, 16))),
        mood: fc.constantFrom(...MOODS),
        intensity: fc.option(fc.integer({ min: 1, max: 5 })),
        tagIds: fc.shuffledSubarray(tagIds),
        note: fc.option(anyText),
        updatedAt: instant,
        feelings: fc.shuffledSubarray(["Calm", "=sad", "up | down"]),
        amounts: fc.dictionary(
            fc.constantFrom(...AMOUNTS.map(each => each.id)),
            fc.integer({ min: -80, max: 80 }).map(eighths => eighths / 8),
            { maxKeys: 2, noNullPrototype: true }
        ),
    }).map(rows => rows.map(row => ({ ...row, moodScore: scoreOf(row.mood) })));

const entries = some({
    id,
    type: fc.constantFrom(...JOURNAL_TYPES),
    title: fc.option(anyText),
    body: anyText,
    createdAt: instant,
    localDate: date,
    insight: fc.option(anyText),
    insightOutdated: fc.boolean(),
    writtenOn: fc.option(date),
    localTime: fc.option(clockTime),
    updatedAt: instant,
}).map(rows =>
    rows.map(row => ({
        ...row,
        weekStart: weekOf(row.localDate).from,
        insightAt: row.insight === null ? null : row.updatedAt,
    }))
);

const conversations = some({
    id,
    title: anyText,
    createdAt: instant,
    localDate: date,
    updatedAt: instant,
    messages: some({
        id,
        role: fc.constantFrom("user", "assistant"),
        text: anyText,
        status: fc.constantFrom("sent", "failed"),
    }),
}).map(rows => ({
    Conversation: rows.map(({ messages, ...row }) => ({
        ...row,
        lastMessageAt: row.createdAt,
        messageCount: messages.length,
    })),
    Message: rows.flatMap(({ id: conversationId, createdAt, messages }) =>
        messages.map((message, position) => ({
            ...message,
            conversationId,
            position,
            createdAt,
            ...momentOf(new Date(createdAt)),
        }))
    ),
}));

const others = fc.record({
    JournalEntry: entries,
    Goal: someDays.map(days =>
        days.map((since, at) =>
            // A tag has one goal at a time.
            aGoal(BUILT_IN_TAGS.outdoors.id, since, {
                endedOn: at > 0 ? since : null,
            })
        )
    ),
    Experiment: someDays.map(days => days.map(since => anExperiment(since))),
    CoachMemory: some({
        id: fc.constant(COACH_MEMORY_ID),
        summary: anyText,
        overflow: anyText,
        updatedAt: instant,
    }).map(rows => rows.slice(0, 1)),
    CbtProgress: some({
        id,
        programId: fc.constant("stress"),
        sessionId: id,
        attempt: fc.constant(1),
        stepIndex: fc.nat(5),
        answers: fc.dictionary(
            id,
            fc.oneof(anyText, count, fc.array(anyText)),
            {
                maxKeys: 3,
                noNullPrototype: true,
            }
        ),
        status: fc.constantFrom("in_progress", "completed"),
        localDate: date,
        localTime: fc.option(clockTime),
        completedAt: fc.option(instant),
        updatedAt: instant,
        snapshot: fc.constantFrom(null, { sleepChangesSafe: true }),
    }),
    SleepNight: someDays.map(days =>
        days.map(localDate => aNight({ localDate }))
    ),
    SleepWindow: someDays.map(days => days.map(since => aWindow(since))),
    SafetyPlanLine: some({
        id,
        part: fc.constantFrom(...PLAN_PARTS),
        text: anyText,
        phone: fc.constantFrom(null, "+1 202 555 0143", "07700 900123"),
        position: count,
        localDate: date,
        localTime: clockTime,
        createdAt: instant,
    }),
    ToolSession: some({
        id,
        kind: fc.constantFrom(...TOOL_KINDS),
        durationSec: count,
        completedAt: instant,
        localDate: date,
        note: fc.option(anyText),
        localTime: fc.option(clockTime),
        feltAfter: fc.option(fc.constantFrom(...FELT_AFTER)),
    }),
    Visitor: fc
        .tuple(fc.subarray([...VISITOR_IDS], { maxLength: 3 }), date)
        .map(([ids, day]) => ids.map(each => aVisitor(each, day))),
    Frog: fc.array(
        fc.record(
            {
                id: fc.constant("frog" as const),
                name: fc.constantFrom("=Pickle", "🐸"),
                updatedAt: instant,
            },
            { noNullPrototype: true }
        ),
        { maxLength: 1 }
    ),
    HealthDaily: some({
        localDate: date,
        steps: fc.option(count),
        sleepMinutes: fc.option(count),
        restingHr: fc.option(count),
    }).map(rows => [
        ...new Map(rows.map(row => [row.localDate, row])).values(),
    ]),
});

/** A few records from December 2026 and January 2027, to add to a fresh install. */
export const anyRecords: fc.Arbitrary<
    Omit<Records, "WeeklyReport" | "Draft" | "Settings">
> = tags.chain(ActivityTag => {
    const allTags = [...Object.values(BUILT_IN_TAGS), ...ActivityTag];
    return fc
        .tuple(checkIns(allTags.map(tag => tag.id)), conversations, others)
        .map(([MoodEntry, coach, rest]) => ({
            TagGroup: [],
            ActivityTag,
            Amount: AMOUNTS,
            MoodEntry,
            ...coach,
            ...rest,
        }));
});
