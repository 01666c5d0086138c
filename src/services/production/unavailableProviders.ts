import {
  type ClientPaymentService,
  type ClientSubscriptionService,
  Refusal,
} from '@stakewalk/domain';

const rejectPaymentCall = () => Promise.reject(new Refusal('payments_unavailable'));
const rejectSubscriptionCall = () => Promise.reject(new Refusal('subscriptions_unavailable'));

/** No payment provider is connected. docs/release.md describes the adapter that replaces this. */
export const unavailablePayments: ClientPaymentService = {
  isAvailable: false,
  createStakeSession: rejectPaymentCall,
  getPayoutAccountStatus: rejectPaymentCall,
  startPayoutOnboarding: rejectPaymentCall,
};

/** No billing provider is connected. docs/release.md describes the adapter that replaces this. */
export const unavailableSubscriptions: ClientSubscriptionService = {
  isAvailable: false,
  getOffer: rejectSubscriptionCall,
  getStatus: rejectSubscriptionCall,
  purchase: rejectSubscriptionCall,
  manage: rejectSubscriptionCall,
  restore: rejectSubscriptionCall,
};
