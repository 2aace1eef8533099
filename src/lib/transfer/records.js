/** The records of an export's payload. The bounds are within the scheduler's and the server's. */
import { z } from 'zod';

import { cardSchema, deckSchema, MAX_IMAGE_BYTES, settingsSchema } from '../cards/schemas';
import {
  CARD_STATES,
  createNewSchedule,
  MAX_INTERVAL_DAYS,
  RATINGS,
} from '../scheduling/scheduler';

// ts-fsrs throws on a lower stability, and on the time 0.
const MIN_STABILITY = 0.01;
const timeSchema = z.int().min(1).max(Date.UTC(9999, 0));
// Far below the server's 32-bit limit, which later ratings must not reach either.
const countSchema = z.int().min(0).max(1_000_000);

const newScheduleSchema = z
  .object({ state: z.literal('new'), due: timeSchema })
  .transform(({ due }) => createNewSchedule(due));

const ratedScheduleSchema = z.object({
  state: z.enum(CARD_STATES).exclude(['new']),
  stability: z.number().min(MIN_STABILITY).max(MAX_INTERVAL_DAYS),
  difficulty: z.number().min(1).max(10),
  due: timeSchema,
  lastReview: timeSchema.nullable(),
  reps: countSchema,
  lapses: countSchema,
  learningStep: z.int().min(0).max(1),
});

const reviewLogSchema = z.object({
  rating: z.int().min(1).max(RATINGS.length),
  reviewedAt: timeSchema,
  elapsedDays: z.number().min(0).max(10_000_000),
  scheduledDays: z.number().min(0).max(MAX_INTERVAL_DAYS),
  prevState: z.enum(CARD_STATES),
});

// The base64 of the bytes FF D8 FF, with which every JPEG starts.
const JPEG_PREFIX = '/9j/';

export function isSupportedImage(base64) {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  const byteCount = (base64.length / 4) * 3 - paddingLength;
  return base64.startsWith(JPEG_PREFIX) && byteCount <= MAX_IMAGE_BYTES;
}

/** Parsing drops unknown fields, so no id passes through a file in either direction. */
export const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('deck'), ...deckSchema.omit({ sourceLibraryId: true }).shape }),
  z.object({
    type: z.literal('card'),
    ...cardSchema.shape,
    image: z.string().refine(isSupportedImage).nullish(),
    schedule: z.discriminatedUnion('state', [newScheduleSchema, ratedScheduleSchema]).nullish(),
    reviewLogs: z.array(reviewLogSchema).nullish(),
  }),
  z.object({
    type: z.literal('settings'),
    ...settingsSchema.shape,
    // The logs of deleted cards, which still count towards the streak.
    reviewLogs: z.array(reviewLogSchema).nullish(),
  }),
]);
