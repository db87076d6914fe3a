import type { Database } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { openDatabase } from "@/database/openDatabase";
import { updateSettings } from "@/database/repositories/settings";
import * as internal from "@/database/schema/internal";
import * as records from "@/database/schema/records";
import { openSample } from "@/dev/openSample";
import { seedSample } from "@/dev/sample/seedSample";
import { toLocalDate } from "@/domain/dates/localDate";
import type { Settings } from "@/domain/entities/settings";
import type { DatabaseFile } from "@/services/sqlite/sqlite";
import { movableClock } from "./clock";
import { devSetting } from "./devSetting";

const TABLES = { ...records, ...internal };
type TableName = keyof typeof TABLES;

/** What a browser test wants in the database before the app opens. */
export type Preset = {
    settings: Partial<Settings>;
    rows: { [Name in TableName]?: (typeof TABLES)[Name]["$inferSelect"][] };
};

const preset = devSetting<Preset | null>("preset", null);

/** The real day on which the sample was made. It is made afresh each day, to end yesterday. */
export const sampleMadeOn = devSetting<string | null>("sampleMadeOn", null);

async function writeTo(
    file: DatabaseFile,
    write: (db: Database) => Promise<void>
) {
    const db = await openDatabase(file, movableClock);
    await write(db).finally(db.close);
}

export async function prefill(file: DatabaseFile) {
    const realDay = toLocalDate(new Date());
    const sample = openSample;
    if (sample && sampleMadeOn.get() !== realDay) {
        await file.erase();
        await writeTo(file, db =>
            seedSample(db, sample, toLocalDate(movableClock.now()))
        );
        sampleMadeOn.set(realDay);
    }

    const wanted = preset.get();
    if (!wanted) return;
    await writeTo(file, async db => {
        await updateSettings(db, wanted.settings);
        for (const [name, rows] of Object.entries(wanted.rows)) {
            await insertMany(db, TABLES[name as TableName], rows);
        }
    });
    preset.set(null);
}
