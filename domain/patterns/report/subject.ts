import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import {
    type ActivityTag,
    BUILT_IN_TAGS,
    tagLabel,
} from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import { HEALTH_VALUES, type HealthValue } from "@/domain/entities/healthDaily";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import type { DailyNumber } from "@/domain/patterns/patternInput";

/** A tag, an amount or a health value. `phrase` is its name inside a sentence. */
export type Subject = { name: string; phrase: string } & (
    | { kind: "tag"; id: string; icon: string | null }
    | { kind: "health"; id: HealthValue }
    | {
          kind: "amount";
          id: string;
          amount: Pick<Amount, "kind" | "unit" | "icon">;
          /** Its effect is given for this much of it. */
          step: number;
      }
);

export type NumberSubject = Exclude<Subject, { kind: "tag" }>;

/** Names that do not read well after "with". Any other stays as it was typed. */
const PHRASES = new Map<string, string>([
    [BUILT_IN_TAGS.social.name, "social time"],
    [BUILT_IN_TAGS.outdoors.name, "time outdoors"],
]);

function phraseOf({ name }: ActivityTag): string {
    return PHRASES.get(name) ?? name;
}

export function subjectsOf(
    tags: readonly ActivityTag[],
    amounts: readonly (Amount & DailyNumber)[]
): Subject[] {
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
        ...amounts.map(amountSubject),
    ];
}

function amountSubject(source: Amount & DailyNumber): Subject {
    const { id, name, kind, unit, icon } = source;
    const isOurs = Object.values(READY_AMOUNTS).some(
        ready => ready.name === name
    );
    return {
        kind: "amount",
        id,
        name,
        phrase: isOurs ? name.toLowerCase() : name,
        amount: { kind, unit, icon },
        step: stepOf(source),
    };
}

/** A power of ten that its days commonly differ by: 1 for coffees, 100 for millilitres. */
function stepOf({ kind, values }: Amount & DailyNumber): number {
    const sorted = Float64Array.from(values, ({ value }) => value).sort();
    const at = (share: number) =>
        sorted[Math.floor(share * sorted.length)] ?? 0;
    const spread = (at(0.9) - at(0.1)) / 2;
    if (spread === 0) return 1;
    const step = 10 ** Math.floor(Math.log10(spread));
    return Math.max(step, kind === "number" ? 0.001 : 1);
}
