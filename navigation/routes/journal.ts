import type { JournalType } from "../../domain/entities/journalEntry";

export type JournalRoutes = {
    JournalEditor:
        { id?: string; type?: JournalType; prompt?: string } | undefined;
    JournalSearch: undefined;
};
