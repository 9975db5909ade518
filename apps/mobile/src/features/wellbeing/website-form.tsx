import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { parseDomain, WEBSITE_RULE_TYPES, type WebsiteRuleType } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Button, TextField } from '../../ui';
import { useChangeRules } from './use-rules';

const MAX_URL_LENGTH = 2048;

/** Adds a rule of `type`, which replaces an opposite rule for the same domain. */
export function WebsiteForm({ type }: { type: WebsiteRuleType }): ReactNode {
  const { t } = useLocalization();
  const { toaster } = useServices();
  const changeRules = useChangeRules();
  const [text, setText] = useState('');
  const [wasRejected, setWasRejected] = useState(false);
  const domain = parseDomain(text);

  function addRule(): void {
    setWasRejected(!domain);
    if (!domain) return;
    const deleted = WEBSITE_RULE_TYPES.map((ruleType) => ({ type: ruleType, value: domain }));
    changeRules({ deleted, saved: [{ type, value: domain, enabled: true }] }, () => {
      setText('');
      toaster.showSuccess(t('wellbeing.websites.added', { domain }));
    });
  }

  return (
    <>
      <TextField
        label={t('wellbeing.websites.field')}
        placeholder="example.com"
        hint={domain ? t('wellbeing.websites.covers', { domain }) : undefined}
        error={wasRejected && !domain ? t('wellbeing.websites.invalid') : undefined}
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
    </>
  );
}
