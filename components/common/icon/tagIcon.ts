import type { IconName } from "@/constants/icons";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";

const ICONS = new Map<string, IconName>([
    [BUILT_IN_TAGS.exercise.id, "run"],
    [BUILT_IN_TAGS.sleep.id, "sleep"],
    [BUILT_IN_TAGS.work.id, "briefcase"],
    [BUILT_IN_TAGS.social.id, "account-group"],
    [BUILT_IN_TAGS.family.id, "home-heart"],
    [BUILT_IN_TAGS.outdoors.id, "pine-tree"],
    [BUILT_IN_TAGS.screenTime.id, "cellphone"],
]);

export const tagIcon = (tagId: string): IconName =>
    ICONS.get(tagId) ?? "tag-outline";
