import { zodResolver } from '@hookform/resolvers/zod';
import {
  buyInTextSchema,
  GOAL_TIERS,
  goalTierSchema,
  groupTypeSchema,
  groupVisibilitySchema,
  lengthDaysSchema,
  MAX_START_OFFSET_DAYS,
} from '@stakewalk/domain';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useNow } from '@/hooks/useNow';
import type { RematchTerms } from '@/navigation/routes';

import { useCreateChallenge } from './useCreateChallenge';
import { useSuggestedGoal } from './useSuggestedGoal';

const DEFAULT_BUY_IN_CENTS = 2_000;

/** `goalSteps` and `startDate` are null until the user chooses, and follow their defaults so long. */
const hostFormSchema = z.object({
  type: groupTypeSchema,
  lengthDays: lengthDaysSchema,
  goalSteps: goalTierSchema.nullable(),
  buyInCents: buyInTextSchema,
  startDate: z.string().nullable(),
  visibility: groupVisibilitySchema,
});

export type HostForm = ReturnType<typeof useHostForm>;

export function useHostForm(rematch: RematchTerms | undefined) {
  const today = dayjs(useNow());
  const suggestedGoal = useSuggestedGoal();
  const creation = useCreateChallenge();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(hostFormSchema),
    mode: 'onTouched',
    defaultValues: {
      type: rematch?.type === 'race' ? 'race' : 'accountability',
      lengthDays: rematch?.lengthDays ?? 3,
      goalSteps: GOAL_TIERS.find((tier) => tier === rematch?.goalSteps) ?? null,
      buyInCents: `$${(rematch?.buyInCents ?? DEFAULT_BUY_IN_CENTS) / 100}`,
      startDate: null,
      visibility: rematch?.visibility === 'public' ? 'public' : 'invite',
    },
  });
  const values = useWatch({ control, compute: (current) => current });

  const getDate = (dayOffset: number) => today.add(dayOffset, 'day').format('YYYY-MM-DD');
  const startDates = Array.from({ length: MAX_START_OFFSET_DAYS }, (_, index) =>
    getDate(index + 1),
  );
  const terms = {
    ...values,
    goalSteps: values.goalSteps ?? suggestedGoal,
    startDate: startDates.find((date) => date === values.startDate) ?? getDate(1),
    /** Undefined while the typed amount is not valid. */
    buyInCents: buyInTextSchema.safeParse(values.buyInCents).data,
  };

  return {
    control,
    setValue,
    terms,
    startDates,
    creation,
    submit: () =>
      void handleSubmit(({ buyInCents }) => creation.mutate({ ...terms, buyInCents }))(),
  };
}
