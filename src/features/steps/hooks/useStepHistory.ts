import { canReadSteps } from '@stakewalk/domain';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useServices } from '@/context/ServicesContext';
import { QUERY_KEYS } from '@/services/queryKeys';

import { HISTORY_DAY_COUNT } from '../stepHabit';
import { useStepAccess } from './useStepAccess';

/**
 * The totals of the 14 days before today, oldest first, or undefined if they cannot be read. They
 * are used only for advice, and are neither stored nor uploaded.
 */
export function useStepHistory(): number[] | undefined {
  const { healthStore, clock } = useServices();
  const access = useStepAccess();
  const isReadable = access !== undefined && canReadSteps(access);
  const { data } = useQuery({
    queryKey: QUERY_KEYS.stepHistory,
    enabled: isReadable,
    networkMode: 'always',
    // Health Connect limits the number of reads, so a quick return does not repeat these.
    refetchOnWindowFocus: true,
    queryFn: () => {
      const firstDay = dayjs(clock.now()).subtract(HISTORY_DAY_COUNT, 'day');
      const getDayStartMs = (index: number) => firstDay.add(index, 'day').startOf('day').valueOf();
      return Promise.all(
        Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
          healthStore.readSteps({ startMs: getDayStartMs(index), endMs: getDayStartMs(index + 1) }),
        ),
      );
    },
  });
  return isReadable ? data : undefined;
}
