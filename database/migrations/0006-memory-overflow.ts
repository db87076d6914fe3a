export const memoryOverflow = `
ALTER TABLE coach_memory ADD COLUMN overflow TEXT NOT NULL DEFAULT '';
`;
