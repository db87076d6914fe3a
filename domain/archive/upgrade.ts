import { NEW_TAG_DEFAULTS } from "@/domain/entities/activityTag";
import { upgradeCbtRecords } from "./cbtFromFormat1";
import { SUGGESTED_REMINDER } from "@/domain/entities/settings";
import { FORMAT_VERSION } from "./format";

/** An export or backup as it was parsed. Nothing in its lists has been checked yet. */
export type UncheckedFile = { formatVersion: number; [key: string]: unknown };

type UncheckedRecord = Record<string, unknown>;

/**
 * Changes the file in place, so that no record is in memory twice. It leaves
 * alone whatever it cannot read: the check that follows reports that.
 *
 * It is called once for the file without its messages, and then for each page
 * of messages as if that were a file with no other list.
 */
export type UpgradeStep = (file: UncheckedFile) => void;

/** A step that gives every record of one kind the fields that its format lacked. */
export function addFields(
    name: string,
    fieldsFor: (record: UncheckedRecord) => UncheckedRecord
): UpgradeStep {
    return file => {
        const list = file[name];
        if (!Array.isArray(list)) return;
        for (const record of list)
            if (typeof record === "object" && record !== null)
                Object.assign(record, fieldsFor(record));
    };
}

/** For each format, the steps that turn a file of the format before into it, in order. */
const STEPS_TO: Record<number, readonly UpgradeStep[]> = {
    2: [
        addFields("ActivityTag", () => NEW_TAG_DEFAULTS),
        addFields("Settings", ({ reminderTime }) => ({
            reminderTimes: [reminderTime ?? SUGGESTED_REMINDER],
            remindOnlyWithoutCheckIn: null,
        })),
        addFields("MoodEntry", () => ({ feelings: [], amounts: {} })),
        upgradeCbtRecords,
        addFields("CoachMemory", () => ({ overflow: "" })),
        addFields("ToolSession", () => ({ localTime: null, feltAfter: null })),
        addFields("JournalEntry", () => ({ writtenOn: null, localTime: null })),
        addFields("Message", () => ({ localDate: null, localTime: null })),
    ],
};

/** Turns a file of any earlier format into one of today's, in place. */
export function upgradeFile(file: UncheckedFile, stepsTo = STEPS_TO): void {
    while (file.formatVersion < FORMAT_VERSION) {
        file.formatVersion += 1;
        for (const step of stepsTo[file.formatVersion] ?? []) step(file);
    }
}
