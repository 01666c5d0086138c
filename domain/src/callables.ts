import * as z from 'zod';

import { displayNameSchema, emailSchema, signInCodeSchema } from './input/identity';
import { inviteCodeSchema } from './input/invite';
import { buyInSchema, soloGoalSchema, soloStakeSchema, usualStepsSchema } from './input/numbers';
import { GOAL_TIERS, LENGTH_DAYS_OPTIONS } from './limits';
import type { DayResult, User } from './model';

const MAX_TIME_ZONE_LENGTH = 64;

export const lengthDaysSchema = z.literal(LENGTH_DAYS_OPTIONS);
export const goalTierSchema = z.literal(GOAL_TIERS);
export const groupTypeSchema = z.enum(['accountability', 'race']);
export const groupVisibilitySchema = z.enum(['public', 'invite']);

const emptyRequestSchema = z.strictObject({});
const challengeRequestSchema = z.strictObject({ challengeId: z.uuid() });

/** The client generates `challengeId`, so that a repeated call creates one challenge. */
const newChallengeSchema = challengeRequestSchema.extend({
  lengthDays: lengthDaysSchema,
  timeZone: z.string().max(MAX_TIME_ZONE_LENGTH),
});

/** The input of each callable. */
export const requestSchemas = {
  requestCode: z.strictObject({ email: emailSchema }),
  verifyCode: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
  updateProfile: z.strictObject({ displayName: displayNameSchema, usualSteps: usualStepsSchema }),
  createChallenge: z.discriminatedUnion('type', [
    newChallengeSchema.extend({
      type: groupTypeSchema,
      goalSteps: goalTierSchema,
      buyInCents: buyInSchema,
      startDate: z.iso.date(),
      visibility: groupVisibilitySchema,
    }),
    // A solo challenge is private and starts tomorrow.
    newChallengeSchema.extend({
      type: z.literal('solo'),
      goalSteps: soloGoalSchema,
      buyInCents: soloStakeSchema,
    }),
  ]),
  resolveInvite: z.strictObject({ inviteCode: inviteCodeSchema }),
  joinChallenge: challengeRequestSchema,
  confirmStake: challengeRequestSchema,
  discardEntry: challengeRequestSchema,
  cancelChallenge: challengeRequestSchema,
  // `steps` has no maximum here: the handler flags a total over the limit before it refuses.
  submitDayResult: challengeRequestSchema.extend({
    dayIndex: z.int().min(0),
    steps: z.int().min(0),
  }),
  confirmResults: challengeRequestSchema,
  markResultSeen: challengeRequestSchema,
  refreshPayoutAccount: emptyRequestSchema,
  refreshSubscription: emptyRequestSchema,
  deleteAccount: emptyRequestSchema,
};

/** `refunding` means that the payment was captured after the start or after a cancellation. */
export type StakeStatus = 'unpaid' | 'staked' | 'refunding';

/** The output of each callable. */
export interface CallableResponses {
  requestCode: null;
  verifyCode: { customToken: string };
  updateProfile: User;
  /** Also creates the host's unpaid entry. The host then pays through `joinChallenge`. */
  createChallenge: { challengeId: string };
  resolveInvite: { challengeId: string };
  /** Creates or reuses the caller's entry, and opens its payment with the provider. */
  joinChallenge: { entryId: string; status: StakeStatus };
  confirmStake: { status: StakeStatus };
  discardEntry: null;
  cancelChallenge: null;
  /** The stored result, which is the earlier one if that was not lower. */
  submitDayResult: DayResult;
  confirmResults: null;
  markResultSeen: null;
  refreshPayoutAccount: User;
  refreshSubscription: User;
  deleteAccount: null;
}

export type CallableName = keyof typeof requestSchemas;
export type CallableRequest<Name extends CallableName> = z.output<(typeof requestSchemas)[Name]>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];
