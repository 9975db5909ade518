import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { DARK_THEME, RADIUS, SPACING, Text, Touchable } from '../../../ui';
import { useInteractions } from '../content/interactions-context';
import type { Post } from '../types';
import { MediaFrame } from './media-frame';
import { MediaThumbnail } from './media-thumbnail';
import { PlayBadge } from './play-badge';

/** The hours of a countdown such as "0:01:05". */
const HOURS_PATTERN = /^[0০٠]:/;

/** A poster until the user presses it. No video data is loaded before that. */
export function PostVideo({ post }: { post: Post }): ReactNode {
  const { t, formatCountdown } = useLocalization();
  const { apiUrl, toaster, VideoPlayer } = useServices();
  const { playingPostId, setPlayingPostId } = useInteractions();
  const [video, poster] = post.media;
  if (!video || !poster) return null;

  function handleError(): void {
    setPlayingPostId(null);
    toaster.showError(t('feed.media.playFailed'));
  }

  return (
    <MediaFrame size={video}>
      {playingPostId === post.id ? (
        <View style={styles.fill}>
          <VideoPlayer url={apiUrl + video.url} onError={handleError} />
        </View>
      ) : (
        <Touchable
          label={t('feed.media.play')}
          onPress={() => setPlayingPostId(post.id)}
          style={styles.fill}
        >
          <MediaThumbnail image={poster} />
          <PlayBadge />
          {video.durationMs > 0 && (
            <View style={styles.duration}>
              <Text variant="caption" weight="medium" color="onImage" isTabular>
                {formatCountdown(video.durationMs).replace(HOURS_PATTERN, '')}
              </Text>
            </View>
          )}
        </Touchable>
      )}
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_THEME.colors.background,
  },
  duration: {
    position: 'absolute',
    end: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_THEME.colors.scrim,
  },
});
