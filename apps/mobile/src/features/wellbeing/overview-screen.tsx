import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Badge, ErrorState, ListSkeleton, Screen, SPACING } from '../../ui';
import { OverviewControls } from './overview-controls';
import { PermissionBanner } from './permission-banner';
import { ProtectionCard } from './protection-card';
import { usePinRecord, useWellbeingStatus } from './queries';
import { ScreenTimeCard } from './screen-time-card';

export function OverviewScreen(): ReactNode {
  const { t } = useLocalization();
  const { data: status, isError, refetch } = useWellbeingStatus();
  const hasPin = Boolean(usePinRecord().data);
  return (
    <Screen
      title={t('wellbeing.title')}
      actions={
        hasPin && (
          <View style={{ marginEnd: SPACING.md }}>
            <Badge icon={LockIcon} label={t('wellbeing.pin.isOn')} />
          </View>
        )
      }
    >
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {!isError && !status && <ListSkeleton />}
      {!isError && status && (
        <>
          <ProtectionCard status={status} />
          {status.permissions.usage ? <ScreenTimeCard /> : <PermissionBanner permission="usage" />}
          <OverviewControls status={status} />
        </>
      )}
    </Screen>
  );
}
