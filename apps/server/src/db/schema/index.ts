export * from './accounts';
export * from './alerts';
export * from './chargers';
export * from './locations';
export * from './prices';
export * from './sessions';
