import { router } from 'expo-router';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useLocalization } from '../../i18n';
import type { PlaybackFailure } from '../../tasks/recitation/resolve-track';
import { Banner } from '../../ui';
import { useRecitationPlayer } from './use-recitation-player';

/** Leaves the controls on screen at large text. */
const MAX_HEIGHT_RATIO = 0.4;

type Recovery = Pick<ComponentProps<typeof Banner>, 'icon' | 'actions'>;

export function PlaybackFailureBanner({ failure }: { failure: PlaybackFailure }): ReactNode {
  const { t } = useLocalization();
  const { height } = useWindowDimensions();
  const player = useRecitationPlayer();

  function openPremium(): void {
    player.pause();
    router.push('/premium');
  }

  const retryAction = { label: t('common.retry'), onPress: player.resume };
  const downloadsAction = {
    label: t('recitation.downloads.title'),
    onPress: () => router.push('/downloads'),
  };
  const recoveries: Record<PlaybackFailure, Recovery> = {
    offline: { icon: WifiSlashIcon, actions: [retryAction, downloadsAction] },
    premiumRequired: {
      icon: CrownSimpleIcon,
      actions: [{ label: t('recitation.seePremium'), onPress: openPremium }],
    },
    unavailable: { actions: [retryAction] },
    noReciter: { actions: [retryAction] },
    notRecorded: {},
  };
  return (
    <ScrollView role="alert" aria-live="polite" style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
      <Banner
        title={t(`recitation.failures.${failure}.title`)}
        message={t(`recitation.failures.${failure}.message`)}
        {...recoveries[failure]}
      />
    </ScrollView>
  );
}
