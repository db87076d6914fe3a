import type { Glyph, IconName } from "@/constants/icons";
import { type ActivityTag, BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { toGlyph } from "./glyphs";

const BUILT_IN_ICONS = new Map<string, IconName>([
    [BUILT_IN_TAGS.exercise.id, "run"],
    [BUILT_IN_TAGS.sleep.id, "sleep"],
    [BUILT_IN_TAGS.work.id, "briefcase"],
    [BUILT_IN_TAGS.social.id, "account-group"],
    [BUILT_IN_TAGS.family.id, "home-heart"],
    [BUILT_IN_TAGS.outdoors.id, "pine-tree"],
    [BUILT_IN_TAGS.screenTime.id, "cellphone"],
]);

/** Stands in where a layout needs an icon and the tag has none. */
export const PLAIN_TAG_ICON: IconName = "tag-outline";

/** The icon or emoji that the user chose, or else a built-in tag's first icon. */
export function tagIcon({
    id,
    icon,
}: Pick<ActivityTag, "id" | "icon">): Glyph | undefined {
    return toGlyph(icon) ?? BUILT_IN_ICONS.get(id);
}
