export const goals = `
CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    tag_id TEXT NOT NULL,
    direction TEXT NOT NULL,
    since TEXT NOT NULL,
    targets TEXT NOT NULL,
    ended_on TEXT,
    entry_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
`;
