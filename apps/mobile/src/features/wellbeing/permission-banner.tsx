import { router } from 'expo-router';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLocalization } from '../../i18n';
import type { WellbeingPermission } from '../../services/wellbeing';
import { Banner } from '../../ui';
import { useWellbeingStatus } from './queries';

interface PermissionBannerProps extends Pick<ViewProps, 'style'> {
  permission: WellbeingPermission;
}

/** Leads to the consent screen of `permission` while it is missing. */
export function PermissionBanner({ permission, style }: PermissionBannerProps): ReactNode {
  const { t } = useLocalization();
  if (useWellbeingStatus().data?.permissions[permission] !== false) return null;
  return (
    <View style={style}>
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
    </View>
  );
}
