export { usePushEffects } from './use-push-effects';
