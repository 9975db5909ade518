import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, NumberStar, SPACING, Text, Touchable } from '../../../ui';

interface IndexRowProps {
  number: number;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onPress(): void;
}

/** A numbered row that opens the reader. */
export function IndexRow({ number, title, subtitle, trailing, onPress }: IndexRowProps): ReactNode {
  return (
    <>
      <Touchable label={`${title}, ${subtitle}`} onPress={() => onPress()} style={styles.row}>
        <NumberStar number={number} />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </Touchable>
      <Divider inset={SPACING.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
