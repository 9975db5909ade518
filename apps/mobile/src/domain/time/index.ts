export * from './duration';
export * from './iso-date';
export * from './time-zone';
export { parseClockTime } from './parse-clock-time';
