import { z } from "zod";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
} from "@/domain/entities/activityTag";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { tidyName } from "@/domain/text/names";
import { matchesSearch } from "@/domain/text/search";
import { isInvisible } from "@/domain/text/spacing";

export function parseTagName(
    typed: string,
    noun: "tag" | "group" = "tag"
): string {
    const schema = z
        .string()
        .refine(name => !isInvisible(name), `Give the ${noun} a name.`)
        .max(
            TAG_NAME_LIMIT,
            `A ${noun}'s name holds up to ${TAG_NAME_LIMIT} characters.`
        );
    return parseOrRefuse(schema, tidyName(typed));
}

/** The ids, with that of a merged tag replaced by the tag that it was merged into. */
export function withCurrentIds(
    ids: readonly string[],
    tags: readonly ActivityTag[]
): string[] {
    const currentOf = (id: string) =>
        tags.find(tag => tag.id === id) ??
        tags.find(tag => Object.hasOwn(tag.mergedTags, id));
    return [...new Set(ids.map(id => currentOf(id)?.id ?? id))];
}

export function tagsMatching(
    tags: readonly ActivityTag[],
    search: string
): ActivityTag[] {
    return tags.filter(tag => matchesSearch(tag.name, search));
}
