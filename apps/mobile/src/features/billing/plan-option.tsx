import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '../../domain/entitlement';
import { useLocalization } from '../../i18n';
import { Badge, Icon, RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';

export const PLAN_OPTION_HEIGHT = 60;

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ offer, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { t, joinDetails } = useLocalization();
  const { colors } = useTheme();
  const { period, displayPrice, savingPercent } = offer;
  const name = t(`billing.plans.${period}.name`);
  const savingText = savingPercent > 0 && t('billing.saving', { savingPercent });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinDetails(name, displayPrice, savingText)}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: isSelected ? colors.primarySubtle : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {isSelected ? (
        <Icon icon={CheckCircleIcon} color="primary" weight="fill" />
      ) : (
        <Icon icon={CircleIcon} color="textMuted" />
      )}
      <Row style={styles.details}>
        <Row style={styles.name}>
          <Text weight="medium">{name}</Text>
          {savingText && <Badge label={savingText} tone="accent" />}
        </Row>
        <Text variant="heading" isTabular>
          {displayPrice}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  details: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { flexShrink: 1, flexWrap: 'wrap' },
});
