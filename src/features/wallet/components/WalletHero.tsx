import { formatMoney, type PayoutStatus } from '@stakewalk/domain';
import { t } from 'i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { HeroCard } from '@/components/HeroCard';
import { StatRow } from '@/components/StatRow';

import type { WalletSummary } from '../walletSummary';
import { PayoutSetupButton } from './PayoutSetupButton';

interface WalletHeroProps {
  summary: WalletSummary;
  payoutStatus: PayoutStatus;
}

/** Leads with the money that needs the user, then with money on its way, then with their stakes. */
export function WalletHero({ summary, payoutStatus }: WalletHeroProps) {
  const { stakedCents, inTransitCents, awaitingAccountCents, failedPayoutCents } = summary;
  const waitingCents = awaitingAccountCents + failedPayoutCents;
  const amounts = [
    { key: 'waiting', cents: waitingCents },
    { key: 'inTransit', cents: inTransitCents },
  ] as const;
  const stakes = { key: 'staked', cents: stakedCents } as const;
  const [lead = stakes, ...others] = [...amounts.filter(({ cents }) => cents > 0), stakes];

  const getMessage = () => {
    if (failedPayoutCents > 0) return t('wallet.messages.failed');
    if (payoutStatus === 'pending') return t('wallet.messages.pending');
    if (lead.key === 'waiting') return t('wallet.messages.waiting');
    if (lead.key === 'inTransit') return t('wallet.messages.inTransit');
    return t(payoutStatus === 'none' ? 'wallet.messages.none' : 'wallet.messages.active');
  };

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="overline" tone="accent">
          {t(`wallet.amounts.${lead.key}`)}
        </AppText>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(lead.cents)}
        </AppText>
        <AppText tone="neutral">{getMessage()}</AppText>
      </View>
      {(payoutStatus !== 'active' || failedPayoutCents > 0) && <PayoutSetupButton />}
      <Divider />
      <StatRow
        stats={[
          ...others.map(({ key, cents }) => ({
            value: formatMoney(cents),
            label: t(`wallet.amounts.${key}`),
          })),
          { value: t(`wallet.statuses.${payoutStatus}`), label: t('wallet.payoutAccount') },
        ]}
      />
    </HeroCard>
  );
}
