export * from './blueprint';
export * from './local-api';
export * from './restaurant';
export * from './test-database';
