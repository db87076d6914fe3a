import { insertMany } from "@/database/insertMany";
import { listTags, updateTag } from "@/database/repositories/activityTags";
import { tagGroups } from "@/database/schema/records";
import { addDays, toInstant } from "@/domain/dates/localDate";
import type { Seeder } from "./sample";

/** A tag joins the group that lists the end of its name, so "long walk" goes with "walk". */
const GROUPS = {
    People: ["social", "family", "phone call"],
    Unwinding: ["screen time", "reading", "cooking", "music", "film", "bath"],
    Moving: ["walk", "yoga", "swim", "cycling"],
    Making: ["baking", "drawing", "piano", "knitting"],
    "Must do": ["chores", "meeting", "commute", "shopping"],
};
const PINNED = ["exercise", "sleep", "work", "outdoors"];
const ICONS = {
    reading: "book-open-variant",
    cooking: "🍲",
    music: "music",
    walk: "walk",
    yoga: "yoga",
    swim: "swim",
    cycling: "bike",
    coffee: "☕",
    knitting: "🧶",
};

/** Arranges the tags that the check-ins' seeder has made. */
export const seedTagGroups: Seeder = async (tx, { size, today, random }) => {
    const updatedAt = toInstant(addDays(today, -size.days)).toISOString();
    const tags = await listTags(tx);
    const idsOf = (endings: string[]) =>
        tags
            .filter(({ name }) => endings.some(end => name.endsWith(end)))
            .map(tag => tag.id);

    const groups = Object.entries(GROUPS)
        .map(([name, endings], position) => ({
            id: random.id(),
            name,
            position,
            updatedAt,
            tagIds: idsOf(endings),
        }))
        .filter(({ tagIds }) => tagIds.length > 0);
    await insertMany(tx, tagGroups, groups);
    for (const { id, tagIds } of groups)
        await updateTag(tx, tagIds, { groupId: id, updatedAt });
    await updateTag(tx, idsOf(PINNED), { pinned: true, updatedAt });
    for (const [ending, icon] of Object.entries(ICONS))
        await updateTag(tx, idsOf([ending]), { icon, updatedAt });
};
