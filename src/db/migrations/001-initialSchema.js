// Columns of synced tables have their wire names. Rows arrive in any order: no foreign keys.
export const INITIAL_SCHEMA = `
  CREATE TABLE decks (
    id TEXT PRIMARY KEY,
    name TEXT,
    description TEXT,
    icon TEXT,
    sourceLibraryId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    deckId TEXT NOT NULL,
    front TEXT,
    back TEXT,
    notes TEXT,
    imageId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    state TEXT NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    due INTEGER NOT NULL,
    lastReview INTEGER,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    learningStep INTEGER NOT NULL,
    scheduleUpdatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX cards_by_deck ON cards (deckId, createdAt) WHERE deleted = 0;
  CREATE INDEX cards_new ON cards (createdAt) WHERE deleted = 0 AND state = 'new';
  CREATE INDEX cards_new_by_deck ON cards (deckId, createdAt) WHERE deleted = 0 AND state = 'new';
  CREATE INDEX cards_due ON cards (due) WHERE deleted = 0 AND state != 'new';
  CREATE INDEX cards_due_by_deck ON cards (deckId, due) WHERE deleted = 0 AND state != 'new';
  CREATE INDEX cards_learning ON cards (due)
    WHERE deleted = 0 AND state IN ('learning', 'relearning');
  CREATE INDEX cards_lapsed ON cards (lapses) WHERE deleted = 0 AND lapses > 0;
  CREATE INDEX cards_by_image ON cards (imageId) WHERE imageId IS NOT NULL;
  CREATE INDEX cards_tombstones ON cards (updatedAt) WHERE deleted = 1;

  CREATE TABLE review_logs (
    id TEXT PRIMARY KEY,
    cardId TEXT NOT NULL,
    rating INTEGER NOT NULL,
    reviewedAt INTEGER NOT NULL,
    elapsedDays REAL NOT NULL,
    scheduledDays REAL NOT NULL,
    prevState TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX review_logs_by_time ON review_logs (reviewedAt, prevState, rating) WHERE deleted = 0;
  CREATE INDEX review_logs_of_new_cards ON review_logs (reviewedAt)
    WHERE deleted = 0 AND prevState = 'new';
  CREATE INDEX review_logs_tombstones ON review_logs (updatedAt) WHERE deleted = 1;

  CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'),
    reminderEnabled INTEGER NOT NULL,
    reminderTime TEXT NOT NULL,
    newPerDay INTEGER NOT NULL,
    targetRetention REAL NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE card_images (
    id TEXT PRIMARY KEY,
    localPath TEXT NOT NULL,
    byteSize INTEGER NOT NULL
  ) STRICT;

  -- AUTOINCREMENT never reuses an id, so an acknowledgement cannot delete a newer item.
  CREATE TABLE sync_queue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    UNIQUE (entity, entityId)
  ) STRICT;
  CREATE INDEX sync_queue_pending ON sync_queue (entity, op) WHERE lastError IS NULL;

  -- During a resync, the rows that the server has not sent again yet.
  CREATE TABLE unconfirmed_rows (
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    PRIMARY KEY (entity, entityId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  -- Maintained by triggers, so that a deck's counts cost the same at any collection size.
  CREATE TABLE deck_counts (
    deckId TEXT PRIMARY KEY,
    totalCount INTEGER NOT NULL,
    newCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER count_inserted_card AFTER INSERT ON cards WHEN new.deleted = 0 BEGIN
    INSERT INTO deck_counts VALUES (new.deckId, 1, new.state = 'new')
    ON CONFLICT DO UPDATE SET totalCount = totalCount + 1, newCount = newCount + excluded.newCount;
  END;

  CREATE TRIGGER count_deleted_card AFTER DELETE ON cards WHEN old.deleted = 0 BEGIN
    UPDATE deck_counts SET totalCount = totalCount - 1, newCount = newCount - (old.state = 'new')
    WHERE deckId = old.deckId;
  END;

  CREATE TRIGGER count_updated_card AFTER UPDATE OF deckId, deleted, state ON cards
  WHEN (old.deckId, old.deleted, old.state = 'new') != (new.deckId, new.deleted, new.state = 'new')
  BEGIN
    UPDATE deck_counts SET totalCount = totalCount - 1, newCount = newCount - (old.state = 'new')
    WHERE deckId = old.deckId AND old.deleted = 0;
    INSERT INTO deck_counts SELECT new.deckId, 1, new.state = 'new' WHERE new.deleted = 0
    ON CONFLICT DO UPDATE SET totalCount = totalCount + 1, newCount = newCount + excluded.newCount;
  END;
`;
