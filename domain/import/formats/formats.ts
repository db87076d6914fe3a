import { bearable } from "./bearable";
import { dailyYou } from "./dailyYou";
import { daylioBackup } from "./daylioBackup";
import { daylioCsv } from "./daylioCsv";
import type { Format } from "./format";
import { howWeFeel } from "./howWeFeel";
import { iMoodJournal } from "./iMoodJournal";
import { moonpond } from "./moonpond";
import { pixels } from "./pixels";
import { pixy } from "./pixy";

/** A new format is a file in this folder and a line in this list. */
export const FORMATS: Format[] = [
    moonpond,
    daylioCsv,
    daylioBackup,
    bearable,
    howWeFeel,
    iMoodJournal,
    pixels,
    pixy,
    dailyYou,
];

export const OTHER_APPS = [...new Set(FORMATS.map(({ app }) => app))].filter(
    app => app !== moonpond.app
);

/** The first format that gives a reader. */
export function recognise<Reader>(
    readerOf: (format: Format) => Reader | null | undefined
) {
    for (const format of FORMATS) {
        const reader = readerOf(format);
        if (reader) return { app: format.app, reader };
    }
    return null;
}
