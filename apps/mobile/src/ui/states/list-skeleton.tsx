import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Row } from '../components/row';
import { SPACING } from '../theme/tokens';
import { Skeleton } from './skeleton';

/** The loading state of a list whose rows have an icon and two lines. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: SPACING.xl, padding: SPACING.lg }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={SPACING.md}>
          <Skeleton width={40} height={40} />
          <View style={{ flex: 1, gap: SPACING.sm }}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </Row>
      ))}
    </View>
  );
}
