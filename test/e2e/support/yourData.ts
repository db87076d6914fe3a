import { readFile } from "node:fs/promises";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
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

export const SMALL_DIARY_ROWS = {
    activityTags: SMALL_DIARY.ActivityTag,
    moodEntries: SMALL_DIARY.MoodEntry,
    journalEntries: SMALL_DIARY.JournalEntry,
    goals: SMALL_DIARY.Goal,
    conversations: SMALL_DIARY.Conversation,
    messages: SMALL_DIARY.Message,
    coachMemory: SMALL_DIARY.CoachMemory,
    cbtProgress: SMALL_DIARY.CbtProgress,
    sleepNights: SMALL_DIARY.SleepNight,
    sleepWindows: SMALL_DIARY.SleepWindow,
    toolSessions: SMALL_DIARY.ToolSession,
    healthDaily: SMALL_DIARY.HealthDaily,
};
