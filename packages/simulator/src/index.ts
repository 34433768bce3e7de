export * from './diffuser';
export * from './flash';
export * from './simulated-machine';
