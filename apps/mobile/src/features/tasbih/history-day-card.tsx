import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listDhikrCounts, type TasbihDay } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { Badge, Card, Row, SPACING, Text } from '../../ui';
import { useDhikrName } from './use-dhikr-name';

export function HistoryDayCard({ day }: { day: TasbihDay }): ReactNode {
  const { formatDate, formatNumber } = useLocalization();
  const getDhikrName = useDhikrName();
  return (
    <Card accessible style={styles.card}>
      <Row>
        <Text weight="semibold" style={styles.label}>
          {formatDate(day.date, 'full')}
        </Text>
        <Badge label={formatNumber(day.total)} />
      </Row>
      {listDhikrCounts(day).map(({ dhikrId, count }) => (
        <Row key={dhikrId}>
          <Text variant="label" color="textMuted" numberOfLines={2} style={styles.label}>
            {getDhikrName(dhikrId)}
          </Text>
          <Text variant="label" weight="medium" isTabular>
            {formatNumber(count)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  label: { flex: 1 },
});
