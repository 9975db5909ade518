import { router } from 'expo-router';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { WellbeingStatus } from '../../services/wellbeing';
import { Banner, Button, Card, IconTile, Row, SPACING, Text } from '../../ui';

export function ProtectionCard({
  status: { permissions, lastOffMs },
}: {
  status: WellbeingStatus;
}): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const tz = useServices().device.getTimeZone();

  if (!permissions.accessibility) {
    return (
      <Card style={{ gap: SPACING.md }}>
        <Row gap={SPACING.md}>
          <IconTile icon={ShieldWarningIcon} tone="accent" size={48} />
          <View style={{ flex: 1 }}>
            <Text role="heading" variant="heading">
              {t('wellbeing.protection.off')}
            </Text>
            <Text variant="label" color="textMuted">
              {t('wellbeing.permissions.accessibility.missing')}
            </Text>
          </View>
        </Row>
        <Button
          label={t('wellbeing.permissions.accessibility.action')}
          onPress={() => router.push('/wellbeing/consent?permission=accessibility')}
        />
      </Card>
    );
  }
  const lastOff = lastOffMs === null ? null : new Date(lastOffMs);
  const message = lastOff
    ? t('wellbeing.protection.lastOff', {
        date: formatDate(getLocalDate(lastOff, tz), 'dayMonth'),
        time: formatTime(lastOff, tz),
      })
    : t('wellbeing.consent.privacy');
  return (
    <Banner
      tone="primary"
      icon={ShieldCheckIcon}
      title={t('wellbeing.protection.on')}
      message={message}
    />
  );
}
