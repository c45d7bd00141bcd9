-- Columns named *_at hold Unix time in milliseconds. Columns named *_date hold YYYY-MM-DD.
-- Integer ids are internal; the API identifies rows by user_id and message_id (UUIDs).

CREATE TABLE profiles (
  -- AUTOINCREMENT: a request in flight must not resolve to a new profile that reuses its id.
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL UNIQUE,
  display_name TEXT NOT NULL,
  streak INTEGER CHECK (streak >= 0),
  streak_updated_at INTEGER,
  invite_code TEXT NOT NULL UNIQUE,
  token_hash TEXT NOT NULL UNIQUE,
  push_token TEXT,
  created_at INTEGER NOT NULL,
  last_used_date TEXT NOT NULL,
  CHECK ((streak IS NULL) = (streak_updated_at IS NULL))
) STRICT;

CREATE INDEX profiles_by_last_use ON profiles (last_used_date);

-- A friendship is two rows, one per direction. Each references the other, so they are
-- inserted in one statement and deleting either deletes both.
CREATE TABLE friendships (
  profile_id INTEGER NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  friend_id INTEGER NOT NULL CHECK (friend_id <> profile_id),
  created_at INTEGER NOT NULL,
  PRIMARY KEY (profile_id, friend_id),
  FOREIGN KEY (friend_id, profile_id) REFERENCES friendships (profile_id, friend_id)
    ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- Clustered by recipient, so an inbox is read from adjacent pages. Add an index only with a
-- benchmark: each one costs up to a page write per message when a profile is deleted.
CREATE TABLE messages (
  recipient_id INTEGER NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  -- Increases within one inbox.
  sequence INTEGER NOT NULL,
  sender_id INTEGER NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  message_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('nudge', 'achievement')),
  prayer TEXT CHECK (prayer IN ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha')),
  prayer_date TEXT,
  achievement_type TEXT,
  achievement_value INTEGER,
  body TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  read_at INTEGER,
  CHECK (kind <> 'nudge' OR prayer IS NOT NULL),
  CHECK ((kind = 'nudge') = (prayer_date IS NOT NULL)),
  CHECK ((achievement_type IS NULL) = (achievement_value IS NULL)),
  PRIMARY KEY (recipient_id, sequence),
  -- One nudge per friend, prayer and day. Achievements never conflict: their prayer_date is NULL.
  UNIQUE (sender_id, recipient_id, prayer_date, prayer)
) STRICT, WITHOUT ROWID;

CREATE INDEX achievement_messages ON messages (recipient_id, sender_id, sequence)
  WHERE kind = 'achievement';
