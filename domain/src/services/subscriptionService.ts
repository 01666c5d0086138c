import type { EpochMs, SubscriptionStatus } from '../model';

export interface Subscription {
  status: SubscriptionStatus;
  /** Set when renewal is off: the instant at which `active` becomes `canceled`. */
  endsAt: EpochMs | null;
}

export interface SubscriptionOffer {
  /** Formatted by the provider in the buyer's currency, such as `$4.99`. */
  localizedPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  { status: 'purchased' } | { status: 'declined'; message: string } | { status: 'dismissed' };

/** The provider that bills the subscription. A rejected promise means that it did not answer. */
export interface SubscriptionService {
  /** False when no provider is connected. Every method then rejects. */
  readonly isAvailable: boolean;

  getOffer(): Promise<SubscriptionOffer>;
  getStatus(): Promise<SubscriptionStatus>;
  purchase(): Promise<PurchaseResult>;
  /** Presents the provider's page for canceling and billing, and resolves when the user leaves it. */
  manage(): Promise<void>;
  restore(): Promise<SubscriptionStatus>;

  getSubscription(userId: string): Promise<Subscription>;
}

/** The part of `SubscriptionService` that the app calls. */
export type ClientSubscriptionService = Omit<SubscriptionService, 'getSubscription'>;
/** The part of `SubscriptionService` that the functions call. */
export type ServerSubscriptionService = Pick<
  SubscriptionService,
  'isAvailable' | 'getSubscription'
>;
