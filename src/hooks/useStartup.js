import Feather from '@expo/vector-icons/Feather';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import * as Font from 'expo-font';
import { useEffect, useState } from 'react';

import { createRuntime, startRuntime } from '../lib/runtime';

const FONT_FILES = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

/** Loads the fonts, opens the database and starts the background work. */
export function useStartup(services) {
  const [{ runtime, error }, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    Promise.all([createRuntime(services), Font.loadAsync(FONT_FILES)]).then(
      ([createdRuntime]) => setResult({ runtime: createdRuntime }),
      (startupError) => setResult({ error: startupError }),
    );
  }, [services, attemptCount]);

  useEffect(() => runtime && startRuntime(runtime), [runtime]);

  return { runtime, error, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
