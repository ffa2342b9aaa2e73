export * from './accounts';
export * from './records';
export * from './rows';
export * from './tasks';
