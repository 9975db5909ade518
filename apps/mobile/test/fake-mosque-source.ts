/** North of `DHAKA` in test/locations.ts, by 3.3 km, 220 m and 1.1 km. */
const SAMPLE_MOSQUES = [
  { id: 1, lat: 23.7589, lon: 90.3944, name: 'Far Sample Masjid' },
  { id: 2, lat: 23.7309, lon: 90.3944, name: 'Sample Jame Masjid' },
  { id: 3, lat: 23.7389, lon: 90.3944, name: '' },
];

/** A `MosqueSource` that returns fixed records. Set `error` to make it reject. */
export function createFakeMosqueSource(mosques = SAMPLE_MOSQUES) {
  const source = {
    error: null,
    requests: [],
    async searchMosques(center, radiusKm) {
      source.requests.push({ ...center, radiusKm });
      if (source.error) throw source.error;
      return mosques;
    },
  };
  return source;
}
