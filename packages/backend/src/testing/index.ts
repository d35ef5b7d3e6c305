export * from './blueprint';
export * from './local-api';
export * from './menu';
export * from './printer';
export * from './restaurant';
export * from './test-database';
