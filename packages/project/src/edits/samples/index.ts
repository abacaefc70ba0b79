export * from './load-samples';
export * from './project-samples';
export * from './sampler-access';
export * from './sampler-settings';
export * from './slices';
export * from './slices-to-pattern';
export * from './zones';
