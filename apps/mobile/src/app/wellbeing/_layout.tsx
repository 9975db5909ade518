export { WellbeingLayout as default } from '../../features/wellbeing';
