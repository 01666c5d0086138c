import { FEE_BPS_BY_TYPE } from '@stakewalk/domain';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { useState } from 'react';

import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { OptionGroup } from '@/components/OptionGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { UnavailableView } from '@/components/UnavailableView';
import { useServices } from '@/context/ServicesContext';
import { OutcomesCard } from '@/features/outcomes/OutcomesCard';
import { HabitCard } from '@/features/steps/components/HabitCard';
import { StepAccessWarning } from '@/features/steps/components/StepAccessWarning';
import type { ScreenProps } from '@/navigation/routes';
import { getGoalOptions, getLengthOptions } from '@/text/challengeText';
import { formatDateSpan, formatTimeZone } from '@/text/dateText';

import { BuyInInput } from './components/BuyInInput';
import { CreateFooter } from './components/CreateFooter';
import { TypePicker } from './components/TypePicker';
import { useGoalHint } from './hooks/useGoalHint';
import { useHostForm } from './hooks/useHostForm';

export function HostScreen({ route }: ScreenProps<'Host'>) {
  const { payments, clock } = useServices();
  const form = useHostForm(route.params?.rematch);
  const { terms, setValue } = form;
  const { type, goalSteps, buyInCents } = terms;
  const [hasTypedText, setHasTypedText] = useState(false);
  const goalHint = useGoalHint(goalSteps);

  if (!payments.isAvailable) {
    return <UnavailableView title={t('start.host')} message={t('refusals.payments_unavailable')} />;
  }
  return (
    <ScrollScreen
      header={<StackHeader isModal title={t('start.host')} />}
      footer={
        <CreateFooter
          summary={t('host.summary', {
            dates: formatDateSpan(terms),
            zone: formatTimeZone(clock.getTimeZone()),
          })}
          amountCents={buyInCents}
          creation={form.creation}
          onSubmit={form.submit}
        />
      }
    >
      <StepAccessWarning hasStake={false} />
      <TypePicker value={type} onChange={(value) => setValue('type', value)} />
      <OptionGroup
        label={t('host.length')}
        options={getLengthOptions()}
        value={terms.lengthDays}
        onChange={(value) => setValue('lengthDays', value)}
      />
      <OptionGroup
        label={t('host.goal')}
        hint={type === 'race' ? t('host.raceGoalHint') : goalHint}
        options={getGoalOptions()}
        value={goalSteps}
        onChange={(value) => setValue('goalSteps', value)}
      />
      <BuyInInput form={form} onType={() => setHasTypedText(true)} />
      <OptionGroup
        label={t('host.starts')}
        isScrollable
        options={form.startDates.map((value, index) => ({
          value,
          label: index === 0 ? t('time.tomorrow') : dayjs(value).format('ddd D'),
        }))}
        value={terms.startDate}
        onChange={(value) => setValue('startDate', value)}
      />
      <OptionGroup
        label={t('host.visibility')}
        options={[
          { value: 'public', label: t('host.public') },
          { value: 'invite', label: t('host.inviteOnly') },
        ]}
        value={terms.visibility}
        onChange={(value) => setValue('visibility', value)}
      />
      <HabitCard type={type} goalSteps={goalSteps} />
      {buyInCents !== undefined && (
        <OutcomesCard
          terms={{ type, goalSteps, buyInCents, feeBps: FEE_BPS_BY_TYPE[type] }}
          participantCount={1}
        />
      )}
      <DiscardChangesGuard hasChanges={hasTypedText} />
    </ScrollScreen>
  );
}
