import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { SPACING, Text } from '../../../ui';

export function ReviewNotice(): ReactNode {
  const { t } = useLocalization();
  return (
    <Text variant="caption" color="textMuted" align="center" style={{ padding: SPACING.sm }}>
      {t('learning.reviewNotice')}
    </Text>
  );
}
