import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface PeriodHeaderProps {
  period: 'day' | 'week' | 'month' | 'year';
  title: string;
  subtitle?: string;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function PeriodHeader({
  period,
  title,
  subtitle,
  isPreviousDisabled,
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
        label={t(`common.previousPeriod.${period}`)}
        isDisabled={isPreviousDisabled}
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
        label={t(`common.nextPeriod.${period}`)}
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </Row>
  );
}
