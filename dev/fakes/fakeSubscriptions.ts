import type { ClientSubscriptionService, Subscription, SubscriptionOffer } from '@stakewalk/domain';
import dayjs from 'dayjs';

import { fakeClock } from '../shared/fakeClock';
import { assertOnline } from './fakeConnectivity';
import { callProvider, type FakeContext } from './fakeContext';
import { presentSheet } from './sheetStore';

const OFFER: SubscriptionOffer = { localizedPrice: '$4.99', period: 'month' };
const RENEWING: Subscription = { status: 'active', endsAt: null };
const SHEET_HEADER = {
  providerName: 'Test store',
  icon: 'bag-handle',
  title: 'Stakewalk Solo',
} as const;

export function createFakeSubscriptions(context: FakeContext): ClientSubscriptionService {
  const { store, sheetStore } = context;
  const getStatus = async () => (await callProvider(context, 'devGetSubscription', {})).status;
  return {
    get isAvailable() {
      return store.getState().areProvidersAvailable;
    },
    getStatus,
    // The fake store's purchases belong to the account, so restoring one is reading it.
    restore: getStatus,

    async getOffer() {
      assertOnline(store);
      return OFFER;
    },

    async purchase() {
      assertOnline(store);
      const choice = await presentSheet(sheetStore, {
        ...SHEET_HEADER,
        amount: OFFER.localizedPrice,
        rows: [
          { label: 'Billed', value: 'Monthly, until you cancel' },
          { label: 'Card', value: 'Test card •••• 4242' },
        ],
        actions: [{ label: 'Confirm purchase', choice: 'purchase' }],
      });
      if (!choice) return { status: 'dismissed' };

      const { purchaseOutcome, declineMessage } = store.getState();
      if (purchaseOutcome === 'decline') return { status: 'declined', message: declineMessage };
      if (purchaseOutcome === 'timeout') throw new Error('The fake store timed out');
      await callProvider(context, 'devSetSubscription', RENEWING);
      return { status: 'purchased' };
    },

    async manage() {
      const { statusText, actionLabel, result } = getManageOption(
        await callProvider(context, 'devGetSubscription', {}),
      );
      const choice = await presentSheet(sheetStore, {
        ...SHEET_HEADER,
        rows: [
          { label: 'Status', value: statusText },
          { label: 'Price', value: `${OFFER.localizedPrice} a month` },
        ],
        actions: [{ label: actionLabel, choice: 'change' }],
      });
      if (choice) await callProvider(context, 'devSetSubscription', result);
    },
  };
}

function getManageOption({ status, endsAt }: Subscription) {
  if (status === 'past_due') {
    return { statusText: 'Payment failed', actionLabel: 'Update card', result: RENEWING };
  }
  if (status !== 'active') {
    return { statusText: 'Not subscribed', actionLabel: 'Start subscription', result: RENEWING };
  }
  if (endsAt !== null) {
    const statusText = `Ends on ${dayjs(endsAt).format('MMM D')}`;
    return { statusText, actionLabel: 'Resume subscription', result: RENEWING };
  }
  return {
    statusText: 'Renews monthly',
    actionLabel: 'Cancel subscription',
    result: { status, endsAt: dayjs(fakeClock.now()).add(1, 'month').valueOf() },
  };
}
