export const howToolsFelt = `
ALTER TABLE tool_sessions ADD COLUMN local_time TEXT;
ALTER TABLE tool_sessions ADD COLUMN felt_after TEXT;
CREATE INDEX tool_sessions_answered
ON tool_sessions (kind, local_date, completed_at, felt_after)
WHERE felt_after IS NOT NULL;
`;
