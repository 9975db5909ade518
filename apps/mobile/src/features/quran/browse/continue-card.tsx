import { router } from 'expo-router';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateKhatmDay } from '../../../domain/khatm';
import { getJuzNumber, getSurah } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { khatmPlanValue, lastReadValue, useToday, useValue } from '../../../store';
import {
  FeatureCard,
  Icon,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  ScriptureText,
  SPACING,
  Star,
  Text,
  Touchable,
} from '../../../ui';
import { openReader } from '../open-reader';

const FIRST_AYAH = { surah: 1, ayah: 1 };

/** The last-read position, and today's progress in the khatm plan. */
export function ContinueCard(): ReactNode {
  const { t, language } = useLocalization();
  const lastRead = useValue(lastReadValue);
  const plan = useValue(khatmPlanValue);
  const today = useToday();

  const reference = lastRead ?? FIRST_AYAH;
  const { names } = getSurah(reference.surah);
  const heading = t(lastRead ? 'quran.continueReading' : 'quran.startReading');
  const position = t('quran.position', { ayah: reference.ayah, juz: getJuzNumber(reference) });
  const day = plan && calculateKhatmDay(plan, today);
  const khatmText = day
    ? t(`quran.khatm.statuses.${day.status}`, { ...day })
    : t('quran.khatm.invite');

  return (
    <FeatureCard style={styles.card}>
      <Touchable
        label={`${heading}, ${names[language]}, ${position}`}
        onPress={() => openReader(lastRead ?? { surah: FIRST_AYAH.surah })}
        style={styles.reading}
      >
        <View style={styles.fill}>
          <Text variant="label" color="gold">
            {heading}
          </Text>
          <Text variant="heading" color="onImage">
            {names[language]}
          </Text>
          <Text variant="label" color="onImage">
            {position}
          </Text>
        </View>
        {language === 'ar' ? (
          <Star size={64} stroke="gold" strokeOpacity={0.7}>
            <Icon icon={BookOpenTextIcon} size={28} color="gold" weight="duotone" />
          </Star>
        ) : (
          <ScriptureText size={34} color="onImage" allowFontScaling={false}>
            {names.ar}
          </ScriptureText>
        )}
      </Touchable>
      <Touchable
        label={`${t('quran.khatm.title')}, ${khatmText}`}
        onPress={() => router.push('/khatm')}
        style={styles.khatm}
      >
        {day && (
          <ProgressBar
            label={khatmText}
            color="gold"
            progress={day.status === 'complete' ? 1 : day.readPageCount / day.targetPageCount}
          />
        )}
        <Row>
          <Text
            variant="label"
            weight="medium"
            color={day ? 'onImage' : 'gold'}
            style={styles.fill}
          >
            {khatmText}
          </Text>
          <Icon icon={CaretRightIcon} size={16} color="gold" isDirectional />
        </Row>
      </Touchable>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  reading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  khatm: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
