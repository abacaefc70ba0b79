export * from './built-in-tables';
export * from './grooves';
export * from './instruments';
export * from './note-tables';
export * from './patterns';
export * from './track-structure';
