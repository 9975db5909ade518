export { LocationStep as default } from '../../features/onboarding';
