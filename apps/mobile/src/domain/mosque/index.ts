export * from './map-bounds';
export * from './maps-url';
export * from './nearby-mosques';
