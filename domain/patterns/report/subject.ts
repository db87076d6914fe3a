import {
    type ActivityTag,
    BUILT_IN_TAGS,
    tagLabel,
} from "@/domain/entities/activityTag";
import { HEALTH_VALUES, type HealthValue } from "@/domain/entities/healthDaily";
import { HEALTH_WORDING } from "@/domain/health/healthWording";

/** A tag or a health value. `phrase` is its name inside a sentence. */
export type Subject = { name: string; phrase: string } & (
    | { kind: "tag"; id: string; icon: string | null }
    | { kind: "health"; id: HealthValue }
);

/** Names that do not read well after "with". Any other stays as it was typed. */
const PHRASES = new Map<string, string>([
    [BUILT_IN_TAGS.social.name, "social time"],
    [BUILT_IN_TAGS.outdoors.name, "time outdoors"],
]);

export function phraseOf({ name }: ActivityTag): string {
    return PHRASES.get(name) ?? name;
}

export function subjectsOf(tags: readonly ActivityTag[]): Subject[] {
    return [
        ...tags.map((tag): Subject => ({
            kind: "tag",
            id: tag.id,
            icon: tag.icon,
            name: tagLabel(tag),
            phrase: phraseOf(tag),
        })),
        ...HEALTH_VALUES.map((id): Subject => {
            const { name, phrase } = HEALTH_WORDING[id];
            return { kind: "health", id, name, phrase };
        }),
    ];
}
