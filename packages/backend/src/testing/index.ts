export * from './blueprint';
export * from './local-api';
export * from './menu';
export * from './restaurant';
export * from './test-database';
