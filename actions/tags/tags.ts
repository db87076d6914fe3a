import type { Context } from "@/actions/context";
import {
    insertTag,
    listTags,
    updateTag,
} from "@/database/repositories/activityTags";
import { toLocalDate } from "@/domain/dates/localDate";
import { UNARRANGED } from "@/domain/entities/activityTag";
import { Refusal } from "@/domain/errors/Refusal";
import { parseTagName } from "@/domain/tags/tagChoice";
import { findNamed } from "@/domain/text/names";

/** Gives the id of the tag with this name, which is made or restored if need be. */
export function addTag(
    { db, clock, ids }: Context<"clock" | "ids">,
    typed: string
): Promise<string> {
    const now = clock.now();
    const inUse = { archived: false, updatedAt: now.toISOString() };
    return db.transaction(async tx => {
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
            ...UNARRANGED,
            ...inUse,
        });
        return id;
    });
}

export function renameTag(
    { db, clock }: Context<"clock">,
    { id, typed }: { id: string; typed: string }
): Promise<void> {
    return db.transaction(async tx => {
        const name = parseTagName(typed);
        const namesake = findNamed(await listTags(tx), name);
        if (namesake && namesake.id !== id)
            throw new Refusal("You already have a tag with that name.");
        await updateTag(tx, id, { name, updatedAt: clock.now().toISOString() });
    });
}

/** An archived tag leaves the form, and stays on the check-ins that have it. */
export function setTagArchived(
    { db, clock }: Context<"clock">,
    { id, archived }: { id: string; archived: boolean }
): Promise<void> {
    return updateTag(db, id, {
        archived,
        updatedAt: clock.now().toISOString(),
    });
}
