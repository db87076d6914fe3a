import { JOURNAL_TYPES } from "@/domain/entities/journalEntry";
import { blankForm } from "@/domain/journal/journalForm";
import { JOURNAL_PROMPTS } from "./journalPrompts";

test.each(JOURNAL_TYPES)(
    "%s has a dozen prompts that each fit a title",
    type => {
        const titles = JOURNAL_PROMPTS[type].map(
            prompt => blankForm({ prompt }).title
        );
        expect(titles).toEqual(JOURNAL_PROMPTS[type]);
        expect(new Set(titles).size).toBe(12);
    }
);
