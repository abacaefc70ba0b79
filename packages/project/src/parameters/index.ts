export * from './definition';
export * from './effects';
export * from './filter-response';
export * from './format';
export * from './mixer';
export * from './paths';
export * from './sampler';
export * from './synths';
