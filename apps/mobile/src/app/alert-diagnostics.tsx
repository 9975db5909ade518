export { AlertDiagnosticsScreen as default } from '../features/alerts';
