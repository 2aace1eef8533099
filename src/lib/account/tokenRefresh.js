import { millisecondsInDay } from 'date-fns/constants';

import { ignoreRequestError } from '../../api/errors';
import { logError } from '../logging';

/**
 * Extends the session at each start and once a day afterwards, so that only an unused device is
 * signed out. Returns a function that stops.
 */
export function startTokenRefresh({ api, appState, clock, secureStore, session }) {
  let refreshedAt = 0;

  async function refreshToken() {
    const previousToken = session.getState().token;
    if (!previousToken || clock.now() - refreshedAt < millisecondsInDay) return;
    const response = await api.refreshSession().catch(ignoreRequestError);
    // The learner can sign out during the request.
    if (!response || session.getState().token !== previousToken) return;
    refreshedAt = clock.now();
    session.dispatch({ type: 'signedIn', ...response });
    await secureStore.writeToken(response.token);
  }

  refreshToken().catch(logError);
  return appState.subscribe((isForeground) => {
    if (isForeground) refreshToken().catch(logError);
  });
}
