import type { EpochMs } from '@stakewalk/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

const UPDATE_INTERVAL_MS = 15_000;

/** The current time, updated periodically and when the app returns to the foreground. */
export function useNow(): EpochMs {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const updateTime = () => setNowMs(clock.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return nowMs;
}
