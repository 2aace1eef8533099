import { ErrorState, Screen } from '../ui';

/** Takes the props of an expo-router ErrorBoundary. */
export function CrashScreen({ error, retry }) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
