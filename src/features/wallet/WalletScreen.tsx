import { useInfiniteQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedListScreen } from '@/components/PagedListScreen';
import { Placeholder } from '@/components/Placeholder';
import { StatusView } from '@/components/StatusView';
import { TabHeader } from '@/components/TabHeader';
import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { useParticipations } from '@/hooks/useParticipations';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { QUERY_KEYS } from '@/services/queryKeys';

import { LedgerListItem } from './components/LedgerListItem';
import { WalletHero } from './components/WalletHero';
import { usePayoutStatus } from './hooks/usePayoutStatus';
import { createLedgerQueryOptions } from './ledgerService';
import { summarizeWallet } from './walletSummary';

export function WalletScreen() {
  const { firebase, payments } = useServices();
  const ledger = useInfiniteQuery({
    ...createLedgerQueryOptions(firebase, useUserId()),
    staleTime: 0,
  });
  const participations = useParticipations();
  const payoutStatus = usePayoutStatus();
  const summary = participations.data && summarizeWallet(participations.data);
  useRefetchOnScreenFocus(QUERY_KEYS.ledger);
  useRefetchOnScreenFocus(QUERY_KEYS.participations);
  useRefetchOnScreenFocus(QUERY_KEYS.providerPayoutStatus);

  return (
    <PagedListScreen
      header={<TabHeader overline={t('wallet.overline')} title={t('tabs.Wallet')} />}
      listHeader={
        <>
          <OfflineBanner message={t('wallet.offline')} />
          {!payments.isAvailable && (
            <Banner tone="neutral" message={t('refusals.payments_unavailable')} />
          )}
          {summary && summary.failedPayoutCents > 0 && (
            <Banner
              tone="error"
              title={t('wallet.failedTitle', { cents: summary.failedPayoutCents })}
              message={t('wallet.failedMessage')}
            />
          )}
          {summary && <WalletHero summary={summary} payoutStatus={payoutStatus} />}
          {participations.isLoading && <Placeholder shapes={['hero']} />}
        </>
      }
      query={ledger}
      onRefresh={() => Promise.all([ledger.refetch(), participations.refetch()])}
      itemShape="rows"
      getKey={({ id }) => id}
      renderItem={(event, index, events) => (
        <LedgerListItem
          event={event}
          previousEvent={events[index - 1]}
          nextEvent={events[index + 1]}
        />
      )}
      emptyView={
        <StatusView
          isCompact
          icon="receipt"
          tone="neutral"
          title={t('wallet.emptyTitle')}
          message={t('wallet.emptyMessage')}
        />
      }
    />
  );
}
