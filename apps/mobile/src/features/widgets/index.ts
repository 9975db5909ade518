export { useWidgetUpdates } from './use-widget-updates';
