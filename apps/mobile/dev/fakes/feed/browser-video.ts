/** Resolves once the first frame of the video at `uri` can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`browser cannot decode the video at ${uri}`));
    video.src = uri;
  });
}

/** Resolves to the first frame as a JPEG data URI. */
export async function capturePoster(uri: string): Promise<string> {
  const video = await loadVideo(uri);
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
