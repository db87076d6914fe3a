import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { deleteMemory } from "@/database/repositories/coachMemory";
import {
    deleteConversation,
    findConversation,
    updateConversation,
} from "@/database/repositories/conversations";
import {
    clearBacklog,
    deleteBacklogItem,
} from "@/database/repositories/memoryBacklog";
import { deleteMessage, listMessages } from "@/database/repositories/messages";
import { titleFrom } from "@/domain/coach/conversationRules";
import type { Message } from "@/domain/entities/message";

/**
 * Also forgets the messages that were waiting to be condensed, or they would refill
 * the memory.
 */
async function forgetEverything(tx: Queries) {
    await deleteMemory(tx);
    await clearBacklog(tx);
}

async function dropConversation(tx: Queries, id: string) {
    await deleteConversation(tx, id);
    await deleteBacklogItem(tx, id);
}

export function clearMemory({ db }: Context): Promise<void> {
    return db.transaction(forgetEverything);
}

export function forgetConversation(
    { db }: Context,
    { id, withMemory }: { id: string; withMemory: boolean }
): Promise<void> {
    return db.transaction(async tx => {
        await dropConversation(tx, id);
        if (withMemory) await forgetEverything(tx);
    });
}

/**
 * Also removes a title that was made from the message, and the conversation if it
 * is left empty.
 */
export function deleteUnsentMessage(
    { db, clock }: Context<"clock">,
    message: Message
): Promise<void> {
    const { conversationId: id, text } = message;
    const updatedAt = clock.now().toISOString();
    return db.transaction(async tx => {
        await deleteMessage(tx, message, updatedAt);
        const [first] = await listMessages(tx, id);
        if (!first) return dropConversation(tx, id);
        if ((await findConversation(tx, id))?.title === titleFrom(text))
            await updateConversation(tx, id, {
                title: titleFrom(first.text),
                updatedAt,
            });
    });
}
