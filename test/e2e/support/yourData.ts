import { readFile } from "node:fs/promises";
import { SMALL_JOURNAL } from "@/test/builders/smallJournal";
import type { AppDriver } from "./AppDriver";

export async function openYourData(app: AppDriver) {
    await app.tap("Settings");
    await app.tap(/^Export or import/);
}

/** Taps a button, and gives the file that a phone would share. */
export async function downloadAfter(app: AppDriver, button: string) {
    const [download] = await Promise.all([
        app.page.waitForEvent("download"),
        app.tap(button),
    ]);
    return {
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
    };
}

/** The names of the files downloaded from now on. */
export function watchDownloads(app: AppDriver): string[] {
    const names: string[] = [];
    app.page.on("download", file => names.push(file.suggestedFilename()));
    return names;
}

export const SMALL_JOURNAL_ROWS = {
    activityTags: SMALL_JOURNAL.ActivityTag,
    moodEntries: SMALL_JOURNAL.MoodEntry,
    journalEntries: SMALL_JOURNAL.JournalEntry,
    conversations: SMALL_JOURNAL.Conversation,
    messages: SMALL_JOURNAL.Message,
    coachMemory: SMALL_JOURNAL.CoachMemory,
    cbtProgress: SMALL_JOURNAL.CbtProgress,
    toolSessions: SMALL_JOURNAL.ToolSession,
    healthDaily: SMALL_JOURNAL.HealthDaily,
};
