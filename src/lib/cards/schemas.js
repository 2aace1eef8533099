import { z } from 'zod';

import { fitsLength, formatNumber } from '../text';

export const MAX_DECK_NAME_LENGTH = 100;
export const MAX_DECK_DESCRIPTION_LENGTH = 500;
export const MAX_CARD_SIDE_LENGTH = 2000;
export const MAX_CARD_NOTES_LENGTH = 4000;
export const MAX_IMAGE_WIDTH = 1600;
export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const NEW_PER_DAY_RANGE = { min: 0, max: 200 };
export const TARGET_RETENTION_RANGE = { min: 0.7, max: 0.97 };

/** Feather icon names. The first is the default. */
export const DECK_ICONS = [
  'layers',
  'book-open',
  'globe',
  'message-circle',
  'map',
  'activity',
  'zap',
  'clock',
  'feather',
  'music',
  'image',
  'code',
  'cpu',
  'briefcase',
  'heart',
  'sun',
  'compass',
  'hash',
];

/** A curator or a later release can supply an icon that this release does not have. */
export function resolveDeckIcon(icon) {
  return DECK_ICONS.includes(icon) ? icon : DECK_ICONS[0];
}

export function buildTextSchema(maxLength) {
  const message = `Use at most ${formatNumber(maxLength)} characters`;
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, maxLength), message);
}

export const idSchema = z.guid();

export const deckSchema = z.object({
  name: buildTextSchema(MAX_DECK_NAME_LENGTH).min(1, 'Give the deck a name'),
  description: buildTextSchema(MAX_DECK_DESCRIPTION_LENGTH).nullish(),
  icon: z.string().nullish().transform(resolveDeckIcon),
  sourceLibraryId: z.string().max(100).nullish(),
});

export const cardSchema = z.object({
  front: buildTextSchema(MAX_CARD_SIDE_LENGTH).min(1, 'Write something on the front'),
  back: buildTextSchema(MAX_CARD_SIDE_LENGTH).min(1, 'Write something on the back'),
  notes: buildTextSchema(MAX_CARD_NOTES_LENGTH).nullish(),
});

export const cardFormSchema = cardSchema.extend({
  image: z.union([z.object({ id: idSchema }), z.object({ base64: z.string() })]).nullable(),
});

export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  newPerDay: z.int().min(NEW_PER_DAY_RANGE.min).max(NEW_PER_DAY_RANGE.max),
  targetRetention: z.number().min(TARGET_RETENTION_RANGE.min).max(TARGET_RETENTION_RANGE.max),
});
