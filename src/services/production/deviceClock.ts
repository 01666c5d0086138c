import { getCalendars } from 'expo-localization';

import type { DeviceClock } from '../appServices';

export const deviceClock: DeviceClock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};
