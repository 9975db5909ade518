export { CalculationScreen as default } from '../../features/prayer';
