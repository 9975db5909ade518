import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Card, Row, Skeleton, SPACING } from '../../../ui';

export function ProductGridSkeleton(): ReactNode {
  const { t } = useLocalization();
  const card = (
    <Card isPadded={false} style={styles.card}>
      <Skeleton height={170} radius={0} />
      <View style={styles.texts}>
        <Skeleton width="85%" height={14} />
        <Skeleton width="45%" height={18} />
      </View>
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex} gap={SPACING.md}>
          {card}
          {card}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  card: { flex: 1 },
  texts: { gap: SPACING.xl, padding: SPACING.lg },
});
