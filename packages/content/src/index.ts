export * from './common';
export * from './divine-name';
export * from './dua';
export * from './hadith';
export * from './kalima';
export * from './learning';
export * from './published';
