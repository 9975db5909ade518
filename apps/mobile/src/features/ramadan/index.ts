export { FastCountdownLine } from './fast-countdown-line';
export { RamadanAlertsScreen } from './ramadan-alerts-screen';
export { RamadanScreen } from './ramadan-screen';
export { RoutineEditorScreen } from './routine-editor-screen';
export { useFastCountdown } from './use-fast-countdown';
