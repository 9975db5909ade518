import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import type { DeliveryState } from '../../services/alerts';
import { Badge, Button, ListRow, SPACING, Text } from '../../ui';

const CHECK_ICONS = {
  permission: BellIcon,
  exactAlarms: AlarmIcon,
  sound: SpeakerHighIcon,
  alarmVolume: SlidersHorizontalIcon,
  battery: BatteryHighIcon,
};
const STATE_TONES = { allowed: 'primary', limited: 'accent', blocked: 'danger' } as const;

export interface DiagnosticRowProps {
  name: keyof typeof CHECK_ICONS;
  state: DeliveryState;
  onFix(): void;
}

export function DiagnosticRow({ name, state, onFix }: DiagnosticRowProps): ReactNode {
  const { t } = useLocalization();
  const tone = STATE_TONES[state];
  return (
    <View>
      <ListRow
        icon={CHECK_ICONS[name]}
        tone={tone}
        title={t(`alerts.checks.${name}.title`)}
        trailing={<Badge tone={tone} label={t(`alerts.diagnostics.states.${state}`)} />}
      />
      {state !== 'allowed' && (
        <View style={styles.fix}>
          <Text variant="label" color="textMuted">
            {t(`alerts.checks.${name}.problem`)}
          </Text>
          <Button variant="secondary" label={t(`alerts.checks.${name}.action`)} onPress={onFix} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
