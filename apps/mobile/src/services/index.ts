export * from './context';
export type * from './core';
export type * from './services';
export * from './use-clock-value';
export * from './use-foreground-listener';
