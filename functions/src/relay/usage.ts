import {
    AggregateField,
    type DocumentSnapshot,
    FieldValue,
    type Firestore,
    GrpcStatus,
    type WriteBatch,
} from "firebase-admin/firestore";
import { randomInt } from "node:crypto";
import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { FREE_CONVERSATIONS_PER_DAY } from "@/domain/relay/limits";

/** One owner's use on one day. Each method answers false, and counts nothing, at its limit. */
export interface DayCounter {
    /** Counting the same conversation again costs nothing. */
    countConversation(fingerprint: string): Promise<boolean>;
    /** A free call's tokens join the free total in the same write. */
    countModelCall(
        call: { tokens: number; isFree: boolean },
        limits: { calls: number; tokens: number }
    ): Promise<boolean>;
}

/** The daily counters. */
export interface Usage {
    /** Reading is a step of its own, so that it can go side by side with other reads. */
    readCounter(owner: string, date: LocalDate): Promise<DayCounter>;
    /** Corrects the tokens of a call that has been counted. */
    addTokens(owner: string, date: LocalDate, tokens: number): Promise<unknown>;
    /** The tokens of all free accounts together. */
    readFreeTotal(date: LocalDate): Promise<number>;
    addToFreeTotal(date: LocalDate, tokens: number): Promise<unknown>;
}

type Counter = { conversations: string[]; modelCalls: number; tokens: number };

/** The fields to write, or a verdict that needs no write. */
type Decide = (counter: Counter) => Partial<Counter> | boolean;

const DAYS_KEPT = 3;
const expiryOf = (date: LocalDate) => new Date(addDays(date, DAYS_KEPT));

/** One document takes about a write a second, so the free total is spread over this many. */
const SHARDS = 50;

const LOST_RACE: unknown[] = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
];

export function createUsage(firestore: Firestore): Usage {
    const counterOf = (owner: string, date: LocalDate) =>
        firestore.collection("usage").doc(`${owner}_${date}`);
    const shardsOf = (date: LocalDate) =>
        firestore.collection(`freeUsage/${date}/shards`);

    const withFreeTokens = (
        batch: WriteBatch,
        date: LocalDate,
        tokens: number
    ) =>
        batch.set(
            shardsOf(date).doc(String(randomInt(SHARDS))),
            { tokens: FieldValue.increment(tokens), expiresAt: expiryOf(date) },
            { merge: true }
        );

    /**
     * Compare-and-set, because transactions time out on each other's locks
     * under a burst. A lost race means that another call was counted, so the
     * loop ends at the limit at the latest.
     */
    async function count(
        first: DocumentSnapshot,
        date: LocalDate,
        decide: Decide,
        freeTokens = 0
    ) {
        const { ref } = first;
        for (let seen = first; ; seen = await ref.get()) {
            const counter = {
                conversations: [],
                modelCalls: 0,
                tokens: 0,
                ...seen.data(),
            };
            const change = decide(counter);
            if (typeof change === "boolean") return change;

            const batch = firestore.batch();
            if (seen.updateTime)
                batch.update(ref, change, { lastUpdateTime: seen.updateTime });
            else
                batch.create(ref, {
                    ...counter,
                    ...change,
                    expiresAt: expiryOf(date),
                });
            if (freeTokens > 0) withFreeTokens(batch, date, freeTokens);
            try {
                await batch.commit();
                return true;
            } catch (error) {
                if (!LOST_RACE.includes((error as { code?: unknown }).code))
                    throw error;
            }
        }
    }

    const dayCounter = (
        seen: DocumentSnapshot,
        date: LocalDate
    ): DayCounter => ({
        countConversation: fingerprint =>
            count(seen, date, ({ conversations }) => {
                if (conversations.includes(fingerprint)) return true;
                if (conversations.length >= FREE_CONVERSATIONS_PER_DAY)
                    return false;
                return { conversations: [...conversations, fingerprint] };
            }),
        countModelCall: (call, limits) =>
            count(
                seen,
                date,
                counter => {
                    const modelCalls = counter.modelCalls + 1;
                    const tokens = counter.tokens + call.tokens;
                    const fits =
                        modelCalls <= limits.calls && tokens <= limits.tokens;
                    return fits && { modelCalls, tokens };
                },
                call.isFree ? call.tokens : 0
            ),
    });

    return {
        readCounter: async (owner, date) =>
            dayCounter(await counterOf(owner, date).get(), date),
        addTokens: (owner, date, tokens) =>
            counterOf(owner, date).update({
                tokens: FieldValue.increment(tokens),
            }),
        async readFreeTotal(date) {
            const total = await shardsOf(date)
                .aggregate({ tokens: AggregateField.sum("tokens") })
                .get();
            return total.data().tokens;
        },
        addToFreeTotal: (date, tokens) =>
            withFreeTokens(firestore.batch(), date, tokens).commit(),
    };
}
