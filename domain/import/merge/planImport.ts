import type { Conversation } from "@/domain/entities/conversation";
import {
    ENTITIES,
    type Entities,
    keyOf,
    type Records,
} from "@/domain/entities/entities";
import { withValues } from "@/domain/entities/mergeRules";
import {
    IMPORTED_NAMES,
    type ImportedName,
} from "@/domain/import/importedEntities";
import type { Incoming } from "@/domain/import/incoming";
import {
    type Changes,
    type ImportPlan,
    mapWritten,
    mergeByKey,
    type MessagePlan,
    type Resolve,
    writtenBy,
} from "./changes";
import { fitDrafts } from "./fitDrafts";
import { mergeByName } from "./mergeByName";
import { oneGoalPerTag } from "./oneGoalPerTag";
import { type StoredIds, withStoredIds } from "./storedIds";

/** An export of some dates can hold only part of a conversation, so its messages are counted again. */
function mergeConversations(
    stored: Records,
    incoming: Incoming,
    counts: ReadonlyMap<string, number>
): Changes<Conversation> {
    const recount = (each: Conversation) =>
        withValues(each, { messageCount: counts.get(each.id) ?? 0 });
    return mapWritten(
        mergeByKey(
            "Conversation",
            stored.Conversation,
            incoming.records.Conversation,
            (ours, theirs) =>
                recount(ENTITIES.Conversation.merge(ours, theirs, incoming))
        ),
        recount
    );
}

/** What to add and replace. Nothing is ever removed. */
export function planImport(
    stored: Records,
    incoming: Incoming,
    checkIns: ImportPlan["MoodEntry"],
    messages: MessagePlan
): ImportPlan {
    const { records, madeIds } = incoming;
    const mergedAlready: Partial<ImportPlan> = {
        MoodEntry: checkIns,
        Conversation: mergeConversations(
            stored,
            incoming,
            messages.countByConversation
        ),
        Message: messages,
    };

    // A tag or amount that was made for a table's rows comes only if one of those rows does.
    const inUse = new Set(
        writtenBy(checkIns).flatMap(({ tagIds, amounts }) => [
            ...tagIds,
            ...Object.keys(amounts),
        ])
    );
    for (const { id, groupId } of records.ActivityTag)
        if (groupId && inUse.has(id)) inUse.add(groupId);
    const isWanted = (id: string) => inUse.has(id) || !madeIds.has(id);
    const storedIds: StoredIds = new Map();

    function merge<Name extends ImportedName>(
        name: Name
    ): Changes<Entities[Name]> {
        const { merge, sameWhen } = ENTITIES[name];
        const resolve: Resolve<Entities[Name]> = (ours, theirs) =>
            merge(ours, theirs, incoming);
        if (!sameWhen)
            return mergeByKey(name, stored[name], records[name], resolve);
        const wanted = records[name].filter(each =>
            isWanted(keyOf(name, each))
        );
        const merged = mergeByName(
            name,
            stored[name],
            wanted,
            resolve,
            sameWhen
        );
        storedIds.set(name, merged.storedIds);
        return merged.changes;
    }

    const changesTo = <Name extends ImportedName>(name: Name) =>
        mapWritten<Entities[Name]>(mergedAlready[name] ?? merge(name), record =>
            withStoredIds(name, record, storedIds)
        );
    const plan = Object.fromEntries(
        IMPORTED_NAMES.map(name => [name, changesTo(name)])
    ) as ImportPlan;
    const both = { ours: stored, theirs: records };
    return {
        ...plan,
        Goal: oneGoalPerTag(plan.Goal, stored.Goal),
        Draft: fitDrafts(plan.Draft, both, storedIds),
    };
}
