import type { Letter } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../../i18n';
import { RADIUS, ScriptureText, SPACING, Text, Touchable, useTheme } from '../../../ui';

export function LetterTile({ letter }: { letter: Letter }): ReactNode {
  const { language } = useLocalization();
  const { colors } = useTheme();
  return (
    <Touchable
      label={letter.name[language]}
      onPress={() => router.push(`/makhraj/${letter.id}`)}
      style={[styles.tile, { backgroundColor: colors.primarySubtle }]}
    >
      <ScriptureText color="primary" align="center">
        {letter.glyph}
      </ScriptureText>
      <Text variant="caption" align="center">
        {letter.name[language]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
