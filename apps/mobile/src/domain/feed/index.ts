export * from './content-age';
export * from './media-limits';
export * from './post-draft';
export * from './user-text';
