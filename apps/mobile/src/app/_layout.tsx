import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppStack, BackgroundEffects } from '../features/shell';
import { isFeedHiddenValue, isOnboardedValue, useValue } from '../store';
import { Deferred } from '../ui';

export { RouteErrorBoundary as ErrorBoundary } from '../features/shell';

// A screen that a link or a notification opens gets the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };

/** A link or a notification must not open these while Wellbeing hides the community. */
const FEED_ROUTES = ['posts/new', 'posts/[postId]/index', 'posts/[postId]/edit'];

export default function RootLayout(): ReactNode {
  const isOnboarded = useValue(isOnboardedValue);
  const isFeedHidden = useValue(isFeedHiddenValue);

  return (
    <>
      <AppStack>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isFeedHidden}>
          {FEED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </AppStack>
      <Deferred>
        <BackgroundEffects />
      </Deferred>
    </>
  );
}
