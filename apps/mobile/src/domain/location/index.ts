export * from './location-setting';
export * from './moves';
export { parseDegrees } from './parse-degrees';
