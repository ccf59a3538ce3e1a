export * from './accounts/index.js';
export * from './catalogue/index.js';
export * from './sharing/index.js';
export * from './suggestions/index.js';
export * from './trips/index.js';
