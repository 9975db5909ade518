export { LanguageStep as default } from '../../features/onboarding';
