import type { ReactNode } from 'react';
import { listEnabledValues } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { type IconSource, SwitchRow } from '../../ui';
import { useChangeRules, useRules } from './use-rules';

interface RuleSwitchRowProps {
  type: 'adult' | 'socialMedia' | 'otherBrowsers';
  icon: IconSource;
  subtitle?: string;
}

export function RuleSwitchRow({ type, ...rowProps }: RuleSwitchRowProps): ReactNode {
  const { t } = useLocalization();
  const rules = useRules();
  const changeRules = useChangeRules();
  return (
    <SwitchRow
      {...rowProps}
      title={t(`wellbeing.rules.${type}`)}
      isOn={listEnabledValues(rules, type).length > 0}
      onChange={(enabled) => changeRules({ saved: [{ type, value: '', enabled }] })}
    />
  );
}
