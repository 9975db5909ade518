import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n';
import type { RecitationSession } from '../../tasks/recitation/recitation-player';
import { Icon, MIN_TOUCH_SIZE, RADIUS, Touchable, useTheme } from '../../ui';
import { useRecitationPlayer } from './use-recitation-player';

export function PlayButton({ status }: Pick<RecitationSession, 'status'>): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const player = useRecitationPlayer();
  const isActive = status === 'playing' || status === 'loading';
  return (
    <Touchable
      label={t(isActive ? 'recitation.pause' : 'recitation.play')}
      aria-busy={status === 'loading'}
      onPress={isActive ? player.pause : player.resume}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon icon={isActive ? PauseIcon : PlayIcon} size={22} weight="fill" color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
