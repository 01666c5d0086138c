import type { EpochMs } from '../model';

export interface Clock {
  now(): EpochMs;
}
