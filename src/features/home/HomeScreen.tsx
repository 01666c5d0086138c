import { type EpochMs, isStakeHeld } from '@stakewalk/domain';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { Fragment } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { TabHeader } from '@/components/TabHeader';
import { ResultListItem } from '@/features/result/components/ResultListItem';
import { StepAccessWarning } from '@/features/steps/components/StepAccessWarning';
import { SyncNotices } from '@/features/steps/components/SyncNotices';
import { useDayTotals, useSyncSteps } from '@/features/steps/hooks/useStepSync';
import { summarizeWallet } from '@/features/wallet/walletSummary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useParticipations } from '@/hooks/useParticipations';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Participation } from '@/services/participationService';

import { EntryListItem } from './components/EntryListItem';
import { NoChallengesView } from './components/NoChallengesView';
import { TodayCard } from './components/TodayCard';
import { UnpaidListItem } from './components/UnpaidListItem';
import { getHomeSections } from './homeSections';
import { selectTodayFocus } from './todayFocus';

const AFTERNOON_HOUR = 12;
const EVENING_HOUR = 17;

const LIST_ITEMS = {
  results: ResultListItem,
  unpaid: UnpaidListItem,
  active: EntryListItem,
  upcoming: EntryListItem,
};

export function HomeScreen() {
  const nowMs = useNow();
  const { displayName } = useProfile();
  const query = useParticipations();
  const isOnline = useIsOnline();
  const syncSteps = useSyncSteps();
  const title = t(`home.greeting.${getPartOfDay(nowMs)}`, { name: displayName?.split(' ')[0] });

  return (
    <ScrollScreen
      header={<TabHeader overline={dayjs(nowMs).format('dddd, MMMM D')} title={title} />}
      onRefresh={syncSteps}
    >
      <OfflineBanner message={t('home.offline')} />
      {query.isRefetchError && isOnline && (
        <Banner
          tone="warning"
          message={t('home.refreshFailed')}
          action={{ label: t('common.retry'), onPress: () => void syncSteps() }}
        />
      )}
      {query.data ? (
        <HomeContent participations={query.data} nowMs={nowMs} />
      ) : (
        <QueryFallback query={query} shapes={['hero', 'card', 'card']} />
      )}
    </ScrollScreen>
  );
}

function HomeContent({
  participations,
  nowMs,
}: {
  participations: Participation[];
  nowMs: EpochMs;
}) {
  const navigation = useRootNavigation();
  const totals = useDayTotals();
  const sections = getHomeSections(participations, nowMs);
  const focus = selectTodayFocus(participations, totals, nowMs);
  const stakes = participations.filter(({ entry }) => isStakeHeld(entry));
  const { awaitingAccountCents, failedPayoutCents } = summarizeWallet(participations);
  const unsentCents = awaitingAccountCents + failedPayoutCents;

  return (
    <>
      {stakes.length > 0 && <StepAccessWarning hasStake />}
      {focus && <TodayCard focus={focus} nowMs={nowMs} />}
      <SyncNotices participations={stakes} nowMs={nowMs} />
      {unsentCents > 0 && (
        <Banner
          tone="success"
          icon="wallet"
          message={t('home.winningsWaiting', { cents: unsentCents })}
          action={{
            label: t('home.openWallet'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Wallet' }),
          }}
        />
      )}
      {sections.map(({ name, items }) => {
        const ListItem = LIST_ITEMS[name];
        return (
          <Fragment key={name}>
            <SectionLabel>{t(`home.sections.${name}`)}</SectionLabel>
            {items.map((item) => (
              <ListItem key={item.entry.id} participation={item} nowMs={nowMs} />
            ))}
          </Fragment>
        );
      })}
      {sections.length === 0 ? (
        <NoChallengesView />
      ) : (
        <Button
          variant="text"
          label={t('history.title')}
          onPress={() => navigation.navigate('PastChallenges')}
        />
      )}
    </>
  );
}

function getPartOfDay(nowMs: EpochMs) {
  const hour = dayjs(nowMs).hour();
  if (hour < AFTERNOON_HOUR) return 'morning';
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}
