export { formatSource } from './format-source';
export { RecitationView } from './recitation-view';
export { SourceLine } from './source-line';
