export const experiments = `
CREATE TABLE experiments (
    id TEXT PRIMARY KEY,
    tag_id TEXT NOT NULL,
    note TEXT,
    since TEXT NOT NULL,
    plan TEXT NOT NULL,
    stopped_on TEXT,
    moods TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
`;
