export * from './layout';
export * from './tokens';
