export * from './api/client';
export * from './api/schemas';
export * from './colors';
export * from './duration';
export * from './languages';
export * from './signInQr';
export * from './typedInput';
