export * from './cursor';
export * from './entitlements';
export * from './envelope';
export * from './errors';
export * from './limits';
export * from './pushValidation';
export * from './routes';
export * from './sync';
