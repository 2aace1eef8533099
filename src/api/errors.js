/** The request timed out, was aborted, or did not reach the server. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The server responded with an error status. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, detail) {
    super(`The server responded with status ${status}`);
    this.status = status;
    this.detail = detail;
  }
}

export function hasStatus(error, ...statuses) {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function isRequestError(error) {
  return error instanceof ApiError || error instanceof NetworkError;
}

/** A rejection handler for optional requests. It rethrows every other kind of error. */
export function ignoreRequestError(error) {
  if (!isRequestError(error)) throw error;
  return null;
}

/** A rejection handler that turns a 404 into null. */
export function ignoreNotFound(error) {
  if (!hasStatus(error, 404)) throw error;
  return null;
}
