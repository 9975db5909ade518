import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { type Prayer, PRAYERS } from '../../domain/prayer';
import { MAX_BACKLOG_COUNT } from '../../domain/prayer-log';
import { useLocalization } from '../../i18n';
import { prayerBacklogTable, useRows, useStore } from '../../store';
import { Button, Row, Sheet, Text, useRunAction } from '../../ui';
import { AmountField, createCountSchema, formatAmountInput } from '../amounts';
import { formatPrayerName } from '../prayer';
import { saveBacklog } from './prayer-log-actions';

interface BacklogSheetProps {
  isOpen: boolean;
  onClose(): void;
  onSaved(): void;
}

export function BacklogSheet({ isOpen, onClose, onSaved }: BacklogSheetProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const store = useStore();
  const runAction = useRunAction();
  const backlog = useRows(prayerBacklogTable);
  const { control, handleSubmit } = useForm<
    Record<Prayer, string>,
    unknown,
    Record<Prayer, number>
  >({
    resolver: zodResolver(
      z.record(z.enum(PRAYERS), createCountSchema(localization, MAX_BACKLOG_COUNT)),
    ),
    // Typed text stays while the sheet is closed, until the stored counts change.
    values: Object.fromEntries(
      PRAYERS.map((prayer) => [
        prayer,
        formatAmountInput(backlog.get(prayer)?.count ?? 0, localization),
      ]),
    ) as Record<Prayer, string>,
  });

  function submitCounts(counts: Record<Prayer, number>): void {
    saveBacklog(store, counts);
    onSaved();
  }

  return (
    <Sheet title={t('prayerLog.backlog.title')} isOpen={isOpen} onClose={onClose}>
      <Text variant="label" color="textMuted">
        {t('prayerLog.backlog.hint')}
      </Text>
      <Row style={styles.fields}>
        {PRAYERS.map((prayer) => (
          <View key={prayer} style={styles.field}>
            <AmountField
              control={control}
              name={prayer}
              kind="count"
              label={formatPrayerName(prayer, t)}
            />
          </View>
        ))}
      </Row>
      <Button label={t('common.save')} onPress={() => runAction(handleSubmit(submitCounts))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: '30%' },
});
