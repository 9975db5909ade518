import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Card, Skeleton, SPACING } from '../../ui';

export function CardSkeleton(): ReactNode {
  const { t } = useLocalization();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: SPACING.lg }}
    >
      <Skeleton width="40%" height={24} />
      <Skeleton width="100%" height={40} />
      <Skeleton width="90%" height={14} />
      <Skeleton width="35%" height={12} />
    </Card>
  );
}
