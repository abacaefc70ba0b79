export * from './edits';
export * from './model';
export * from './parameters';
export * from './presets/synths';
