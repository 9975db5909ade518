import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Card, IconButton, ProgressBar, Row, SPACING, Text } from '../../../ui';
import type { TransferPhase } from './use-transfer';

interface TransferProgressProps {
  phase: TransferPhase;
  progress: number;
  onCancel(): void;
}

export function TransferProgress({ phase, progress, onCancel }: TransferProgressProps): ReactNode {
  const { t } = useLocalization();
  const label = t(`feed.composer.${phase}`);
  return (
    <Card isPadded={false}>
      <Row style={{ padding: SPACING.sm, paddingStart: SPACING.lg }}>
        <View style={{ flex: 1, gap: SPACING.sm }}>
          <Row>
            <Text variant="label" weight="medium" style={{ flex: 1 }}>
              {label}
            </Text>
            <Text variant="label" color="textMuted" isTabular>
              {t('feed.composer.percentage', { percentage: Math.round(progress * 100) })}
            </Text>
          </Row>
          <ProgressBar label={label} progress={progress} />
        </View>
        <IconButton icon={XIcon} size={20} label={t('common.cancel')} onPress={onCancel} />
      </Row>
    </Card>
  );
}
