export * from './bounce';
export * from './sections';
