export { ServicesContext, useServices } from './context';
export type * from './core';
export type * from './services';
export { useClockValue, useNow } from './use-clock-value';
export { useForegroundListener } from './use-foreground-listener';
