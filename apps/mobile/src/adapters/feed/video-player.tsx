import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../../services/feed';

export function VideoPlayer({ url, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // On Android, only a TextureView is clipped by the rounded corners of its parent.
  return <VideoView player={player} surfaceType="textureView" style={StyleSheet.absoluteFill} />;
}
