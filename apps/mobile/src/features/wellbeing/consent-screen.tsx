import { Redirect, useLocalSearchParams } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useLocalization } from '../../i18n';
import { WELLBEING_PERMISSIONS } from '../../services/wellbeing';
import {
  Banner,
  Button,
  Card,
  IconTile,
  navigateBack,
  Row,
  Screen,
  SPACING,
  StateView,
  Text,
  useRunAction,
} from '../../ui';
import { useWellbeingServices, useWellbeingStatus } from './queries';

const ICONS = { accessibility: ShieldCheckIcon, usage: ChartBarIcon, doNotDisturb: BellSlashIcon };

/** The disclosure that Google Play requires before each permission is requested. */
export function ConsentScreen(): ReactNode {
  const { t } = useLocalization();
  const { wellbeing } = useWellbeingServices();
  const status = useWellbeingStatus();
  const runAction = useRunAction();
  const permission = z
    .enum(WELLBEING_PERMISSIONS)
    .safeParse(useLocalSearchParams().permission).data;
  if (!permission) return <Redirect href="/wellbeing" />;

  const title = t(`wellbeing.permissions.${permission}.title`);
  if (status.data?.permissions[permission]) {
    return (
      <Screen title={title}>
        <StateView
          icon={CheckCircleIcon}
          title={t('wellbeing.consent.granted')}
          message={t('wellbeing.consent.privacy')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  const openSettings = (): void =>
    runAction(() => wellbeing.openPermissionSettings(permission).then(() => status.refetch()));
  return (
    <Screen title={title}>
      <Card>
        <Row gap={SPACING.md}>
          <IconTile icon={ICONS[permission]} size={48} />
          <Text weight="semibold" style={{ flex: 1 }}>
            {t('wellbeing.consent.privacy')}
          </Text>
        </Row>
        <Text>{t(`wellbeing.permissions.${permission}.reason`)}</Text>
      </Card>
      {permission === 'accessibility' && <Banner message={t('wellbeing.consent.bankingApps')} />}
      <Banner message={t('wellbeing.consent.canBeTurnedOff')} />
      <Text variant="label" color="textMuted">
        {t(`wellbeing.permissions.${permission}.steps`)}
      </Text>
      {/* These scroll with the text, so that a small screen shows all of it before the consent. */}
      <View style={{ marginTop: 'auto' }}>
        <Button label={t('wellbeing.consent.agree')} onPress={openSettings} />
        <Button variant="plain" label={t('wellbeing.consent.decline')} onPress={navigateBack} />
      </View>
    </Screen>
  );
}
