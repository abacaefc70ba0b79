export * from './hidden-steps';
