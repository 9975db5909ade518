export { CalculationStep as default } from '../../features/onboarding';
