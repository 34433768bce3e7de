export * from './client';
export * from './endpoints';
export * from './messages';
export * from './security1';
