import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  Refusal,
  requestSchemas,
} from '@stakewalk/domain';

import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { cancelChallenge } from './challenges/cancelChallenge';
import { confirmResults } from './challenges/confirmResults';
import { createChallenge } from './challenges/createChallenge';
import { joinChallenge } from './challenges/joinChallenge';
import { markResultSeen } from './challenges/markResultSeen';
import { resolveInvite } from './challenges/resolveInvite';
import { submitDayResult } from './challenges/submitDayResult';
import { confirmStake } from './payments/confirmStake';
import { discardEntry } from './payments/discardEntry';
import { refreshPayoutAccount } from './payments/refreshPayoutAccount';
import type { AnonymousCaller, Caller, Services } from './services';
import { getUserRef, readDocument } from './shared/documents';
import { requireActiveUser } from './users/accounts';
import { deleteAccount } from './users/deleteAccount';
import { refreshSubscription } from './users/refreshSubscription';
import { updateProfile } from './users/updateProfile';

/** What the transport knows about a request. `token` holds claims of a verified ID token. */
export interface CallContext extends AnonymousCaller {
  token: { userId: string; signInProvider: string } | null;
}

type Handler<Name extends CallableName, Sender> = (
  services: Services,
  sender: Sender,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

const handlers: { [Name in CallableName]: Handler<Name, CallContext> } = {
  requestCode,
  verifyCode,
  updateProfile: requireAccount(updateProfile),
  createChallenge: requireAccount(createChallenge),
  resolveInvite: requireAccount(resolveInvite),
  joinChallenge: requireAccount(joinChallenge),
  confirmStake: requireAccount(confirmStake),
  discardEntry: requireAccount(discardEntry),
  cancelChallenge: requireAccount(cancelChallenge),
  // The most frequent call reads the account with its other documents, which saves a round trip.
  submitDayResult: (services, context, request) =>
    submitDayResult(services, requireCaller(context), request),
  confirmResults: requireAccount(confirmResults),
  markResultSeen: requireAccount(markResultSeen),
  refreshPayoutAccount: requireAccount(refreshPayoutAccount),
  refreshSubscription: requireAccount(refreshSubscription),
  // It reads the account itself, because a repeated call resumes an interrupted deletion.
  deleteAccount: (services, context) => deleteAccount(services, requireCaller(context)),
};

export const CALLABLE_NAMES = Object.keys(handlers) as CallableName[];

/** Validates `data`, checks the caller and runs the handler. Rejects with a `Refusal` to decline. */
export async function invokeCallable<Name extends CallableName>(
  services: Services,
  name: Name,
  context: CallContext,
  data: unknown,
): Promise<CallableResponse<Name>> {
  const request = requestSchemas[name].safeParse(data);
  if (!request.success) throw new Refusal('invalid_input');
  return handlers[name](services, context, request.data as CallableRequest<Name>);
}

/** Only `verifyCode` issues custom tokens, so any other sign-in provider proves no address. */
function requireCaller({ token }: CallContext): Caller {
  if (token?.signInProvider !== 'custom') throw new Refusal('not_signed_in');
  return { userId: token.userId };
}

/** An ID token outlives its deleted account by up to an hour. */
function requireAccount<Request, Response>(
  handler: (services: Services, caller: Caller, request: Request) => Promise<Response>,
) {
  return async (services: Services, context: CallContext, request: Request) => {
    const caller = requireCaller(context);
    requireActiveUser(await readDocument(getUserRef(services, caller.userId)));
    return handler(services, caller, request);
  };
}
