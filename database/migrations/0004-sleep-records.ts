import {
    cbtFromFormat1,
    type OldCbtRecord,
} from "@/domain/archive/cbtFromFormat1";
import type { SqlConnection } from "@/services/sqlite/sqlite";

const createTables = `
CREATE TABLE sleep_nights (
    local_date TEXT PRIMARY KEY,
    into_bed TEXT,
    lights_out TEXT,
    minutes_to_fall_asleep INTEGER,
    minutes_awake INTEGER,
    final_waking TEXT,
    out_of_bed TEXT,
    sleepless INTEGER NOT NULL,
    sleepiness TEXT,
    minutes_clocks_gained INTEGER NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX sleep_nights_by_sleepiness ON sleep_nights (sleepiness, local_date);

CREATE TABLE sleep_windows (
    id TEXT PRIMARY KEY,
    bedtime TEXT NOT NULL,
    rising_time TEXT NOT NULL,
    since TEXT NOT NULL,
    created_at TEXT NOT NULL,
    ended_at TEXT,
    end_reason TEXT,
    updated_at TEXT NOT NULL
) STRICT;

ALTER TABLE cbt_progress ADD COLUMN snapshot TEXT;
`;

const READ_RECORDS = `
SELECT json_object(
    'id', id, 'programId', program_id, 'sessionId', session_id, 'attempt', attempt,
    'stepIndex', step_index, 'answers', json(answers), 'status', status,
    'localDate', local_date, 'completedAt', completed_at, 'updatedAt', updated_at
) FROM cbt_progress ORDER BY local_date, updated_at, rowid`;

const INSERT_NIGHTS = `
INSERT INTO sleep_nights SELECT
    value ->> 'localDate', value ->> 'intoBed', value ->> 'lightsOut',
    value ->> 'minutesToFallAsleep', value ->> 'minutesAwake', value ->> 'finalWaking',
    value ->> 'outOfBed', value ->> 'sleepless', value ->> 'sleepiness',
    value ->> 'minutesClocksGained', value ->> 'updatedAt'
FROM json_each(?)`;

const INSERT_WINDOWS = `
INSERT INTO sleep_windows SELECT
    value ->> 'id', value ->> 'bedtime', value ->> 'risingTime', value ->> 'since',
    value ->> 'createdAt', value ->> 'endedAt', value ->> 'endReason', value ->> 'updatedAt'
FROM json_each(?)`;

const UPDATE_ATTEMPTS = `
UPDATE cbt_progress SET answers = value ->> 'answers', snapshot = value ->> 'snapshot'
FROM json_each(?) WHERE cbt_progress.id = value ->> 'id'`;

async function convertRecords(connection: SqlConnection) {
    const rows = await connection.query(READ_RECORDS);
    const { SleepNight, SleepWindow, CbtProgress } = cbtFromFormat1(
        rows.map(([json]): OldCbtRecord => JSON.parse(String(json)))
    );
    await connection.query(INSERT_NIGHTS, [JSON.stringify(SleepNight)]);
    await connection.query(INSERT_WINDOWS, [JSON.stringify(SleepWindow)]);
    await connection.query(UPDATE_ATTEMPTS, [JSON.stringify(CbtProgress)]);
}

const removeOldNights = `
DELETE FROM cbt_progress WHERE program_id = 'insomnia' AND session_id = 'sleep-diary';
`;

/** Gives diary nights and sleep windows their own tables, and finished attempts their snapshots. */
export const sleepRecords = [createTables, convertRecords, removeOldNights];
