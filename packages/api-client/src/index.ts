import type { components } from './schema';

export * from './api-error';
export * from './client';

/** The server's types by name, such as `Schemas['AuthUser']`. */
export type Schemas = components['schemas'];
