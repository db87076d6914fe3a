import type { Context } from "@/actions/context";
import { storeUsersOrder } from "@/database/inUsersOrder";
import { listTags, updateTag } from "@/database/repositories/activityTags";
import { listTagGroups, putTagGroup } from "@/database/repositories/tagGroups";
import { tagGroups } from "@/database/schema/records";
import { Refusal } from "@/domain/errors/Refusal";
import { parseTagName } from "@/domain/tags/tagChoice";
import { findNamed } from "@/domain/text/names";

/** Renames the group with this id, or makes a new one. Gives its id. */
export function nameGroup(
    { db, clock, ids }: Context<"clock" | "ids">,
    { id = ids.next(), typed }: { id?: string; typed: string }
): Promise<string> {
    return db.transaction(async tx => {
        const name = parseTagName(typed, "group");
        const namesake = findNamed(await listTagGroups(tx), name);
        if (namesake && namesake.id !== id)
            throw new Refusal("You already have a group with that name.");
        const updatedAt = clock.now().toISOString();
        await putTagGroup(tx, { id, name, updatedAt });
        return id;
    });
}

/** Makes these the group's only tags. One that was in another group leaves it. */
export function setGroupTags(
    { db, clock }: Context<"clock">,
    { groupId, tagIds }: { groupId: string; tagIds: string[] }
): Promise<void> {
    const updatedAt = clock.now().toISOString();
    return db.transaction(async tx => {
        const before = (await listTags(tx))
            .filter(tag => tag.groupId === groupId)
            .map(tag => tag.id);
        const leaving = before.filter(id => !tagIds.includes(id));
        const joining = tagIds.filter(id => !before.includes(id));
        await updateTag(tx, leaving, { groupId: null, updatedAt });
        await updateTag(tx, joining, { groupId, updatedAt });
    });
}

export function orderGroups(
    { db, clock }: Context<"clock">,
    ids: string[]
): Promise<void> {
    return storeUsersOrder(db, tagGroups, ids, clock.now());
}
