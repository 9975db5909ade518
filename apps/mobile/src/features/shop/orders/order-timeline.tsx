import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTimeline } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Card, Icon, RADIUS, SPACING, Text, useTheme } from '../../../ui';
import type { Order } from '../queries';
import { STATUS_STYLES } from './status-styles';
import { useFormatInstant } from './use-format-instant';

const MARKER_SIZE = 32;

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const formatInstant = useFormatInstant();
  const steps = createTimeline(order.history);
  return (
    <Card role="list" style={styles.card}>
      {steps.map(({ status, occurredAt }, index) => {
        const nextStep = steps[index + 1];
        const title = t(`shop.statuses.${status}`);
        const isCancellation = status === 'cancelled';
        const reachedColor = isCancellation ? colors.danger : colors.primary;
        return (
          <View key={status} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View
                style={[
                  styles.marker,
                  { backgroundColor: occurredAt ? reachedColor : colors.border },
                ]}
              >
                <Icon
                  icon={STATUS_STYLES[status].icon}
                  size={18}
                  color={occurredAt ? 'onPrimary' : 'textMuted'}
                />
              </View>
              {nextStep && (
                <View
                  style={[
                    styles.line,
                    { backgroundColor: nextStep.occurredAt ? colors.primary : colors.border },
                  ]}
                />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.spaced]}>
              <Text
                weight={occurredAt ? 'semibold' : 'regular'}
                color={occurredAt ? 'text' : 'textMuted'}
                aria-label={occurredAt ? undefined : t('shop.orders.futureStep', { step: title })}
              >
                {title}
              </Text>
              {occurredAt && (
                <Text variant="label" color="textMuted">
                  {formatInstant(occurredAt)}
                </Text>
              )}
              {isCancellation && order.cancelReason && (
                <Text variant="label" color="danger">
                  {t(`shop.cancelReasons.${order.cancelReason}`)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  line: { flex: 1, width: 2, minHeight: SPACING.lg },
  texts: { flex: 1, paddingTop: SPACING.xs },
  spaced: { paddingBottom: SPACING.md },
});
