import type { DivineName } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getAyahText } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import {
  Button,
  Card,
  FeatureCard,
  ScriptureText,
  SectionTitle,
  SPACING,
  Star,
  Text,
} from '../../../ui';
import { SourceLine } from '../source-line';

export function NameDetails({ name }: { name: DivineName }): ReactNode {
  const { t, language } = useLocalization();
  const { arabic, transliteration, meaning, occurrence } = name;
  const isPhrase = arabic.includes(' ');
  return (
    <>
      <FeatureCard style={styles.card}>
        <Star size={236} stroke="gold" strokeOpacity={0.4}>
          <Star size={212} stroke="gold" strokeOpacity={0.8}>
            <ScriptureText
              size={isPhrase ? 30 : 48}
              color="gold"
              align="center"
              allowFontScaling={false}
              style={styles.name}
            >
              {arabic}
            </ScriptureText>
          </Star>
        </Star>
        {language !== 'ar' && (
          <Text role="heading" variant="title" color="onImage" align="center">
            {transliteration[language]}
          </Text>
        )}
        <Text variant="heading" weight="regular" color="onImage" align="center">
          {meaning[language]}
        </Text>
      </FeatureCard>
      {occurrence && (
        <>
          <SectionTitle>{t('library.names.inQuran')}</SectionTitle>
          <Card>
            <ScriptureText size={24}>{getAyahText(occurrence)}</ScriptureText>
            <SourceLine quran={occurrence} />
            <Button
              variant="secondary"
              label={t('library.names.openAyah')}
              onPress={() => router.push(`/surah/${occurrence.surah}?ayah=${occurrence.ayah}`)}
            />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  name: { maxWidth: 180 },
});
