import { router } from 'expo-router';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useLocalization } from '../../i18n';
import type { PlaybackFailure } from '../../tasks/recitation/resolve-track';
import { Banner } from '../../ui';
import { useRecitationPlayer } from './use-recitation-player';

/** Leaves the controls on screen at large text. */
const MAX_HEIGHT_RATIO = 0.4;

export function PlaybackFailureBanner({ failure }: { failure: PlaybackFailure }): ReactNode {
  const { t } = useLocalization();
  const { height } = useWindowDimensions();
  const player = useRecitationPlayer();
  const offlineActions = [
    { label: t('common.retry'), onPress: player.resume },
    { label: t('recitation.downloads.title'), onPress: () => router.push('/downloads') },
  ];
  return (
    <ScrollView role="alert" aria-live="polite" style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
      <Banner
        title={t(`recitation.failures.${failure}.title`)}
        message={t(`recitation.failures.${failure}.message`)}
        {...(failure === 'offline' && { icon: WifiSlashIcon, actions: offlineActions })}
      />
    </ScrollView>
  );
}
