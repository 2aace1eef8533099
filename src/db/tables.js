/** The synced tables. `entity` identifies the table in sync_queue and unconfirmed_rows. */

export const SCHEDULE_FIELDS = [
  'state',
  'stability',
  'difficulty',
  'due',
  'lastReview',
  'reps',
  'lapses',
  'learningStep',
];

const DELETABLE_COLUMNS = ['id', 'updatedAt', 'deleted'];

export const DECKS = {
  name: 'decks',
  entity: 'deck',
  columns: [...DELETABLE_COLUMNS, 'name', 'description', 'icon', 'sourceLibraryId', 'createdAt'],
};

export const CARDS = {
  name: 'cards',
  entity: 'card',
  columns: [
    ...DELETABLE_COLUMNS,
    'deckId',
    'front',
    'back',
    'notes',
    'imageId',
    'createdAt',
    ...SCHEDULE_FIELDS,
    'scheduleUpdatedAt',
  ],
};

export const REVIEW_LOGS = {
  name: 'review_logs',
  entity: 'reviewLog',
  columns: [
    ...DELETABLE_COLUMNS,
    'cardId',
    'rating',
    'reviewedAt',
    'elapsedDays',
    'scheduledDays',
    'prevState',
  ],
};

export const SETTINGS = {
  name: 'settings',
  entity: 'settings',
  columns: ['id', 'updatedAt', 'reminderEnabled', 'reminderTime', 'newPerDay', 'targetRetention'],
};

export const DELETABLE_TABLES = [DECKS, CARDS, REVIEW_LOGS];
export const SYNCED_TABLES = [...DELETABLE_TABLES, SETTINGS];
