const dayAfter = (day: string) => `date(${day}, '+1 day')`;
const dayBefore = (day: string) => `date(${day}, '-1 day')`;

/** Matches the last run to begin on or before the day. */
const isLastRunBy = (day: string) =>
    `first_day = (SELECT max(first_day) FROM check_in_runs WHERE first_day <= ${day})`;

/** Starts or lengthens a run, and joins it to one that begins the next day. */
const addDay = (day: string) => `
    INSERT INTO check_in_runs SELECT ${day}, ${day} WHERE NOT EXISTS (
        SELECT 1 FROM check_in_runs
        WHERE ${isLastRunBy(day)} AND last_day >= ${dayBefore(day)});
    UPDATE check_in_runs SET last_day = coalesce(
        (SELECT last_day FROM check_in_runs WHERE first_day = ${dayAfter(day)}), ${day})
    WHERE ${isLastRunBy(day)} AND last_day <= ${day};
    DELETE FROM check_in_runs WHERE first_day = ${dayAfter(day)};`;

/** Splits a run at the day, if that day has no check-in left. */
function removeDay(day: string) {
    const isEmpty = `NOT EXISTS (SELECT 1 FROM mood_entries WHERE local_date = ${day})`;
    return `
    INSERT INTO check_in_runs SELECT ${dayAfter(day)}, last_day FROM check_in_runs
    WHERE ${isLastRunBy(day)} AND last_day > ${day} AND ${isEmpty};
    DELETE FROM check_in_runs WHERE first_day = ${day} AND ${isEmpty};
    UPDATE check_in_runs SET last_day = ${dayBefore(day)}
    WHERE ${isLastRunBy(day)} AND last_day >= ${day} AND ${isEmpty};`;
}

/**
 * Each unbroken run of days with a check-in. Triggers keep the runs in the same
 * transaction as every write, so the streak needs no reading of every day.
 */
export const checkInRuns = `
CREATE TABLE check_in_runs (
    first_day TEXT PRIMARY KEY,
    last_day TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX check_in_runs_by_length
    ON check_in_runs (julianday(last_day) - julianday(first_day));

INSERT INTO check_in_runs
SELECT min(local_date), max(local_date) FROM (
    SELECT local_date,
        julianday(local_date) - row_number() OVER (ORDER BY local_date) AS run
    FROM (SELECT DISTINCT local_date FROM mood_entries)
) GROUP BY run;

CREATE TRIGGER check_in_runs_after_insert AFTER INSERT ON mood_entries
WHEN NOT EXISTS (SELECT 1 FROM check_in_runs
    WHERE ${isLastRunBy("NEW.local_date")} AND last_day >= NEW.local_date)
BEGIN ${addDay("NEW.local_date")} END;
CREATE TRIGGER check_in_runs_after_update AFTER UPDATE OF local_date ON mood_entries
WHEN OLD.local_date <> NEW.local_date
BEGIN ${removeDay("OLD.local_date")} ${addDay("NEW.local_date")} END;
CREATE TRIGGER check_in_runs_after_delete AFTER DELETE ON mood_entries
BEGIN ${removeDay("OLD.local_date")} END;
`;
