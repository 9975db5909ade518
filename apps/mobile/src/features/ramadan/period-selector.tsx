import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { IconButton, Row, Text } from '../../ui';

interface PeriodSelectorProps {
  unit: 'year' | 'day';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

export function PeriodSelector({
  unit,
  title,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodSelectorProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={0}>
      <IconButton
        icon={CaretLeftIcon}
        size={20}
        isDirectional
        label={t(`ramadan.previous.${unit}`)}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text weight="semibold" align="center" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        icon={CaretRightIcon}
        size={20}
        isDirectional
        label={t(`ramadan.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
