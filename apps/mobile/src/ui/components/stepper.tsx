import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import { RADIUS } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shows a plus sign on positive values. */
  isSigned?: boolean;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  isSigned = false,
  onChange,
}: StepperProps): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { colors } = useTheme();
  const positiveSign = isSigned && value > 0 ? '+' : '';
  return (
    <Row gap={0} style={{ backgroundColor: colors.primarySubtle, borderRadius: RADIUS.button }}>
      <IconButton
        icon={MinusIcon}
        size={18}
        color="primary"
        weight="bold"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text weight="semibold" align="center" isTabular aria-live="polite" style={{ minWidth: 32 }}>
        {(value < 0 ? '−' : positiveSign) + formatDigits(Math.abs(value))}
      </Text>
      <IconButton
        icon={PlusIcon}
        size={18}
        color="primary"
        weight="bold"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}
