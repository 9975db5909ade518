import type { Coordinates } from '../location';

/** Returns a link that opens a labelled pin in the phone's maps app. */
export function createMapsUrl(
  platform: 'android' | 'ios',
  { lat, lon }: Coordinates,
  label: string,
): string {
  // A geo URI delimits its label with parentheses, which encodeURIComponent leaves as they are.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodedLabel}`
    : `geo:0,0?q=${lat},${lon}(${encodedLabel})`;
}
