const ACCOUNT = 'account';
const LISTS = 'lists';
const DEVICE = 'device';

/** Each user has their own query client, so no key contains a user id. */
export const QUERY_KEYS = {
  /** Server data that an upload or an action changes on the screen in front of the user. */
  account: [ACCOUNT],
  profile: [ACCOUNT, 'profile'],
  participations: [ACCOUNT, 'participations'],
  challenge: (challengeId: string) => [ACCOUNT, 'challenge', challengeId],
  group: (challengeId: string) => [ACCOUNT, 'group', challengeId],

  /** Paged lists. */
  lists: [LISTS],
  browse: [LISTS, 'browse'],
  ledger: [LISTS, 'ledger'],
  entryHistory: [LISTS, 'entryHistory'],
  participants: (challengeId: string) => [LISTS, 'participants', challengeId],

  stepConsent: [DEVICE, 'stepConsent'],
  stepAccess: [DEVICE, 'stepAccess'],
  stepHistory: [DEVICE, 'stepHistory'],
  dayTotals: [DEVICE, 'dayTotals'],
  hasStepReadFailed: [DEVICE, 'hasStepReadFailed'],

  paymentCheck: (challengeId: string, attemptMs: number) => [
    'paymentCheck',
    challengeId,
    attemptMs,
  ],
  providerPayoutStatus: ['provider', 'payoutStatus'],
  providerSubscriptionStatus: ['provider', 'subscriptionStatus'],
  subscriptionOffer: ['provider', 'subscriptionOffer'],
} as const;
