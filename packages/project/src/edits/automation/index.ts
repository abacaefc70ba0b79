export * from './lanes';
export * from './macros';
export * from './targets';
