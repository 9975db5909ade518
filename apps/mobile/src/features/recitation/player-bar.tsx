import { SkipBackIcon } from 'phosphor-react-native/src/icons/SkipBack';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import type { RecitationSession } from '../../tasks/recitation/recitation-player';
import { formatTrackTitle } from '../../tasks/recitation/track-title';
import {
  DirectionView,
  IconButton,
  type IconSource,
  MIN_TOUCH_SIZE,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { PlayButton } from './play-button';
import { PlaybackFailureBanner } from './playback-failure-banner';
import { PlayerSubtitle } from './player-subtitle';
import { useRecitationPlayer } from './use-recitation-player';

interface PlayerBarProps {
  session: RecitationSession;
  /** What a press on the title does. */
  titleAction: { label: string; icon?: IconSource; onPress(): void };
}

export function PlayerBar({ session, titleAction }: PlayerBarProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const player = useRecitationPlayer();
  const title = formatTrackTitle(session.position, localization);
  return (
    <View style={styles.container}>
      {session.failure && <PlaybackFailureBanner failure={session.failure} />}
      <Row
        gap={0}
        role="toolbar"
        aria-label={t('recitation.player')}
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Touchable
          label={`${title}, ${titleAction.label}`}
          onPress={() => titleAction.onPress()}
          style={styles.titles}
        >
          <Text
            variant="label"
            weight="semibold"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          <PlayerSubtitle session={session} icon={titleAction.icon} />
        </Touchable>
        <DirectionView direction="ltr" style={styles.controls}>
          <IconButton
            icon={SkipBackIcon}
            size={20}
            weight="fill"
            label={t('recitation.previous')}
            onPress={player.playPrevious}
          />
          <PlayButton status={session.status} />
          <IconButton
            icon={SkipForwardIcon}
            size={20}
            weight="fill"
            label={t('recitation.next')}
            onPress={player.playNext}
          />
        </DirectionView>
        <IconButton
          icon={XIcon}
          size={18}
          color="textMuted"
          label={t('recitation.stop')}
          onPress={player.stop}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.sm },
  bar: {
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 4px 14px rgba(11, 19, 17, 0.12)',
  },
  titles: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingStart: SPACING.md,
  },
  controls: { flexDirection: 'row' },
});
