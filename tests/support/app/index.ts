import './hooks';

export * from '../../../dev/scenario';
export * from './actions';
export { prepareBackend } from './backend';
export { Device } from './device';
export * from './scenarios';
