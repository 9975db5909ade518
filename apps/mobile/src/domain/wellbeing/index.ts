export { parseDomain } from './parse-domain';
export * from './pin';
export * from './policy';
export * from './rules';
export { SOCIAL_MEDIA } from './social-media';
