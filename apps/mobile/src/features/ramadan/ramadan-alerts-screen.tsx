import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { HourglassLowIcon } from 'phosphor-react-native/src/icons/HourglassLow';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { ramadanAlertsValue, useStore, useValue } from '../../store';
import { ListCard, type Option, Screen, SelectRow, SPACING, SwitchRow, Text } from '../../ui';
import { AlertDiagnosticsRow, AlertsBanner } from '../alerts';

const SEHRI_WAKE_MINUTES = [0, 30, 45, 60, 75, 90, 120];
const SEHRI_END_MINUTES = [0, 5, 10, 15, 20];

export function RamadanAlertsScreen(): ReactNode {
  const { t, formatDuration } = useLocalization();
  const { platform } = useServices().device;
  const store = useStore();
  const alerts = useValue(ramadanAlertsValue);
  const createOption = (minutes: number): Option<number> => ({
    value: minutes,
    label:
      minutes === 0
        ? t('alerts.types.off')
        : t('ramadan.alerts.beforeSehriEnd', { duration: formatDuration(minutes) }),
  });

  return (
    <Screen title={t('ramadan.alerts.title')} subtitle={t('ramadan.alerts.subtitle')}>
      <AlertsBanner />
      <ListCard>
        <SelectRow
          icon={AlarmIcon}
          title={t('ramadan.alerts.sehriWake')}
          options={SEHRI_WAKE_MINUTES.map(createOption)}
          value={alerts.sehriWakeMinutes}
          onChange={(sehriWakeMinutes) =>
            store.updateValue(ramadanAlertsValue, { sehriWakeMinutes })
          }
        />
      </ListCard>
      <Text variant="label" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        {t(`alerts.alarmHints.${platform}`)}
      </Text>
      <ListCard>
        <SelectRow
          icon={HourglassLowIcon}
          title={t('ramadan.alerts.sehriEnd')}
          options={SEHRI_END_MINUTES.map(createOption)}
          value={alerts.sehriEndMinutes}
          onChange={(sehriEndMinutes) => store.updateValue(ramadanAlertsValue, { sehriEndMinutes })}
        />
        <SwitchRow
          icon={SunHorizonIcon}
          title={t('prayer.names.iftar')}
          subtitle={t('ramadan.alerts.iftarHint')}
          isOn={alerts.isIftarEnabled}
          onChange={(isIftarEnabled) => store.updateValue(ramadanAlertsValue, { isIftarEnabled })}
        />
      </ListCard>
      <ListCard>
        <AlertDiagnosticsRow />
      </ListCard>
    </Screen>
  );
}
