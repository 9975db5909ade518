import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Button, MIN_TOUCH_SIZE, Row, SPACING, Text, Touchable, useRunAction } from '../../ui';
import type { PurchaseActions } from './use-purchase-actions';
import { useStoreName } from './use-store-name';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** What both stores require beside a subscription: restore, the renewal terms and the legal pages. */
export function SubscriptionTerms({ actions }: { actions: PurchaseActions }): ReactNode {
  const { t, language } = useLocalization();
  const { apiUrl, device } = useServices();
  const runAction = useRunAction();
  const storeName = useStoreName();
  return (
    <View>
      <Button
        variant="plain"
        label={t('billing.restore')}
        isLoading={actions.restore.isPending}
        isDisabled={actions.purchase.isPending}
        onPress={actions.restore.mutate}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('billing.renewalTerms', { storeName })}
      </Text>
      <Row gap={0} style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            label={t(`billing.links.${page}`)}
            onPress={() => runAction(() => device.openUrl(`${apiUrl}/${page}?lang=${language}`))}
            style={styles.link}
          >
            <Text variant="caption" weight="semibold" color="primary">
              {t(`billing.links.${page}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
