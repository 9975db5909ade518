import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Icon, RADIUS, SPACING, Text, Touchable, useTheme } from '../../../ui';
import type { Playback } from '../../recitation';

interface AudioControlProps {
  /** What is played, for the accessible name. */
  title: string;
  /** Whose voice it is. */
  caption: string;
  /** Replaces `caption` after a failure. */
  unavailableMessage: string;
  playback: Playback;
}

export function AudioControl({
  title,
  caption,
  unavailableMessage,
  playback,
}: AudioControlProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { status } = playback;
  const isActive = status === 'loading' || status === 'playing';
  const action = isActive ? t('learning.audio.stop') : t('learning.audio.listen');
  const detail = status === 'unavailable' ? unavailableMessage : caption;
  return (
    <Touchable
      label={[action, title, detail].join(', ')}
      aria-busy={status === 'loading'}
      onPress={() => (isActive ? playback.stop() : playback.play())}
      style={[styles.control, { backgroundColor: colors.primarySubtle }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.primary }]}>
        {status === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon icon={isActive ? StopIcon : PlayIcon} size={18} color="onPrimary" weight="fill" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color="primary">
          {action}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          color={status === 'unavailable' ? 'danger' : 'textMuted'}
        >
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
