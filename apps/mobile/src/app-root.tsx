import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './features/shell';
import type { Services } from './services';

const routeContext = require.context('./app');

/** The whole app. Each entry point hands in its own `services`. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
