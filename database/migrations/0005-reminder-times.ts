export const reminderTimes = `
ALTER TABLE settings ADD COLUMN reminder_times TEXT NOT NULL DEFAULT '["20:00"]';
ALTER TABLE settings ADD COLUMN remind_only_without_check_in INTEGER;
UPDATE settings SET reminder_times = json_array(reminder_time)
WHERE reminder_time IS NOT NULL;
`;
