import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppStack } from '../features/shell';

export { RouteErrorBoundary as ErrorBoundary } from '../features/shell';

// A screen that a link or a notification opens gets the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
    </AppStack>
  );
}
