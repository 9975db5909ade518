import type { DivineName } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Divider, NumberStar, ScriptureText, SPACING, Text, Touchable } from '../../../ui';

export function NameRow({ name }: { name: DivineName }): ReactNode {
  const { language } = useLocalization();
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
        <NumberStar number={name.number} />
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
