export { RoutineEditorScreen as default } from '../../features/ramadan';
