import { router } from 'expo-router';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import type { WellbeingPermission } from '../../services/wellbeing';
import { Banner } from '../../ui';
import { useWellbeingStatus } from './queries';

/** Leads to the consent screen of `permission` while it is missing. */
export function PermissionBanner({ permission }: { permission: WellbeingPermission }): ReactNode {
  const { t } = useLocalization();
  if (useWellbeingStatus().data?.permissions[permission] !== false) return null;
  return (
    <Banner
      icon={ShieldWarningIcon}
      message={t(`wellbeing.permissions.${permission}.missing`)}
      actions={[
        {
          label: t(`wellbeing.permissions.${permission}.action`),
          onPress: () => router.push(`/wellbeing/consent?permission=${permission}`),
        },
      ]}
    />
  );
}
