import type { Entities, EntityName } from "./entities";

/**
 * Each entity's free text, blanked: what an export without notes holds in its
 * place. Every entity is listed, so that a new one cannot be overlooked.
 */
export const BLANK_WRITING: { [Name in EntityName]: Partial<Entities[Name]> } =
    {
        ActivityTag: {},
        MoodEntry: { note: null },
        JournalEntry: {
            title: null,
            body: "",
            insight: null,
            insightAt: null,
            insightOutdated: false,
        },
        Conversation: { title: "" },
        Message: { text: "" },
        CoachMemory: { summary: "" },
        CbtProgress: { answers: {} },
        ToolSession: { note: null },
        HealthDaily: {},
        WeeklyReport: {},
        Settings: {},
    };
