import type { LocalDate } from "@/domain/dates/localDate";
import type { ToolKind } from "@/domain/entities/toolSession";
import type { Option } from "./content/question";

export type PracticeTool = NonNullable<Option["tool"]>;

/** One use of a practice's tool. */
export type Practised = { localDate: LocalDate; at: string; kind?: ToolKind };

export type PracticeProgress = {
    /** What to open now. */
    tool: Exclude<PracticeTool, "breathing-or-grounding">;
    /** How many uses it asks for in the week. Null for one a day. */
    times: number | null;
    /** The uses so far or, for a daily practice, the days with one. */
    count: number;
    /** When it was last done today. */
    doneAt: string | null;
};

export type WeeksPractice = {
    attemptId: string;
    programId: string;
    words: string;
    /** Null for a practice that is done away from the app. */
    progress: PracticeProgress | null;
};

/** `uses` are those from the session's day on, oldest first. */
export function progressOf(
    { tool, times }: { tool: PracticeTool; times?: number },
    uses: readonly Practised[],
    { chosenAt, today }: { chosenAt: string; today: LocalDate }
): PracticeProgress {
    // Breathing during the lesson does for that day, but "two more" means two more.
    const counted = times
        ? uses
              .filter(({ at }) => Date.parse(at) > Date.parse(chosenAt))
              .slice(0, times)
        : uses;
    const last = counted.at(-1);
    const other = last && last.kind !== "grounding" ? "grounding" : "breathing";
    return {
        tool: tool === "breathing-or-grounding" ? other : tool,
        times: times ?? null,
        count: times
            ? counted.length
            : new Set(counted.map(use => use.localDate)).size,
        doneAt: last?.localDate === today ? last.at : null,
    };
}
