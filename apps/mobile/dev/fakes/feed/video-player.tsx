import type { ReactNode } from 'react';
import type { VideoPlayerProps } from '../../../src/services/feed';

export function FakeVideoPlayer({ url, onError }: VideoPlayerProps): ReactNode {
  const style = { position: 'absolute', width: '100%', height: '100%' } as const;
  return <video src={url} autoPlay controls onError={onError} style={style} />;
}
