import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { parseDomain } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import {
  Button,
  ChipGroup,
  IconButton,
  ListCard,
  Row,
  Screen,
  SPACING,
  StateView,
  SwitchRow,
  TextField,
} from '../../ui';
import { PermissionBanner } from './permission-banner';
import { RuleSwitchRow } from './rule-switch-row';
import { useRules } from './use-rules';

const RULE_TYPES = ['domain', 'allowedDomain'] as const;
const MAX_URL_LENGTH = 2048;

export function WebsitesScreen(): ReactNode {
  const { t } = useLocalization();
  const { rules, changeRules } = useRules();
  const [type, setType] = useState<(typeof RULE_TYPES)[number]>('domain');
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const domain = parseDomain(text);
  const listedRules = rules.filter((rule) => rule.type === type);

  const addRule = (): void => {
    setHasSubmitted(!domain);
    if (domain) changeRules({ saved: [{ type, value: domain, enabled: true }] }, () => setText(''));
  };

  return (
    <Screen title={t('wellbeing.websites.title')}>
      <PermissionBanner permission="accessibility" />
      <ChipGroup
        label={t('wellbeing.websites.title')}
        options={RULE_TYPES.map((value) => ({
          value,
          label: t(`wellbeing.websites.${value}.name`),
        }))}
        value={type}
        onChange={(value) => setType(value)}
      />
      <TextField
        label={t('wellbeing.websites.field')}
        placeholder="example.com"
        hint={domain ? t('wellbeing.websites.covers', { domain }) : undefined}
        error={hasSubmitted && !domain ? t('wellbeing.websites.invalid') : undefined}
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_URL_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addRule}
      />
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t(`wellbeing.websites.${type}.add`)}
        onPress={addRule}
      />
      {listedRules.length === 0 ? (
        <StateView
          icon={GlobeIcon}
          title={t('wellbeing.websites.empty')}
          message={t(`wellbeing.websites.${type}.emptyMessage`)}
        />
      ) : (
        <ListCard>
          {listedRules.map((rule) => (
            <Row key={rule.value} gap={0}>
              <View style={{ flex: 1, marginEnd: -SPACING.sm }}>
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
          ))}
        </ListCard>
      )}
      <ListCard>
        <RuleSwitchRow type="otherBrowsers" subtitle={t('wellbeing.websites.supportedBrowsers')} />
      </ListCard>
    </Screen>
  );
}
