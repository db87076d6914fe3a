export const pond = `
CREATE TABLE visitors (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL,
    arrived_at TEXT NOT NULL,
    is_sitting INTEGER,
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE frog (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
`;
