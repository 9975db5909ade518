export * from './bundled-content';
export * from './course-progress';
export * from './letters';
export * from './masala-search';
export * from './voice';
