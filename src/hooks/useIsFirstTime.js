import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';
import { logError } from '../lib/logging';

/** Returns true only in the first component on this device that asks for `flagName`. */
export function useIsFirstTime(flagName) {
  const { preferences } = useRuntime();
  const [isFirstTime, setIsFirstTime] = useState(false);

  useEffect(() => {
    async function claimFlag() {
      if (await preferences.getFlag(flagName)) return;
      setIsFirstTime(true);
      await preferences.setFlag(flagName, true);
    }
    claimFlag().catch(logError);
  }, [preferences, flagName]);

  return isFirstTime;
}
