export * from './effect-chains';
