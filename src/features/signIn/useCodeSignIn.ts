import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { callFunction } from '@/services/firebase/firebaseClient';

export function useCodeSignIn(email: string, onCodeResent: () => void) {
  const { firebase } = useServices();
  // A code works once, so a retry after a failed token exchange must reuse the code's token.
  const verification = useRef<{ code: string; customToken: string }>(null);

  const signIn = useMutation({
    mutationFn: async (code: string) => {
      if (verification.current?.code !== code) {
        const { customToken } = await callFunction(firebase, 'verifyCode', { email, code });
        verification.current = { code, customToken };
      }
      await signInWithCustomToken(firebase.auth, verification.current.customToken);
    },
  });
  const resend = useMutation({
    mutationFn: () => callFunction(firebase, 'requestCode', { email }),
    onSuccess: () => {
      signIn.reset();
      onCodeResent();
    },
  });
  return { signIn, resend };
}
