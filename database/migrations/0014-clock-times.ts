/** Earlier rows stay null, because nothing says in which time zone they were written. */
export const clockTimes = `
ALTER TABLE journal_entries ADD COLUMN written_on TEXT;
ALTER TABLE journal_entries ADD COLUMN local_time TEXT;
ALTER TABLE messages ADD COLUMN local_date TEXT;
ALTER TABLE messages ADD COLUMN local_time TEXT;
ALTER TABLE cbt_progress ADD COLUMN local_time TEXT;
`;
