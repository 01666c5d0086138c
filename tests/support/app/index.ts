import './hooks';

export * from '../../../dev/scenario';
export * from './actions';
export { Device } from './device';
