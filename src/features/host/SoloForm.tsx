import { zodResolver } from '@hookform/resolvers/zod';
import {
  FEE_BPS_BY_TYPE,
  formatInteger,
  lengthDaysSchema,
  soloGoalTextSchema,
  soloStakeTextSchema,
} from '@stakewalk/domain';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormTextInput } from '@/components/FormTextInput';
import { OptionGroup } from '@/components/OptionGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { OutcomesCard } from '@/features/outcomes/OutcomesCard';
import { HabitCard } from '@/features/steps/components/HabitCard';
import { StepAccessWarning } from '@/features/steps/components/StepAccessWarning';
import { useNow } from '@/hooks/useNow';
import { getGoalOptions, getLengthOptions } from '@/text/challengeText';
import { formatDateSpan } from '@/text/dateText';

import { CreateFooter } from './components/CreateFooter';
import { useCreateChallenge } from './hooks/useCreateChallenge';
import { useSuggestedGoal } from './hooks/useSuggestedGoal';

const soloFormSchema = z.object({
  lengthDays: lengthDaysSchema,
  goalSteps: soloGoalTextSchema,
  buyInCents: soloStakeTextSchema,
});

export function SoloForm() {
  const startDate = dayjs(useNow()).add(1, 'day').format('YYYY-MM-DD');
  const creation = useCreateChallenge();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(soloFormSchema),
    // The suggestion changes when the step history has been read, unless the user has chosen.
    values: {
      lengthDays: 7 as const,
      goalSteps: formatInteger(useSuggestedGoal()),
      buyInCents: '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const [lengthDays, goalText, stakeText] = useWatch({
    control,
    name: ['lengthDays', 'goalSteps', 'buyInCents'],
  });
  const goalSteps = soloGoalTextSchema.safeParse(goalText).data;
  const buyInCents = soloStakeTextSchema.safeParse(stakeText).data;
  const submitForm = () =>
    void handleSubmit((terms) => creation.mutate({ ...terms, type: 'solo' }))();
  const choiceOptions = { shouldDirty: true, shouldValidate: true };

  return (
    <ScrollScreen
      header={<StackHeader isModal title={t('start.solo')} />}
      footer={
        <CreateFooter
          summary={t('solo.summary', { dates: formatDateSpan({ startDate, lengthDays }) })}
          amountCents={buyInCents}
          creation={creation}
          onSubmit={submitForm}
        />
      }
    >
      <StepAccessWarning hasStake={false} />
      <OptionGroup
        label={t('host.length')}
        options={getLengthOptions()}
        value={lengthDays}
        onChange={(value) => setValue('lengthDays', value, choiceOptions)}
      />
      <OptionGroup
        label={t('host.goal')}
        options={getGoalOptions()}
        value={goalSteps}
        onChange={(value) => setValue('goalSteps', formatInteger(value), choiceOptions)}
      />
      <FormTextInput
        control={control}
        name="goalSteps"
        label={t('solo.ownGoal')}
        icon="footsteps-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextInput
        control={control}
        name="buyInCents"
        label={t('solo.stake')}
        placeholder={t('solo.stakePlaceholder')}
        icon="cash-outline"
        inputMode="decimal"
      />
      <Banner tone="warning" message={t('solo.forfeit')} />
      {goalSteps !== undefined && <HabitCard type="solo" goalSteps={goalSteps} />}
      {goalSteps !== undefined && buyInCents !== undefined && (
        <OutcomesCard
          terms={{ type: 'solo', goalSteps, buyInCents, feeBps: FEE_BPS_BY_TYPE.solo }}
          participantCount={1}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </ScrollScreen>
  );
}
