import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Holds a state in place of a list. It scrolls, so its action is within reach on a small phone. */
export function ListState({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
