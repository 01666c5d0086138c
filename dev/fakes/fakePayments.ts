import { type ClientPaymentService, formatMoney } from '@stakewalk/domain';

import { callProvider, type FakeContext } from './fakeContext';
import { presentSheet } from './sheetStore';

const PROVIDER_NAME = 'Test payments';

export function createFakePayments(context: FakeContext): ClientPaymentService {
  const { store, sheetStore } = context;
  return {
    get isAvailable() {
      return store.getState().areProvidersAvailable;
    },

    async createStakeSession(entryId) {
      const payment = await callProvider(context, 'devGetPayment', { entryId });
      if (!payment) throw new Error(`Entry ${entryId} has no payment`);
      if (payment.status === 'captured') return { status: 'succeeded' };

      const amount = formatMoney(payment.amountCents);
      const choice = await presentSheet(sheetStore, {
        providerName: PROVIDER_NAME,
        icon: 'card',
        title: 'Payment to Stakewalk',
        amount,
        rows: [
          { label: 'Card', value: 'Test card •••• 4242' },
          { label: 'Held', value: 'Until the challenge ends' },
        ],
        actions: [{ label: 'Pay now', choice: 'pay' }],
      });
      if (!choice) return { status: 'dismissed' };

      const { paymentOutcome: kind, declineMessage: message } = store.getState();
      const outcome = kind === 'decline' ? { kind, message } : { kind };
      return callProvider(context, 'devPayStake', { entryId, outcome });
    },

    async getPayoutAccountStatus() {
      return (await callProvider(context, 'devGetPayoutAccount', {})).status;
    },

    async startPayoutOnboarding() {
      const { status } = await callProvider(context, 'devGetPayoutAccount', {});
      const choice = await presentSheet(sheetStore, {
        providerName: PROVIDER_NAME,
        icon: 'business',
        title: 'Connect your bank account',
        rows: [
          { label: 'Bank', value: 'Test Bank' },
          { label: 'Account', value: 'Checking •••• 6789' },
          { label: 'Identity', value: status === 'active' ? 'Verified' : 'Not verified yet' },
        ],
        actions: [
          { label: 'Finish setup', choice: 'active' },
          { label: 'Leave pending', choice: 'pending' },
        ],
      });
      if (choice) await callProvider(context, 'devSetPayoutAccount', { status: choice });
    },
  };
}
