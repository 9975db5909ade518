export * from './dhikr';
export * from './tasbih-history';
export * from './tasbih-session';
