import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Prayer } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { prayerSettingsValue, preAlertMinutesValue, useStore, useValue } from '../../store';
import { ChipGroup, OptionList, SectionTitle, SPACING } from '../../ui';
import { ALERT_TYPE_ICONS } from './alert-type-icons';

const ALERT_TYPE_ORDER = ['azan', 'silent', 'off'] as const;
const PRE_ALERT_MINUTES = [0, 5, 10, 15, 20, 30, 45, 60];

/** The alert type of `prayer`, and the optional alert before it. */
export function PrayerAlertOptions({ prayer }: { prayer: Prayer }): ReactNode {
  const { t, formatDuration } = useLocalization();
  const { platform } = useServices().device;
  const store = useStore();
  const { alerts } = useValue(prayerSettingsValue);
  const preAlertMinutes = useValue(preAlertMinutesValue);
  return (
    <View style={{ gap: SPACING.sm }}>
      <OptionList
        label={t('alerts.alertType')}
        options={ALERT_TYPE_ORDER.map((value) => ({
          value,
          label: t(`alerts.types.${value}`),
          description: value === 'azan' ? t(`alerts.azanHints.${platform}`) : undefined,
          icon: ALERT_TYPE_ICONS[value],
        }))}
        value={alerts[prayer]}
        onChange={(alertType) =>
          store.updateValue(prayerSettingsValue, { alerts: { ...alerts, [prayer]: alertType } })
        }
      />
      <SectionTitle>{t('alerts.preAlert')}</SectionTitle>
      <ChipGroup
        label={t('alerts.preAlert')}
        options={PRE_ALERT_MINUTES.map((value) => ({
          value,
          label: value === 0 ? t('alerts.noPreAlert') : formatDuration(value),
        }))}
        value={preAlertMinutes[prayer]}
        onChange={(minutes) => store.updateValue(preAlertMinutesValue, { [prayer]: minutes })}
      />
    </View>
  );
}
