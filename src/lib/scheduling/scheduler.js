import { millisecondsInDay } from 'date-fns/constants';
import { clamp, memoize } from 'es-toolkit';
import {
  dateChrono,
  defineChrono,
  defineScheduler,
  schedulerDesiredRetentionMiddleware,
  schedulerLearningStepsMiddleware,
  schedulerMaximumIntervalMiddleware,
  schedulerMonotonicIntervalMiddleware,
  schedulerScheduledDaysMiddleware,
  schedulerStatsMiddleware,
} from 'ts-fsrs';
import { FSRS4_MODEL_BOUNDS, FSRS4Model } from 'ts-fsrs/models/fsrs-4';

import { countStudyDaysBetween, getStudyDayStart } from './studyDay';

/** A review log stores a rating as its index here plus one. */
export const RATINGS = ['again', 'hard', 'good', 'easy'];

/** In the order of the State enum of ts-fsrs. */
export const CARD_STATES = ['new', 'learning', 'review', 'relearning'];

export const MAX_INTERVAL_DAYS = 36_500;

// The published FSRS-4 defaults. The preset in ts-fsrs has different initial stabilities.
export const WEIGHTS = [
  0.4, 0.6, 2.4, 5.8, 4.93, 0.94, 0.86, 0.01, 1.49, 0.14, 0.94, 2.18, 0.05, 0.34, 1.26, 0.29, 2.61,
];

// Never negative: lastReview can come from a device whose clock is ahead.
function countElapsedDays(lastReview, now) {
  return Math.max(0, countStudyDaysBetween(lastReview, now));
}

// A learning step ends at an exact time; an interval in days ends at the start of a study day.
function addInterval(date, intervalDays) {
  if (intervalDays >= 1) return new Date(getStudyDayStart(date, intervalDays));
  return new Date(date.getTime() + Math.round(intervalDays * millisecondsInDay));
}

const studyDayChrono = defineChrono({
  ...dateChrono,
  create: (context) => ({
    ...dateChrono.create(context),
    difference: countElapsedDays,
    add: addInterval,
  }),
});

const schedulerDefinition = defineScheduler({ model: FSRS4Model, chrono: studyDayChrono }).use(
  schedulerDesiredRetentionMiddleware,
  schedulerStatsMiddleware,
  schedulerScheduledDaysMiddleware,
  schedulerLearningStepsMiddleware,
  schedulerMaximumIntervalMiddleware,
  schedulerMonotonicIntervalMiddleware,
);

const getScheduler = memoize((targetRetention) =>
  schedulerDefinition.create({
    config: {
      weights: WEIGHTS,
      desiredRetention: targetRetention,
      fractionalDays: false,
      enableShortTerm: true,
      allowModelOverride: false,
      learningSteps: ['1m', '10m'],
      relearningSteps: ['10m'],
      maximumInterval: MAX_INTERVAL_DAYS,
    },
  }),
);

export function createNewSchedule(now) {
  return {
    state: 'new',
    stability: 0,
    difficulty: 0,
    due: now,
    lastReview: null,
    reps: 0,
    lapses: 0,
    learningStep: 0,
  };
}

// ts-fsrs throws outside these bounds, and a schedule can come from a file or the server.
function clampMemoryState({ state, stability, difficulty }) {
  if (state === 'new') return { stability: 0, difficulty: 0 };
  const { sMin, sMax, dMin, dMax } = FSRS4_MODEL_BOUNDS;
  return { stability: clamp(stability, sMin, sMax), difficulty: clamp(difficulty, dMin, dMax) };
}

function convertToFsrsCard(schedule) {
  const { state, due, lastReview, reps, lapses, learningStep } = schedule;
  return {
    ...clampMemoryState(schedule),
    state: CARD_STATES.indexOf(state),
    scheduleStatus: state === 'relearning' ? 'learning' : state,
    dueAt: new Date(due),
    lastReviewAt: lastReview === null ? null : new Date(lastReview),
    scheduledDays: 0,
    reps,
    lapses,
    learningStep,
  };
}

function convertToSchedule(
  { state, stability, difficulty, dueAt, reps, lapses, learningStep },
  now,
) {
  const due = dueAt.getTime();
  return {
    state: CARD_STATES[state],
    stability,
    difficulty,
    due,
    lastReview: now,
    reps,
    lapses,
    learningStep,
  };
}

/** Returns `{again, hard, good, easy}`, each `{schedule, elapsedDays, scheduledDays}`. */
export function previewRatings(schedule, { now, targetRetention }) {
  const elapsedDays = schedule.lastReview === null ? 0 : countElapsedDays(schedule.lastReview, now);
  const results = getScheduler(targetRetention).preview({
    card: convertToFsrsCard(schedule),
    now: new Date(now),
  });
  const outcomes = {};
  for (const { grade, card } of results) {
    const nextSchedule = convertToSchedule(card, now);
    const isReview = nextSchedule.state === 'review';
    const scheduledDays = isReview
      ? card.scheduledDays
      : (nextSchedule.due - now) / millisecondsInDay;
    outcomes[RATINGS[grade - 1]] = { schedule: nextSchedule, elapsedDays, scheduledDays };
  }
  return outcomes;
}
