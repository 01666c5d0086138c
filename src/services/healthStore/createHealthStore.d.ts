import type { HealthStore } from '@stakewalk/domain';

/** Metro and Jest resolve this module to its `.ios.ts` or `.android.ts` implementation. */
export function createHealthStore(): HealthStore;
