import * as z from 'zod';

export const REFUSAL_CODES = [
  'not_signed_in',
  'account_deleted',
  'invalid_input',
  'profile_incomplete',
  'deletion_blocked',

  'code_rate_limited',
  'code_not_sent',
  'code_wrong',
  'code_expired',
  'code_used',
  'code_attempts_spent',

  'invite_unknown',
  'invite_rate_limited',

  'challenge_not_found',
  'challenge_id_conflict',
  'challenge_not_open',
  'challenge_started',
  'challenge_canceled',
  'challenge_full',
  'challenge_not_ended',
  'start_date_out_of_range',
  'time_zone_unknown',
  'subscription_required',
  'not_host',
  'others_joined',

  'entry_not_found',
  'too_many_entries',
  'already_paid',
  'payments_unavailable',
  'subscriptions_unavailable',
  'provider_timeout',

  'day_not_started',
  'day_out_of_range',
  'steps_over_limit',
  'uploads_closed',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The `details` of a callable's error. */
export const refusalDetailsSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  /** Set with `code_wrong`. */
  remainingAttemptCount: z.number().optional(),
  /** Set with `code_rate_limited` and `invite_rate_limited`. */
  retryAfterSeconds: z.number().optional(),
  /** Set with `deletion_blocked`. */
  challengeId: z.string().optional(),
});

export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

/** A request that the server understood and declined. Handlers throw it and the client rethrows it. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, context: Omit<RefusalDetails, 'code'> = {}) {
    super(`Request refused with code ${code}`);
    this.name = 'Refusal';
    this.details = { ...context, code };
  }
}
