import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { type Prayer, PRAYERS } from '../../domain/prayer';
import { MAX_BACKLOG_COUNT } from '../../domain/prayer-log';
import { useLocalization } from '../../i18n';
import { prayerBacklogTable, useStore } from '../../store';
import { Button, Row, Text, useRunAction } from '../../ui';
import { AmountField, createCountSchema, formatAmountInput } from '../amounts';

export function BacklogForm({ onSaved }: { onSaved(): void }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const store = useStore();
  const runAction = useRunAction();
  const { control, handleSubmit } = useForm<
    Record<Prayer, string>,
    unknown,
    Record<Prayer, number>
  >({
    resolver: zodResolver(
      z.record(z.enum(PRAYERS), createCountSchema(localization, MAX_BACKLOG_COUNT)),
    ),
    defaultValues: Object.fromEntries(
      PRAYERS.map((prayer) => [
        prayer,
        formatAmountInput(store.getRow(prayerBacklogTable, prayer)?.count ?? 0, localization),
      ]),
    ),
  });

  function saveBacklog(counts: Record<Prayer, number>): void {
    store.runTransaction(() => {
      for (const prayer of PRAYERS)
        store.setRow(prayerBacklogTable, prayer, { count: counts[prayer] });
    });
    onSaved();
  }

  return (
    <>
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
              label={t(`prayer.names.${prayer}`)}
            />
          </View>
        ))}
      </Row>
      <Button label={t('common.save')} onPress={() => runAction(handleSubmit(saveBacklog))} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: '30%' },
});
