import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { IconButton, Row, Text } from '../../ui';

interface PeriodHeaderProps {
  period: 'week' | 'month';
  title: string;
  subtitle?: string;
  isNextDisabled?: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function PeriodHeader({
  period,
  title,
  subtitle,
  isNextDisabled,
  onPrevious,
  onNext,
}: PeriodHeaderProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={0}>
      <IconButton
        icon={CaretLeftIcon}
        size={20}
        isDirectional
        label={t(`calendar.previous.${period}`)}
        onPress={onPrevious}
      />
      <View aria-live="polite" style={{ flex: 1 }}>
        <Text role="heading" weight="semibold" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={CaretRightIcon}
        size={20}
        isDirectional
        label={t(`calendar.next.${period}`)}
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </Row>
  );
}
