import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../ui';

/** Holds the search field and chips, which stay above a list. */
export function ListFilters({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.xs }}>
      {children}
    </View>
  );
}
