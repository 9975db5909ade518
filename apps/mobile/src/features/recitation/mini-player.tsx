import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getDisplayedAyah } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { PlayerBar } from './player-bar';
import { useRecitationSession } from './use-recitation-player';

/** The player above the tab bar. Its title opens the reader at the recited ayah. */
export function MiniPlayer(): ReactNode {
  const { t } = useLocalization();
  const session = useRecitationSession();
  if (!session) return null;

  const { surah, ayah } = session.position;
  const openReader = (): void => router.push(`/surah/${surah}?ayah=${getDisplayedAyah(ayah)}`);
  return (
    <PlayerBar
      session={session}
      titleAction={{ label: t('recitation.openReader'), onPress: openReader }}
    />
  );
}
