import type { CallableRequest } from '@stakewalk/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useServerMutation } from '@/hooks/useServerMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { callFunction } from '@/services/firebase/firebaseClient';

type WithoutGeneratedFields<Request> = Request extends unknown
  ? Omit<Request, 'challengeId' | 'timeZone'>
  : never;

type NewChallengeTerms = WithoutGeneratedFields<CallableRequest<'createChallenge'>>;

/** Creates a challenge in the phone's time zone and continues to its checkout. */
export function useCreateChallenge() {
  const navigation = useRootNavigation();
  const { firebase, clock } = useServices();
  // A retry with the same terms reuses its id, because the first request may have arrived.
  const challengeIdsByTerms = useRef(new Map<string, string>());

  return useServerMutation(
    (terms: NewChallengeTerms) => {
      const termsKey = JSON.stringify(terms);
      const challengeId = challengeIdsByTerms.current.get(termsKey) ?? randomUUID();
      challengeIdsByTerms.current.set(termsKey, challengeId);
      const timeZone = clock.getTimeZone();
      return callFunction(firebase, 'createChallenge', { ...terms, challengeId, timeZone });
    },
    {
      onSuccess: ({ challengeId }) => {
        if (navigation.isFocused()) navigation.replace('Checkout', { challengeId });
      },
    },
  );
}
