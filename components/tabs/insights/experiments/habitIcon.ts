import { tagIcon } from "@/components/common/icon/tagIcon";
import type { Glyph } from "@/constants/icons";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { ideaFor } from "@/domain/experiments/wording";

export function habitIcon(tag: ActivityTag): Glyph {
    return tagIcon(tag) ?? ideaFor(tag)?.icon ?? "flask";
}
