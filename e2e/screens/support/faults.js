/** Makes the app's server and database slow or faulty. A later call overrides an earlier one. */

function routeRequests(page, pathPrefix, handleRoute) {
  return page.route(
    (url) => url.href.startsWith(process.env.TEST_API_URL + pathPrefix),
    handleRoute,
  );
}

export function respondWithError(page, pathPrefix, status, detail = 'Simulated error') {
  return routeRequests(page, pathPrefix, (route) => route.fulfill({ status, json: { detail } }));
}

export function abortRequests(page, pathPrefix) {
  return routeRequests(page, pathPrefix, (route) => route.abort());
}

/** Returns a function that lets the suspended requests, and all later ones, reach the server. */
export async function suspendRequests(page, pathPrefix) {
  let resumeRequests;
  const resumption = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  await routeRequests(page, pathPrefix, (route) => resumption.then(() => route.continue()));
  return resumeRequests;
}

/** Publishes the app's SQLite connection as `window.hushcardsConnection`, for the functions below. */
export function exposeConnection(page) {
  return page.addInitScript(() => {
    let services;
    Object.defineProperty(window, 'hushcardsServices', {
      get: () => services,
      set({ openConnection, ...otherServices }) {
        services = {
          ...otherServices,
          async openConnection() {
            window.hushcardsConnection = await openConnection();
            return window.hushcardsConnection;
          },
        };
      },
    });
  });
}

export function failDatabaseWrites(page) {
  return page.evaluate(() => {
    window.hushcardsConnection.runAsync = () =>
      Promise.reject(new Error('database or disk is full'));
  });
}

export function failDatabaseReads(page) {
  return page.evaluate(() => {
    window.hushcardsConnection.getAllAsync = () => Promise.reject(new Error('disk I/O error'));
  });
}

export function suspendDatabase(page) {
  return page.evaluate(() => {
    for (const method of ['getAllAsync', 'getFirstAsync', 'runAsync']) {
      window.hushcardsConnection[method] = () => new Promise(() => {});
    }
  });
}
