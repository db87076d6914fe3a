export const safetyPlan = `
CREATE TABLE safety_plan_lines (
    id TEXT PRIMARY KEY,
    part TEXT NOT NULL,
    text TEXT NOT NULL,
    phone TEXT,
    position INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT NOT NULL,
    created_at TEXT NOT NULL
) STRICT;
`;
