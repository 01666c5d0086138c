import type { EpochMs, Payment, PayoutStatus, Subscription, User } from '@stakewalk/domain';

export const DEV_PROJECT_ID = 'demo-stakewalk';
export const DEV_REGION = 'us-central1';
export const DEV_HOST = '127.0.0.1';
export const DEV_PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525 } as const;
/** The base of invite links. The page of a code is at `/invite/<code>` below it. */
export const DEV_INVITE_BASE_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${DEV_REGION}/invitePage`;

/** `timeout_before` rejects without moving money. `timeout_after` moves the money, then rejects. */
export type ProviderOutcome = 'succeed' | 'fail' | 'timeout_before' | 'timeout_after';

/** How the fake providers answer the functions. */
export interface ProviderBehavior {
  refunds: ProviderOutcome;
  /** `fail` also moves the payout account to `pending`, as a bank's rejection would. */
  payouts: ProviderOutcome;
  /** Every provider read, and canceling a payment. Only `succeed` answers. */
  lookups: ProviderOutcome;
}

/** Stored in the Firestore emulator, so clearing that emulator restores `DEFAULT_DEV_STATE`. */
export interface DevState {
  /** The fake clock reads `Date.now() + clockOffsetMs`. */
  clockOffsetMs: number;
  providerBehavior: ProviderBehavior;
}

export const DEFAULT_DEV_STATE: DevState = {
  clockOffsetMs: 0,
  providerBehavior: { refunds: 'succeed', payouts: 'succeed', lookups: 'succeed' },
};

export type PaymentOutcome =
  | { kind: 'succeed' }
  | { kind: 'decline'; message: string }
  | { kind: 'timeout_before' }
  | { kind: 'timeout_after' };

/** A subset of `StakeSessionResult`. */
export type PaymentAttemptResult =
  { status: 'succeeded' } | { status: 'declined'; message: string } | { status: 'timed_out' };

type EmptyRequest = Record<string, never>;

/** The callables that only the dev entry exports. Those that say "the caller" need a signed-in user. */
export interface DevCallables {
  devGetState: { request: EmptyRequest; response: DevState };
  /** Sets the clock, in either direction, and runs no scheduled handler. */
  devSetClock: { request: { nowMs: EpochMs }; response: DevState };
  /**
   * Moves the clock forward to `toMs` or by `byMs`, then runs the scheduled handlers until nothing
   * is due. `{ byMs: 0 }` only runs them.
   */
  devAdvanceClock: { request: { toMs: EpochMs } | { byMs: number }; response: DevState };
  devSetProviderBehavior: { request: Partial<ProviderBehavior>; response: DevState };

  /** Null until `joinChallenge` has opened the entry's payment. */
  devGetPayment: {
    request: { entryId: string };
    response: { amountCents: number; status: Payment['status'] } | null;
  };
  /** A captured payment succeeds and a canceled one is declined, whatever `outcome` is. */
  devPayStake: {
    request: { entryId: string; outcome: PaymentOutcome };
    response: PaymentAttemptResult;
  };

  /** The caller's account at the provider. `refreshPayoutAccount` copies it to the user. */
  devGetPayoutAccount: { request: EmptyRequest; response: { status: PayoutStatus } };
  devSetPayoutAccount: { request: { status: PayoutStatus }; response: { status: PayoutStatus } };

  /** The caller's subscription at the provider. `active` reads as `canceled` from `endsAt` on. */
  devGetSubscription: { request: EmptyRequest; response: Subscription };
  devSetSubscription: { request: Subscription; response: Subscription };

  /** Finds or creates the account of `email` as `verifyCode` does. Saves `profile` if it is given. */
  devCreateUser: {
    request: { email: string; profile?: { displayName: string; usualSteps: number } };
    response: { customToken: string; user: User };
  };
}

export type DevCallableName = keyof DevCallables;
export type DevRequest<Name extends DevCallableName> = DevCallables[Name]['request'];
export type DevResponse<Name extends DevCallableName> = DevCallables[Name]['response'];
