import type { Clock, ServerPaymentService, ServerSubscriptionService } from '@stakewalk/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: EmailMessage): Promise<void>;
}

/** Ids and error codes only: never an email address, a sign-in code or a step count. */
export type LogFields = Record<string, string | number | undefined>;

export interface Logger {
  warn(message: string, fields: LogFields): void;
  error(message: string, fields: LogFields): void;
}

/** Everything outside the process that a handler uses. */
export interface Services {
  firestore: Firestore;
  auth: Pick<Auth, 'createCustomToken' | 'deleteUser'>;
  clock: Clock;
  payments: ServerPaymentService;
  subscriptions: ServerSubscriptionService;
  mailer: Mailer;
  logger: Logger;
  /** Key of the hashes of sign-in codes and rate limit subjects. */
  hashSecret: string;
}

/** The sender of a request that needs no account. */
export interface AnonymousCaller {
  ipAddress: string;
}

/** A user whose token came from `verifyCode`. */
export interface Caller {
  userId: string;
}
