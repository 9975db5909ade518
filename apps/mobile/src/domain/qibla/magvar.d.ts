declare module 'magvar' {
  /** `altitudeKm` is above sea level. `declination` is in degrees east, and `f` in nanotesla. */
  export function magneticField(
    lat: number,
    lon: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
