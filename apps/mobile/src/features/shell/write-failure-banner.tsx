import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n';
import { useHasWriteFailed, useStore } from '../../store';
import { Banner, SPACING } from '../../ui';

export function WriteFailureBanner(): ReactNode {
  const { t } = useLocalization();
  const { writer } = useStore();
  const insets = useSafeAreaInsets();
  if (!useHasWriteFailed()) return null;
  return (
    <View style={{ padding: SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }}>
      <Banner
        tone="danger"
        icon={WarningIcon}
        message={t('common.store.writeFailed')}
        actions={[{ label: t('common.retry'), onPress: () => void writer.flush() }]}
      />
    </View>
  );
}
