import type { EpochMs, PayoutStatus } from '../model';

/** What the payment sheet reported. Only `confirmStake` establishes that a stake is paid. */
export type StakeSessionResult =
  | { status: 'succeeded' }
  | { status: 'declined'; message: string }
  | { status: 'dismissed' }
  | { status: 'timed_out' };

/** A declined payment stays `open`, so that a retry reuses it. The other states are final. */
export type Payment =
  | { status: 'open' }
  | { status: 'canceled' }
  | { status: 'captured'; amountCents: number; capturedAt: EpochMs };

/** `failed` is definite: no money moved, and none will move under this idempotency key. */
export type ProviderTransfer =
  | { status: 'processing' }
  | { status: 'succeeded'; providerRef: string }
  | { status: 'failed'; reason: string };

export interface PayoutAccount {
  id: string;
  status: Exclude<PayoutStatus, 'none'>;
}

/**
 * The provider that holds stakes and pays winners. A rejected promise means that the outcome is
 * unknown. A repeated call with the same `idempotencyKey` moves no more money.
 */
export interface PaymentService {
  /** False when no provider is connected. Every method then rejects. */
  readonly isAvailable: boolean;

  /** Presents the provider's sheet for the entry's payment. A captured payment succeeds at once. */
  createStakeSession(entryId: string): Promise<StakeSessionResult>;
  getPayoutAccountStatus(): Promise<PayoutStatus>;
  /** Presents the provider's onboarding, and resolves when the user leaves it. */
  startPayoutOnboarding(): Promise<void>;

  openPayment(request: {
    idempotencyKey: string;
    entryId: string;
    userId: string;
    amountCents: number;
  }): Promise<{ paymentRef: string }>;
  getPayment(paymentRef: string): Promise<Payment>;
  /** Cancels an open payment and returns the final state, which is `captured` if it was too late. */
  cancelPayment(paymentRef: string): Promise<Exclude<Payment, { status: 'open' }>>;
  refundPayment(request: {
    idempotencyKey: string;
    paymentRef: string;
    amountCents: number;
  }): Promise<ProviderTransfer>;
  sendPayout(request: {
    idempotencyKey: string;
    payoutAccountId: string;
    amountCents: number;
  }): Promise<ProviderTransfer>;
  /** Returns the refund or payout made with `idempotencyKey`, or null if none arrived. */
  findTransfer(idempotencyKey: string): Promise<ProviderTransfer | null>;
  findPayoutAccount(userId: string): Promise<PayoutAccount | null>;
}

type ClientMethodName = 'createStakeSession' | 'getPayoutAccountStatus' | 'startPayoutOnboarding';

/** The part of `PaymentService` that the app calls. */
export type ClientPaymentService = Pick<PaymentService, 'isAvailable' | ClientMethodName>;
/** The part of `PaymentService` that the functions call. */
export type ServerPaymentService = Omit<PaymentService, ClientMethodName>;
