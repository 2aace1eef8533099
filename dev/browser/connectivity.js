const EVENT_TYPES = ['online', 'offline'];

export const connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    EVENT_TYPES.forEach((type) => window.addEventListener(type, reportState));
    reportState();
    return () => EVENT_TYPES.forEach((type) => window.removeEventListener(type, reportState));
  },
};
