import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the space to leave for the home indicator: none inside a tab, whose bar covers it. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTab ? 0 : bottom;
}
