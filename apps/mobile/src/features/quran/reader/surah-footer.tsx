import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah, SURAH_COUNT } from '../../../domain/quran';
import type { Translation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Button, SPACING, Text } from '../../../ui';
import { useCreditFormatter } from '../translations/translation-labels';

interface SurahFooterProps {
  surah: number;
  translation: Translation | null;
  onNext(): void;
}

export function SurahFooter({ surah, translation, onNext }: SurahFooterProps): ReactNode {
  const { t, language } = useLocalization();
  const formatCredit = useCreditFormatter();
  const credits = [
    t('quran.reader.textCredit'),
    ...(translation ? [translation.title, formatCredit(translation)] : []),
  ];
  return (
    <View style={styles.footer}>
      {surah < SURAH_COUNT && (
        <Button
          variant="secondary"
          label={t('quran.reader.nextSurah', { name: getSurah(surah + 1).names[language] })}
          onPress={onNext}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {credits.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, padding: SPACING.lg },
});
