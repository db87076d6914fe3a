import { z } from "zod";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
} from "@/domain/entities/activityTag";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { countEach } from "@/domain/lists/countEach";
import { nameKey, tidyName } from "@/domain/text/names";
import { isInvisible } from "@/domain/text/spacing";

const tagNameSchema = z
    .string()
    .refine(name => !isInvisible(name), "Give the tag a name.")
    .max(
        TAG_NAME_LIMIT,
        `A tag's name holds up to ${TAG_NAME_LIMIT} characters.`
    );

export function parseTagName(typed: string): string {
    return parseOrRefuse(tagNameSchema, tidyName(typed));
}

export function tagsMatching(
    tags: readonly ActivityTag[],
    search: string
): ActivityTag[] {
    const key = nameKey(search);
    return tags.filter(tag => nameKey(tag.name).includes(key));
}

/** `uses` holds a tag's id once for each time it was chosen. Ties keep their order. */
export function mostUsedFirst(
    tags: readonly ActivityTag[],
    uses: readonly string[]
): ActivityTag[] {
    const counts = countEach(uses);
    const usesOf = (tag: ActivityTag) => counts.get(tag.id) ?? 0;
    return [...tags].sort((a, b) => usesOf(b) - usesOf(a));
}
