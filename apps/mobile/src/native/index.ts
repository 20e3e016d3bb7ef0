// Interfaces only. The phone implementations are in ./phone, which only index.js imports.
export type * from './audio';
export * from './capability';
export type * from './components';
export * from './eventQueue';
export type * from './files';
export * from './NativeProvider';
export type * from './push';
export type * from './storage';
export type * from './system';
