import { type ActivityTag, BUILT_IN_TAGS } from "../entities/activityTag";
import { HEALTH_VALUES, type HealthValue } from "../patterns/journal";
import { HEALTH_WORDING } from "./healthWording";

/** A tag or a health value. `phrase` is its name inside a sentence. */
export type Subject = { name: string; phrase: string } & (
    | { kind: "tag"; id: string; tag: ActivityTag }
    | { kind: "health"; id: HealthValue }
);

const { exercise, sleep, work, social, family, outdoors, screenTime } =
    BUILT_IN_TAGS;

/** Any other name may be a person's or a place's, so it stays as typed. */
const PHRASES = new Map<string, string>([
    [exercise.name, "exercise"],
    [sleep.name, "sleep"],
    [work.name, "work"],
    [social.name, "social time"],
    [family.name, "family"],
    [outdoors.name, "time outdoors"],
    [screenTime.name, "screen time"],
]);

export function subjectsOf(tags: readonly ActivityTag[]): Subject[] {
    return [
        ...tags.map((tag): Subject => {
            const { id, name } = tag;
            return {
                kind: "tag",
                id,
                name,
                phrase: PHRASES.get(name) ?? name,
                tag,
            };
        }),
        ...HEALTH_VALUES.map((id): Subject => {
            const { name, phrase } = HEALTH_WORDING[id];
            return { kind: "health", id, name, phrase };
        }),
    ];
}
