import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n';
import { useForegroundListener, useServices } from '../../services';
import { Button, SPACING, StateView, useRunAction, useTheme } from '../../ui';
import { useReschedule } from './use-reschedule';

const STAGE_ICONS = { permission: BellRingingIcon, exactAlarms: AlarmIcon };

/** The onboarding screen that asks for notifications, and then for exact alarms where needed. */
export function NotificationPermissionStep({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { notificationScheduler, deliverySettings } = useServices();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const reschedule = useReschedule();
  const [stage, setStage] = useState<keyof typeof STAGE_ICONS>('permission');

  const needsExactAlarms = async (): Promise<boolean> =>
    (await deliverySettings.getStates()).exactAlarms === 'blocked';

  async function requestAccess(): Promise<void> {
    if (stage === 'exactAlarms') return deliverySettings.openSetting('exactAlarms');

    const isGranted = (await notificationScheduler.requestPermission()) === 'granted';
    void reschedule();
    if (isGranted && (await needsExactAlarms())) setStage('exactAlarms');
    else onDone();
  }

  useForegroundListener(() =>
    runAction(async () => {
      if (stage === 'exactAlarms' && !(await needsExactAlarms())) onDone();
    }),
  );

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <StateView
          icon={STAGE_ICONS[stage]}
          title={t(`alerts.onboarding.${stage}.title`)}
          message={t(`alerts.onboarding.${stage}.message`)}
        />
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t(`alerts.checks.${stage}.action`)}
          onPress={() => runAction(requestAccess)}
        />
        <Button variant="plain" label={t('alerts.onboarding.skip')} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
