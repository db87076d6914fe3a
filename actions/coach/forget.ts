import type { Queries } from "../../database/database";
import { removeMemory } from "../../database/repositories/coachMemory";
import { removeConversation } from "../../database/repositories/conversations";
import {
    clearBacklog,
    removeBacklogItem,
} from "../../database/repositories/memoryBacklog";
import {
    listMessages,
    removeMessage,
} from "../../database/repositories/messages";
import type { Message } from "../../domain/entities/message";
import type { Context } from "../context";

/** Talk that was still waiting to be condensed goes too, or it would refill the memory. */
async function forgetEverything(tx: Queries) {
    await removeMemory(tx);
    await clearBacklog(tx);
}

async function forgetConversation(tx: Queries, id: string) {
    await removeConversation(tx, id);
    await removeBacklogItem(tx, id);
}

export function clearMemory({ db }: Context): Promise<void> {
    return db.transaction(forgetEverything);
}

export function deleteConversation(
    { db }: Context,
    { id, withMemory }: { id: string; withMemory: boolean }
): Promise<void> {
    return db.transaction(async tx => {
        await forgetConversation(tx, id);
        if (withMemory) await forgetEverything(tx);
    });
}

/** A conversation with nothing else in it goes too, since its title is that message. */
export function deleteUnsentMessage(
    { db, clock }: Context<"clock">,
    message: Message
): Promise<void> {
    return db.transaction(async tx => {
        await removeMessage(tx, message, clock.now().toISOString());
        const left = await listMessages(tx, message.conversationId);
        if (left.length === 0)
            await forgetConversation(tx, message.conversationId);
    });
}
