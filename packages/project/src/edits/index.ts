// An edit mutates the project that it receives; the store passes an Immer draft.
export * from './arrangement';
export * from './automation';
export * from './edit-refused-error';
export * from './hidden-rows';
export * from './list-edits';
export * from './midi';
export * from './mixer';
export * from './plugins';
export * from './project-settings';
export * from './samples';
export * from './steps';
export * from './structure';
export * from './synths';
export * from './tracks';
