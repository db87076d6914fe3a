import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { hasAiConsent } from "@/database/repositories/aiConsent";
import {
    deleteMemory,
    putMemory,
    readMemorySummary,
} from "@/database/repositories/coachMemory";
import {
    type BacklogItem,
    deleteBacklogItem,
    findBacklogItem,
    listBacklog,
    putBacklogItem,
} from "@/database/repositories/memoryBacklog";
import { listMessages } from "@/database/repositories/messages";
import { toTurns } from "@/domain/coach/modelContext";
import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import type { Message } from "@/domain/entities/message";
import { failedWith } from "@/domain/relay/RelayError";
import { withinTime } from "@/domain/relay/timeLimits";
import { createQueue } from "@/domain/work/queue";
import type { Relay } from "@/services/relay/relay";
import { condenseOverflow } from "./condenseOverflow";

type MemoryContext = Context<"clock" | "relay">;
type Job = { item: BacklogItem; memory: string; messages: Message[] };

const IDLE_MS = 5 * MS_PER_MINUTE;
/** A reply is held back for the memory no longer than this. */
const MEMORY_WAIT_MS = 10_000;

/** Each summary builds on the one before, so runs must not overlap. */
const inTurn = createQueue();

async function readJob(
    tx: Queries,
    conversationId: string
): Promise<Job | null> {
    const item = await findBacklogItem(tx, conversationId);
    if (!item || !(await hasAiConsent(tx))) return null;
    const messages = (await listMessages(tx, conversationId)).filter(
        ({ position, status }) =>
            position >= item.fromPosition && status !== "failed"
    );
    return { item, memory: await readMemorySummary(tx), messages };
}

/** The new memory, or null after a failure that is worth trying again later. */
async function summarise(relay: Relay, { memory, messages }: Job) {
    if (messages.length === 0) return memory;
    try {
        // A card is shared with one conversation, and the memory goes to them all.
        const turns = toTurns(messages, { withCards: false });
        return (await relay.condenseMemory({ memory, messages: turns }))
            .summary;
    } catch (error) {
        return failedWith(error, "refused") ? memory : null;
    }
}

async function condense(
    { db, clock, relay }: MemoryContext,
    conversationId: string
) {
    const job = await db.transaction(tx => readJob(tx, conversationId));
    if (!job || job.messages.some(({ status }) => status === "sending")) return;
    const summary = await summarise(relay, job);

    await db.transaction(async tx => {
        const now = clock.now().toISOString();
        const current = await readJob(tx, conversationId);
        // During the call the memory may have been cleared, the conversation
        // deleted or consent withdrawn. The summary must not undo that.
        if (
            current?.item.fromPosition !== job.item.fromPosition ||
            current.memory !== job.memory
        )
            return;
        if (summary === null)
            return putBacklogItem(tx, { ...current.item, waitingSince: now });

        if (summary === "") await deleteMemory(tx);
        else if (summary !== job.memory)
            await putMemory(tx, { summary, updatedAt: now });
        const saidSince = current.messages[job.messages.length];
        await (saidSince
            ? putBacklogItem(tx, {
                  ...current.item,
                  fromPosition: saidSince.position,
              })
            : deleteBacklogItem(tx, conversationId));
    });
}

/** Adds each conversation that has had no message for `idleMs` to the coach's memory. */
export async function condenseConversations(
    context: MemoryContext,
    { idleMs = IDLE_MS, except }: { idleMs?: number; except?: string } = {}
): Promise<void> {
    const now = context.clock.now().getTime();
    for (const item of await listBacklog(context.db)) {
        if (item.conversationId === except) continue;
        // A clock that was set back must not make a conversation wait for it.
        if (Math.abs(now - Date.parse(item.waitingSince)) >= idleMs)
            await inTurn(() => condense(context, item.conversationId));
    }
}

/** Whether any messages are waiting to be added to the memory. */
export async function hasMessagesToCondense(db: Queries): Promise<boolean> {
    for (const { conversationId } of await listBacklog(db))
        if ((await readJob(db, conversationId))?.messages.length) return true;
    return false;
}

/**
 * When the user starts a conversation or comes back to one, brings the memory
 * up to date with the others and with any restored notes. It never rejects,
 * since the reply matters more.
 */
export async function catchUpMemory(
    context: MemoryContext,
    conversationId: string
): Promise<void> {
    async function catchUp() {
        const job = await readJob(context.db, conversationId);
        const isMidTalk = job?.messages.some(({ status }) => status === "sent");
        if (isMidTalk) return;
        await inTurn(() => condenseOverflow(context));
        await condenseConversations(context, {
            idleMs: 0,
            except: conversationId,
        });
    }
    await withinTime(MEMORY_WAIT_MS, catchUp()).catch(() => {});
}
