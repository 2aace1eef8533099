/** Logs an error of background work to the device's console. No message contains card content. */
export function logError(error) {
  console.warn(`${error.name}: ${error.message}`);
}
