import type { LocalDate } from "@/domain/dates/localDate";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { MoodEntry } from "@/domain/entities/moodEntry";

export type ScoredCheckIn = Pick<
    MoodEntry,
    "localDate" | "moodScore" | "tagIds"
>;

/** What patterns are found in. Records may come in any order. */
export type PatternInput = {
    entries: readonly ScoredCheckIn[];
    health?: readonly (Partial<HealthDaily> & { localDate: LocalDate })[];
    /** Days before both `since` and a tag's first use are not paired with it. */
    tags: readonly { id: string; archived?: boolean; since?: LocalDate }[];
};
