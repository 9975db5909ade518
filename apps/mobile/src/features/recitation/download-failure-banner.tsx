import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import type { DownloadFailure } from '../../tasks/recitation/recitation-downloader';
import { Banner, SPACING } from '../../ui';
import { useDownloader } from './use-downloads';

export function DownloadFailureBanner({ failure }: { failure: DownloadFailure }): ReactNode {
  const { t } = useLocalization();
  const downloader = useDownloader();

  function openPremium(): void {
    downloader.clearFailure();
    router.push('/premium');
  }

  const premiumAction = { label: t('recitation.seePremium'), onPress: openPremium };
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        message={t(`recitation.downloads.failures.${failure}`)}
        actions={failure === 'premiumRequired' ? [premiumAction] : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.sm },
});
