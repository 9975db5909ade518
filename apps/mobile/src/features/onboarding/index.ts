export { AlertsStep } from './alerts-step';
export { CalculationStep } from './calculation-step';
export { LanguageStep } from './language-step';
export { LocationStep } from './location-step';
