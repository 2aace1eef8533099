import { ExpoRoot } from 'expo-router';

import { AppProviders } from './components/shell/AppProviders';

const routes = require.context('./app');

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
