import type { Queries } from "@/database/database";
import {
    countMessagesByConversation,
    readByKeys,
} from "@/database/repositories/importedRecords";
import { ENTITIES } from "@/domain/entities/entities";
import type { Incoming } from "@/domain/import/incoming";
import { mergeByKey, type MessagePlan } from "@/domain/import/merge/changes";
import { type MessagePage, toMessagePage } from "@/domain/import/messagePage";
import { stepThrough } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";

/** Compares one page at a time, so that neither the file's messages nor the stored ones are all in memory. */
export async function compareMessages(
    tx: Queries,
    incoming: Incoming,
    progress: Progress
): Promise<MessagePlan> {
    const { records, messagePages } = incoming;
    const plan: MessagePlan = {
        added: [],
        addedPages: [],
        replaced: [],
        present: 0,
        countByConversation:
            records.Conversation.length > 0
                ? await countMessagesByConversation(tx)
                : new Map(),
    };

    async function withoutThoseStored(page: MessagePage) {
        const stored = await readByKeys(tx, "Message", page.ids);
        if (stored.length === 0) return page;
        const { added, replaced, present } = mergeByKey(
            "Message",
            stored,
            await page.read(),
            (ours, theirs) => ENTITIES.Message.merge(ours, theirs, incoming)
        );
        plan.replaced.push(...replaced);
        plan.present += present;
        return toMessagePage(added, page.read);
    }

    const counts = plan.countByConversation;
    await stepThrough(messagePages, progress, async page => {
        const added = await withoutThoseStored(page);
        if (added.ids.length > 0) plan.addedPages.push(added);
        for (const [id, count] of added.countByConversation)
            counts.set(id, (counts.get(id) ?? 0) + count);
    });
    return plan;
}
