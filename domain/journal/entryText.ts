import type { JournalEntry } from "@/domain/entities/journalEntry";

/** Everything that the user wrote in an entry. */
export function entryText({
    title,
    body,
}: Pick<JournalEntry, "title" | "body">): string {
    return `${title?.trim() ?? ""}\n\n${body.trim()}`.trim();
}
