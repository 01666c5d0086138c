import { canConfirmSteps, getChallengePhase } from '@stakewalk/domain';
import { t } from 'i18next';

import { AmountHeadline } from '@/components/AmountHeadline';
import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SupportButton } from '@/components/SupportButton';
import { ShareInviteButton } from '@/features/invite/ShareInviteButton';
import { estimatePrizeCents, getRacerCount } from '@/features/outcomes/estimates';
import { OutcomesCard } from '@/features/outcomes/OutcomesCard';
import { GroupSection } from '@/features/participants/components/GroupSection';
import { StepAccessWarning } from '@/features/steps/components/StepAccessWarning';
import { SyncNotices } from '@/features/steps/components/SyncNotices';
import { getDayProgress } from '@/features/steps/dayProgress';
import { useDayTotals } from '@/features/steps/hooks/useStepSync';
import { useNow } from '@/hooks/useNow';
import type { Participation } from '@/services/participationService';
import { getChallengeTitle, getFeePercent } from '@/text/challengeText';
import { formatDateTime } from '@/text/dateText';

import { CancelChallengeButton } from './components/CancelChallengeButton';
import { ChallengeHero } from './components/ChallengeHero';
import { ConfirmStepsButton } from './components/ConfirmStepsButton';
import { DayGridCard } from './components/DayGridCard';
import { EstimateCard } from './components/EstimateCard';
import { TermsCard } from './components/TermsCard';

interface StakedViewProps {
  participation: Participation;
  onRefresh: () => Promise<unknown>;
}

/** A challenge that holds the user's stake. */
export function StakedView({ participation, onRefresh }: StakedViewProps) {
  const nowMs = useNow();
  const days = getDayProgress(participation, useDayTotals(), nowMs);
  const { entry, challenge, participantCount } = participation;
  const phase = getChallengePhase(challenge, nowMs);
  const isUpcoming = phase === 'upcoming';
  const isHostBeforeStart = isUpcoming && challenge.hostId === entry.userId;
  const isRacing = challenge.type === 'race' && (phase === 'running' || phase === 'scoring');
  const canConfirm = canConfirmSteps(entry, challenge, nowMs);

  const renderFooter = () => {
    if (canConfirm) return <ConfirmStepsButton participation={participation} days={days} />;
    const canInvite = isHostBeforeStart && challenge.type !== 'solo';
    return canInvite && <ShareInviteButton participation={participation} />;
  };
  const hero = <ChallengeHero view={participation} nowMs={nowMs} />;
  const group = <GroupSection participation={participation} nowMs={nowMs} />;

  return (
    <ScrollScreen
      header={
        <StackHeader title={isRacing ? getChallengeTitle(challenge) : t('challenge.screenTitle')} />
      }
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <OfflineBanner message={t('home.offline')} />
      <StepAccessWarning hasStake />
      {isRacing ? <PrizeHeadline participation={participation} /> : hero}
      {isRacing && group}
      {phase === 'canceled' && <Banner tone="pending" message={t('home.canceled')} />}
      {phase === 'scoring' && !canConfirm && (
        <Banner
          tone="pending"
          icon="hourglass"
          message={t('today.scoring.message', { cutoff: formatDateTime(challenge.cutoffMs) })}
        />
      )}
      <SyncNotices participations={[participation]} nowMs={nowMs} />
      <DayGridCard participation={participation} days={days} nowMs={nowMs} />
      {isUpcoming ? (
        <OutcomesCard terms={challenge} participantCount={participantCount} />
      ) : (
        <EstimateCard participation={participation} days={days} />
      )}
      {isRacing && hero}
      <TermsCard challenge={challenge} nowMs={nowMs} />
      {!isRacing && group}
      {isHostBeforeStart && participantCount <= 1 && (
        <CancelChallengeButton participation={participation} />
      )}
      <SupportButton challengeId={challenge.id} />
    </ScrollScreen>
  );
}

function PrizeHeadline({ participation }: { participation: Participation }) {
  const { challenge, participantCount } = participation;
  return (
    <AmountHeadline
      overline={t('race.winnerTakes')}
      amountCents={estimatePrizeCents(challenge, participantCount)}
      tone="accent"
      caption={t('race.prizeRule', {
        cents: getRacerCount(participantCount) * challenge.buyInCents,
        percent: getFeePercent(challenge),
      })}
    />
  );
}
