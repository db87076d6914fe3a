import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { storeUsersOrder } from "@/database/inUsersOrder";
import {
    insertTag,
    listTags,
    updateTag,
} from "@/database/repositories/activityTags";
import { mergeTagInto } from "@/database/repositories/mergeTags";
import { activityTags } from "@/database/schema/records";
import { toLocalDate } from "@/domain/dates/localDate";
import {
    type ActivityTag,
    NEW_TAG_DEFAULTS,
} from "@/domain/entities/activityTag";
import { Refusal } from "@/domain/errors/Refusal";
import { parseTagName } from "@/domain/tags/tagChoice";
import { findNamed } from "@/domain/text/names";

/** Gives the id of the tag with this name, which is made or restored if need be. Call it inside a transaction. */
export async function obtainTag(
    tx: Queries,
    { clock, ids }: Omit<Context<"clock" | "ids">, "db">,
    typed: string
): Promise<string> {
    const now = clock.now();
    const inUse = { archived: false, updatedAt: now.toISOString() };
    const name = parseTagName(typed);
    const existing = findNamed(await listTags(tx), name);
    if (existing?.archived) await updateTag(tx, existing.id, inUse);
    if (existing) return existing.id;

    const id = ids.next();
    await insertTag(tx, {
        id,
        name,
        builtIn: false,
        since: toLocalDate(now),
        ...NEW_TAG_DEFAULTS,
        ...inUse,
    });
    return id;
}

export function addTag(
    context: Context<"clock" | "ids">,
    typed: string
): Promise<string> {
    return context.db.transaction(tx => obtainTag(tx, context, typed));
}

export function renameTag(
    { db, clock }: Context<"clock">,
    { id, typed }: { id: string; typed: string }
): Promise<void> {
    return db.transaction(async tx => {
        const name = parseTagName(typed);
        const others = (await listTags(tx)).filter(tag => tag.id !== id);
        if (findNamed(others, name))
            throw new Refusal(
                "You already have a tag with that name. You can merge the two instead."
            );
        await updateTag(tx, id, { name, updatedAt: clock.now().toISOString() });
    });
}

export type TagChange = { ids: string[] } & Partial<
    Pick<ActivityTag, "archived" | "groupId" | "pinned" | "icon">
>;

export function changeTags(
    { db, clock }: Context<"clock">,
    { ids, ...change }: TagChange
): Promise<void> {
    const updatedAt = clock.now().toISOString();
    return updateTag(db, ids, { ...change, updatedAt });
}

export function orderTags(
    { db, clock }: Context<"clock">,
    ids: string[]
): Promise<void> {
    return storeUsersOrder(db, activityTags, ids, clock.now());
}

export function mergeTags(
    { db, clock }: Context<"clock">,
    { mergedId, keptId }: { mergedId: string; keptId: string }
): Promise<void> {
    return db.transaction(async tx => {
        const tags = await listTags(tx);
        const merged = tags.find(tag => tag.id === mergedId);
        const kept = tags.find(tag => tag.id === keptId);
        if (!merged || !kept || merged === kept)
            throw new Refusal("Choose two different tags to merge.");
        await mergeTagInto(tx, { merged, kept }, clock.now());
    });
}
