import type { Entities, EntityName } from "@/domain/archive/entities";

/** A field that a file has and the stored record does not. */
export type AddedFields = {
    [Name in EntityName]?: {
        name: string;
        /** The stored field that it belongs beside. */
        after: keyof Entities[Name];
        of(record: Entities[Name]): unknown;
    }[];
};

/** Both formats mark the text that a model wrote. */
export const AI_MARKS: AddedFields = {
    JournalEntry: [
        {
            name: "insightAiGenerated",
            after: "insight",
            of: entry => entry.insight !== null,
        },
    ],
    Message: [
        {
            name: "aiGenerated",
            after: "role",
            of: message => message.role === "assistant",
        },
    ],
    CoachMemory: [{ name: "aiGenerated", after: "summary", of: () => true }],
};
