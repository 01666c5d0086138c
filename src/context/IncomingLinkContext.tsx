import { APP_SCHEME, findInviteCodeInLink } from '@stakewalk/domain';
import { addEventListener, getInitialURL } from 'expo-linking';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/appServices';
import { PENDING_INVITE_CODE_KEY, readStoredJson } from '@/services/userStorage';

import { useServices } from './ServicesContext';

const PRIVACY_LINK = `${APP_SCHEME}://privacy`;

export type IncomingLink = { screen: 'Invite'; inviteCode: string } | { screen: 'Privacy' };

interface IncomingLinkState {
  /** The last link that opened the app, until a navigator has shown its screen. */
  link: IncomingLink | null;
  clearLink: () => void;
}

const IncomingLinkContext = createContext<IncomingLinkState | null>(null);

/** An invite is stored too, because the system can end the app while the user fetches their code. */
export function IncomingLinkProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [inviteCode, setInviteCode] = useState<string | null>(null);
  const [isPrivacyRequested, setIsPrivacyRequested] = useState(false);

  useEffect(() => {
    const receiveUrl = (url: string) => {
      if (url.startsWith(PRIVACY_LINK)) setIsPrivacyRequested(true);
      const code = findInviteCodeInLink(url);
      if (!code) return;
      void storage.setItem(PENDING_INVITE_CODE_KEY, JSON.stringify(code));
      setInviteCode(code);
    };
    void Promise.all([readPendingInviteCode(storage), getInitialURL()]).then(([code, url]) => {
      if (code) setInviteCode(code);
      if (url) receiveUrl(url);
    });
    const subscription = addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, [storage]);

  const clearInvite = () => {
    setInviteCode(null);
    void storage.removeItem(PENDING_INVITE_CODE_KEY);
  };
  const state: IncomingLinkState = isPrivacyRequested
    ? { link: { screen: 'Privacy' }, clearLink: () => setIsPrivacyRequested(false) }
    : { link: inviteCode ? { screen: 'Invite', inviteCode } : null, clearLink: clearInvite };

  return <IncomingLinkContext value={state}>{children}</IncomingLinkContext>;
}

export function useIncomingLink(): IncomingLinkState {
  const state = use(IncomingLinkContext);
  if (!state) throw new Error('useIncomingLink was called outside IncomingLinkProvider');
  return state;
}

function readPendingInviteCode(storage: KeyValueStorage): Promise<string | null> {
  return readStoredJson(storage, PENDING_INVITE_CODE_KEY, z.string());
}
