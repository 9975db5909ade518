export { AlertsStep as default } from '../../features/onboarding';
