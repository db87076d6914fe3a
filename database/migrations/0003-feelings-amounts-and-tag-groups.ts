export const feelingsAmountsAndTagGroups = `
ALTER TABLE mood_entries ADD COLUMN feelings TEXT NOT NULL DEFAULT '[]';
ALTER TABLE mood_entries ADD COLUMN amounts TEXT NOT NULL DEFAULT '{}';

CREATE TABLE amounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    unit TEXT,
    per_day TEXT NOT NULL,
    icon TEXT,
    archived INTEGER NOT NULL,
    position INTEGER,
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE tag_groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    position INTEGER,
    updated_at TEXT NOT NULL
) STRICT;

ALTER TABLE activity_tags ADD COLUMN group_id TEXT;
ALTER TABLE activity_tags ADD COLUMN pinned INTEGER NOT NULL DEFAULT 0;
ALTER TABLE activity_tags ADD COLUMN icon TEXT;
ALTER TABLE activity_tags ADD COLUMN position INTEGER;
ALTER TABLE activity_tags ADD COLUMN merged_tags TEXT NOT NULL DEFAULT '{}';
`;
