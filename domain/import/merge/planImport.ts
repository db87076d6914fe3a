import type { Entities } from "@/domain/archive/entities";
import type { Conversation } from "@/domain/entities/conversation";
import type { Message } from "@/domain/entities/message";
import type {
    ImportedName,
    ImportedRecords,
} from "@/domain/import/importedEntities";
import type { Incoming } from "@/domain/import/incoming";
import { countEach } from "@/domain/lists/countEach";
import {
    type ImportPlan,
    mapWritten,
    mergeByKey,
    type Resolve,
    writtenBy,
} from "./changes";
import { mergeCheckIns } from "./mergeCheckIns";
import { mergeTags } from "./mergeTags";
import {
    deliveredMessage,
    newerEdit,
    withMissingHealth,
    withMissingNote,
    withValues,
} from "./resolvers";

/** An export of some dates can hold only part of a conversation. */
function recounter(messages: readonly Message[]) {
    const counts = countEach(messages.map(each => each.conversationId));
    return (conversation: Conversation) =>
        withValues(conversation, {
            messageCount: counts.get(conversation.id) ?? 0,
        });
}

/** What to add and replace. Nothing is ever removed. */
export function planImport(
    stored: ImportedRecords,
    incoming: Incoming
): ImportPlan {
    const { records, madeIds } = incoming;
    const merge = <Name extends ImportedName>(
        name: Name,
        resolve: Resolve<Entities[Name]>
    ) => mergeByKey(name, stored[name], records[name], resolve);

    const checkIns = mergeCheckIns(stored, incoming);
    const inUse = new Set(writtenBy(checkIns).flatMap(({ tagIds }) => tagIds));
    const tags = mergeTags(
        stored.ActivityTag,
        records.ActivityTag.filter(
            ({ id }) => inUse.has(id) || !madeIds.has(id)
        )
    );
    const messages = merge("Message", deliveredMessage);
    const recount = recounter([...stored.Message, ...messages.added]);

    return {
        ActivityTag: tags.changes,
        MoodEntry: mapWritten(checkIns, checkIn => ({
            ...checkIn,
            tagIds: tags.ourIds(checkIn.tagIds),
        })),
        JournalEntry: merge("JournalEntry", newerEdit),
        Conversation: mapWritten(
            merge("Conversation", (ours, theirs) =>
                recount(newerEdit(ours, theirs))
            ),
            recount
        ),
        Message: messages,
        CoachMemory: merge("CoachMemory", newerEdit),
        CbtProgress: merge("CbtProgress", newerEdit),
        ToolSession: merge("ToolSession", withMissingNote),
        HealthDaily: merge("HealthDaily", withMissingHealth),
        WeeklyReport: mapWritten(
            merge("WeeklyReport", ours => ours),
            report => ({
                ...report,
                topTags: tags.ourIds(report.topTags),
                lowTags: tags.ourIds(report.lowTags),
            })
        ),
    };
}
