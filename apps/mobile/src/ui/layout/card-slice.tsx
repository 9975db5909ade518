import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../components/divider';
import { useTheme } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={SPACING.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
