import { LegendList } from '@legendapp/list/react-native';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRuleId, WEBSITE_RULE_TYPES, type WebsiteRuleType } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { CardSlice, ChipGroup, Screen, SPACING, StateView, Text } from '../../ui';
import { PermissionBanner } from './permission-banner';
import { useRules } from './use-rules';
import { WebsiteForm } from './website-form';
import { WebsiteRow } from './website-row';

const ESTIMATED_ROW_HEIGHT = 57;

export function WebsitesScreen(): ReactNode {
  const { t, direction } = useLocalization();
  const rules = useRules();
  const [type, setType] = useState<WebsiteRuleType>('domain');
  const listedRules = useMemo(
    () =>
      rules
        .filter((rule) => rule.type === type)
        .sort((first, second) => (first.value < second.value ? -1 : 1)),
    [rules, type],
  );
  const title = t('wellbeing.websites.title');

  return (
    <Screen title={title} isScrollable={false}>
      <LegendList
        testID="website-list"
        data={listedRules}
        rtl={direction === 'rtl'}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRuleId}
        extraData={listedRules}
        renderItem={({ item, index }) => (
          <View style={styles.gutters}>
            <CardSlice isFirst={index === 0} isLast={index === listedRules.length - 1}>
              <WebsiteRow rule={item} />
            </CardSlice>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChipGroup<WebsiteRuleType>
              label={title}
              options={WEBSITE_RULE_TYPES.map((value) => ({
                value,
                label: t(`wellbeing.websites.${value}.name`),
              }))}
              value={type}
              onChange={setType}
            />
            <WebsiteForm type={type} />
            <PermissionBanner permission="accessibility" />
          </View>
        }
        ListEmptyComponent={
          <StateView
            icon={GlobeIcon}
            title={t('wellbeing.websites.empty')}
            message={t(`wellbeing.websites.${type}.emptyMessage`)}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Text variant="label" color="textMuted">
              {t('wellbeing.websites.supportedBrowsers')}
            </Text>
          </View>
        }
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  gutters: { paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.lg },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
