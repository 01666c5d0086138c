import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  Refusal,
  refusalDetailsSchema,
} from '@stakewalk/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 30_000;

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Calls a Cloud Function. Rejects with a `Refusal` if the server declined the request. */
export async function callFunction<Name extends CallableName>(
  { auth, functions }: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  // The SDK sends the call without a token if refreshing it fails, which the server would refuse.
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: CALLABLE_TIMEOUT_MS,
  });
  try {
    return (await callable(request)).data;
  } catch (error) {
    const details = refusalDetailsSchema.safeParse(
      error instanceof FunctionsError ? error.details : undefined,
    );
    throw details.success ? new Refusal(details.data.code, details.data) : error;
  }
}
