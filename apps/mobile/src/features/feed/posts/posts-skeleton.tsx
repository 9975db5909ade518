import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Card, RADIUS, Row, Skeleton, SPACING } from '../../../ui';

export function PostsSkeleton({ postCount }: { postCount: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: SPACING.md }}
    >
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} style={{ gap: SPACING.md }}>
          <Row gap={SPACING.md}>
            <Skeleton width={40} height={40} radius={RADIUS.pill} />
            <View style={{ flex: 1, gap: SPACING.sm }}>
              <Skeleton width="50%" height={14} />
              <Skeleton width="25%" height={10} />
            </View>
          </Row>
          <Skeleton height={14} />
          <Skeleton width="70%" height={14} />
          {index === 0 && <Skeleton height={200} />}
        </Card>
      ))}
    </View>
  );
}
