import { DAY_MS } from '@stakewalk/domain';

import { listReceivedCents } from '../support/server/queries';
import { capturePayment } from '../support/server/scenarios';
import { services, setTime } from '../support/server/testServer';
import { describePaymentService } from './paymentServiceContract';
import { describeSubscriptionService } from './subscriptionServiceContract';

const { payments, subscriptions, clock } = services;

describePaymentService('the fake', {
  payments,
  getNowMs: clock.now,
  pay: capturePayment,
  declinePayment: (entryId) => payments.payStake(entryId, { kind: 'decline', message: 'Declined' }),
  setPayoutAccount: payments.setPayoutStatus,
  sumReceivedCents: async (id) =>
    (await listReceivedCents({ id })).reduce((total, cents) => total + cents, 0),
});

describeSubscriptionService('the fake', {
  subscriptions,
  subscribe: (userId) => subscriptions.setSubscription(userId, { status: 'active', endsAt: null }),
  failRenewal: (userId) =>
    subscriptions.setSubscription(userId, { status: 'past_due', endsAt: null }),
  async stopRenewal(userId) {
    const endsAt = clock.now() + 30 * DAY_MS;
    await subscriptions.setSubscription(userId, { status: 'active', endsAt });
    return endsAt;
  },
  setTime: async (timeMs) => setTime(timeMs),
});
