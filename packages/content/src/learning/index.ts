export * from './basis';
export * from './course';
export * from './guide';
export * from './illustration';
export * from './makhraj';
export * from './masala';
export * from './step-recitation';
