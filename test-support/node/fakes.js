/** Stand-ins that a test controls. */

export function createFakeClock(initialTime = Date.now()) {
  let time = initialTime;
  return {
    now: () => time,
    setTime(newTime) {
      time = newTime;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createFakeAppState() {
  const { subscribe, notifyListeners } = createListenerSet();
  return { subscribe, setForeground: notifyListeners };
}

export function createFakeConnectivity() {
  const { subscribe, notifyListeners } = createListenerSet();
  const connectivity = {
    isOnline: true,
    subscribe(listener) {
      listener(connectivity.isOnline);
      return subscribe(listener);
    },
    setOnline(isOnline) {
      connectivity.isOnline = isOnline;
      notifyListeners(isOnline);
    },
  };
  return connectivity;
}

export function createFakePreferences() {
  const flags = new Map();
  return {
    getFlag: async (name) => flags.get(name) ?? false,
    setFlag: async (name, value) => flags.set(name, value),
    clearFlags: async () => flags.clear(),
  };
}

export function createFakeImagePicker() {
  const imagePicker = {
    result: { status: 'cancelled' },
    pickImage: async () => imagePicker.result,
  };
  return imagePicker;
}

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}
