/** Records calls instead of showing notifications. `permissionResponse` answers the prompt. */
export function createFakeNotifier() {
  const tapListeners = new Set();
  const notifier = {
    scheduledReminders: [],
    permission: 'undetermined',
    permissionResponse: 'granted',
    promptCount: 0,

    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.promptCount += 1;
      notifier.permission = notifier.permissionResponse;
    },
    async schedule(time, count) {
      notifier.scheduledReminders.push({ time, count });
    },
    async cancel() {
      notifier.scheduledReminders = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
  return notifier;
}
