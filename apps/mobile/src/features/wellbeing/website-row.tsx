import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlockRule } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { IconButton, Row, SPACING, SwitchRow } from '../../ui';
import { useChangeRules } from './use-rules';

export function WebsiteRow({ rule }: { rule: BlockRule }): ReactNode {
  const { t } = useLocalization();
  const changeRules = useChangeRules();
  return (
    <Row gap={0}>
      <View style={styles.switch}>
        <SwitchRow
          title={rule.value}
          isOn={rule.enabled}
          onChange={(enabled) => changeRules({ saved: [{ ...rule, enabled }] })}
        />
      </View>
      <IconButton
        icon={TrashIcon}
        size={20}
        color="textMuted"
        label={t('wellbeing.websites.remove', { domain: rule.value })}
        onPress={() => changeRules({ deleted: [rule] })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { flex: 1, marginEnd: -SPACING.sm },
});
