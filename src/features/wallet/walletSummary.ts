import { type Entry, isMoneyOwed, isStakeHeld, needsPayoutAccount } from '@stakewalk/domain';

import type { Participation } from '@/services/participationService';

export interface WalletSummary {
  stakedCents: number;
  awaitingAccountCents: number;
  failedPayoutCents: number;
  /** Refunds and payouts that need nothing from the user, and that the provider has not confirmed. */
  inTransitCents: number;
}

export function summarizeWallet(participations: Participation[]): WalletSummary {
  const summary = {
    stakedCents: 0,
    awaitingAccountCents: 0,
    failedPayoutCents: 0,
    inTransitCents: 0,
  };
  for (const { entry } of participations) {
    if (isStakeHeld(entry)) summary.stakedCents += entry.stakeCents;
    if (isMoneyOwed(entry)) summary[getOwedCategory(entry)] += entry.payoutCents ?? 0;
  }
  return summary;
}

function getOwedCategory(entry: Entry): keyof WalletSummary {
  if (!needsPayoutAccount(entry)) return 'inTransitCents';
  return entry.transfer?.status === 'failed' ? 'failedPayoutCents' : 'awaitingAccountCents';
}
