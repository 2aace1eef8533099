import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';

import { openDatabase } from '../../db/database';
import { getSettings } from '../../db/settings';
import { combineCleanups, subscribeToEvent } from '../events';
import { logError } from '../logging';
import { planReminders } from './reminderPlan';

const REFRESH_DEBOUNCE_MS = 500;

// Shared by the app and the background task: interleaved refreshes would leave stale reminders.
const refreshMutex = new Mutex();

/** Replaces all scheduled notifications with the current plan. */
export function refreshReminders({ database, notifier, backgroundTask, clock }) {
  return refreshMutex.runExclusive(async () => {
    const { reminderEnabled, reminderTime } = await getSettings(database);
    const isActive = reminderEnabled && (await notifier.getPermission()) === 'granted';
    const reminders = isActive ? await planReminders(database, reminderTime, clock.now()) : [];
    await notifier.cancel();
    // iOS rejects a time that has passed since the plan, which must not drop the later reminders.
    for (const { time, count } of reminders) await notifier.schedule(time, count).catch(logError);
    // Also with an empty plan: the task reaches the cards that fall due after the planned days.
    await backgroundTask.setEnabled(isActive);
  });
}

/** The body of the background task. Due times are not encrypted, so it needs no key. */
export async function refreshRemindersInBackground(services) {
  const database = await openDatabase(await services.openConnection());
  try {
    await refreshReminders({ ...services, database });
  } finally {
    await database.closeConnection();
  }
}

/** Shows the system prompt if this device has never shown it. Returns the permission. */
export async function requestReminderPermission(runtime) {
  const { notifier } = runtime;
  if ((await notifier.getPermission()) === 'undetermined') {
    await notifier.requestPermission();
    await refreshReminders(runtime);
  }
  return notifier.getPermission();
}

/** Refreshes the reminders whenever their counts can change. Returns a function that stops. */
export function startReminderTriggers(runtime) {
  const { appState, events } = runtime;
  const debouncedRefresh = debounce(runRefresh, REFRESH_DEBOUNCE_MS);
  let isOutdated = false;

  function runRefresh() {
    isOutdated = false;
    debouncedRefresh.cancel();
    refreshReminders(runtime).catch(logError);
  }

  function scheduleRefresh() {
    isOutdated = true;
    debouncedRefresh();
  }

  // A plan counts a month of due cards. Ratings wait for studyEnd, which keeps their cost constant.
  function handleLocalChange(subject) {
    if (subject === 'rating') isOutdated = true;
    else scheduleRefresh();
  }

  // The system can suspend a background app between cancelling and scheduling.
  function handleAppStateChange(isForeground) {
    if (isForeground || isOutdated) runRefresh();
  }

  scheduleRefresh();
  return combineCleanups([
    subscribeToEvent(events, 'localChange', handleLocalChange),
    subscribeToEvent(events, 'remoteChange', scheduleRefresh),
    subscribeToEvent(events, 'studyEnd', scheduleRefresh),
    appState.subscribe(handleAppStateChange),
    debouncedRefresh.cancel,
  ]);
}
