import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView, RADIUS, ScriptureText, SPACING, useTheme } from '../../../ui';

/** Arabic letters or words, in reading order from the right in every language. */
export function ExampleTiles({ examples }: { examples: readonly string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <DirectionView direction="rtl" style={styles.tiles}>
      {examples.map((example, index) => (
        <View key={index} style={[styles.tile, { backgroundColor: colors.accentSubtle }]}>
          <ScriptureText size={32} align="center">
            {example}
          </ScriptureText>
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  // Six tiles fit in a row at every screen width.
  tile: { minWidth: '14.5%', borderRadius: RADIUS.small },
});
