import type { DivineName } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Divider, ScriptureText, SPACING, Star, Text, Touchable } from '../../../ui';

export function NameRow({ name }: { name: DivineName }): ReactNode {
  const { language, formatDigits } = useLocalization();
  const title = language === 'ar' ? name.arabic : name.transliteration[language];
  const arabicName = (
    <ScriptureText
      size={26}
      color="primary"
      maxFontSizeMultiplier={1.3}
      style={language !== 'ar' && styles.arabic}
    >
      {name.arabic}
    </ScriptureText>
  );
  return (
    <>
      <Touchable
        label={`${title}, ${name.meaning[language]}`}
        onPress={() => router.push(`/names/${name.number}`)}
        style={styles.row}
      >
        <Star size={42} stroke="accent">
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
            {formatDigits(name.number)}
          </Text>
        </Star>
        <View style={styles.texts}>
          {language === 'ar' ? arabicName : <Text weight="semibold">{title}</Text>}
          <Text variant="label" color="textMuted">
            {name.meaning[language]}
          </Text>
        </View>
        {language !== 'ar' && arabicName}
      </Touchable>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  arabic: { maxWidth: '40%' },
});
