export * from '../shared/fakeClock';
export * from '../shared/inboxClient';
export * from './challenges';
export * from './database';
export * from './users';
