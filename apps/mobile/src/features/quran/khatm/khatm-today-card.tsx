import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KhatmDay } from '../../../domain/khatm';
import { getPageStart } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { FeatureCard, ProgressBar, SPACING, Text } from '../../../ui';
import { useReferenceFormatter } from '../use-reference-formatter';

export function KhatmTodayCard({ day }: { day: KhatmDay }): ReactNode {
  const { t } = useLocalization();
  const { formatNamedReference } = useReferenceFormatter();
  const statusText = t(`quran.khatm.statuses.${day.status}`, { ...day });
  return (
    <FeatureCard style={styles.card}>
      <View>
        <Text variant="label" color="gold">
          {t('common.today')}
        </Text>
        <Text variant="title" color="onImage">
          {day.firstPage === day.lastPage
            ? t('quran.page', { number: day.firstPage })
            : t('quran.khatm.pageRange', { ...day })}
        </Text>
        <Text variant="label" color="onImage">
          {t('quran.khatm.from', { reference: formatNamedReference(getPageStart(day.firstPage)) })}
        </Text>
      </View>
      <ProgressBar
        label={statusText}
        color="gold"
        progress={day.readPageCount / day.targetPageCount}
      />
      <Text variant="label" weight="medium" color="onImage">
        {statusText}
      </Text>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
