import { canReadSteps, type Clock, type HealthStore } from '@stakewalk/domain';

import type { FakeStore } from './fakeState';
import { sumSteps } from './stepSamples';

/** Imports no React Native module, so that it also runs in Node. */
export function createFakeHealthStore(
  store: FakeStore,
  clock: Clock,
  {
    provider = 'apple_health',
    openSettings = () => Promise.resolve(),
  }: Partial<Pick<HealthStore, 'provider' | 'openSettings'>> = {},
): HealthStore {
  return {
    provider,
    openSettings,
    getAccess: async () => store.getState().stepAccess,
    async requestAccess() {
      const { stepAccess, stepAccessAfterRequest } = store.getState();
      if (stepAccess === 'not_requested') store.setState({ stepAccess: stepAccessAfterRequest });
      return store.getState().stepAccess;
    },
    async readSteps(range) {
      const { stepAccess, isStepReadFailing, stepSamples } = store.getState();
      // HealthKit reports a refused permission as an empty store.
      if (stepAccess === 'no_steps_visible') return 0;
      if (!canReadSteps(stepAccess)) throw new Error(`Cannot read steps with access ${stepAccess}`);
      if (isStepReadFailing) throw new Error('Cannot read steps while isStepReadFailing is true');
      return sumSteps(stepSamples, range, clock.now());
    },
  };
}
