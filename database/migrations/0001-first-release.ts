export const firstRelease = `
CREATE TABLE mood_entries (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT,
    mood TEXT NOT NULL,
    mood_score INTEGER NOT NULL CHECK (mood_score BETWEEN 1 AND 5),
    intensity INTEGER CHECK (intensity BETWEEN 1 AND 5),
    tag_ids TEXT NOT NULL,
    note TEXT,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX mood_entries_by_day ON mood_entries (local_date, mood_score);

CREATE TABLE activity_tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    built_in INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    since TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    created_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    last_message_at TEXT NOT NULL,
    message_count INTEGER NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX conversations_by_last_message ON conversations (last_message_at);

CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL REFERENCES conversations (id),
    position INTEGER NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    status TEXT NOT NULL
) STRICT;
CREATE INDEX messages_by_conversation ON messages (conversation_id, position);
CREATE INDEX messages_by_status ON messages (status, conversation_id);

CREATE TABLE coach_memory (
    id TEXT PRIMARY KEY,
    summary TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    title TEXT,
    body TEXT NOT NULL,
    created_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    week_start TEXT NOT NULL,
    insight TEXT,
    insight_at TEXT,
    insight_outdated INTEGER NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX journal_entries_by_day ON journal_entries (local_date, created_at);
CREATE INDEX journal_entries_by_type ON journal_entries (type, local_date, created_at);

CREATE TABLE cbt_progress (
    id TEXT PRIMARY KEY,
    program_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    attempt INTEGER NOT NULL,
    step_index INTEGER NOT NULL,
    answers TEXT NOT NULL,
    status TEXT NOT NULL,
    local_date TEXT NOT NULL,
    completed_at TEXT,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX cbt_progress_by_session
    ON cbt_progress (program_id, session_id, completed_at, attempt, status, local_date);
CREATE INDEX cbt_progress_by_status ON cbt_progress (program_id, session_id, status, local_date);
CREATE INDEX cbt_progress_by_finish ON cbt_progress (program_id, completed_at);

CREATE TABLE tool_sessions (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    duration_sec INTEGER NOT NULL,
    completed_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    note TEXT
) STRICT;
CREATE INDEX tool_sessions_by_day ON tool_sessions (local_date);

CREATE TABLE health_daily (
    local_date TEXT PRIMARY KEY,
    steps INTEGER,
    sleep_minutes INTEGER,
    resting_hr INTEGER
) STRICT;

CREATE TABLE weekly_reports (
    week_start TEXT PRIMARY KEY,
    avg_mood REAL NOT NULL,
    delta_vs_prev REAL,
    top_tags TEXT NOT NULL,
    low_tags TEXT NOT NULL,
    streak INTEGER NOT NULL,
    journal_count INTEGER NOT NULL,
    tool_count INTEGER NOT NULL,
    cbt_completed INTEGER NOT NULL,
    created_at TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
    lock_enabled INTEGER NOT NULL,
    reminder_time TEXT,
    health_linked INTEGER NOT NULL,
    disclaimer_accepted INTEGER NOT NULL,
    is_pro INTEGER NOT NULL,
    pro_expires_at TEXT,
    user_id TEXT NOT NULL
) STRICT;

CREATE TABLE quota_used (
    kind TEXT NOT NULL,
    period TEXT NOT NULL,
    used INTEGER NOT NULL,
    PRIMARY KEY (kind, period)
) STRICT;

CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE app_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE celebrations (
    days INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    PRIMARY KEY (days, local_date)
) STRICT;
`;
