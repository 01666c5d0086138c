import { SIGN_IN_CODE_LENGTH } from '@stakewalk/domain';

import { DEV_HOST } from './devApi';
import { directFetch } from './directFetch';

export const INBOX_HTTP_PORT = 2580;

const SIGN_IN_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

/** Newest first. */
export async function fetchInboxMessages(host: string = DEV_HOST): Promise<InboxMessage[]> {
  const response = await directFetch(`http://${host}:${INBOX_HTTP_PORT}/`);
  return (await response.json()) as InboxMessage[];
}

export async function clearInbox(): Promise<void> {
  await directFetch(`http://${DEV_HOST}:${INBOX_HTTP_PORT}/`, { method: 'DELETE' });
}

export function findSignInCode({ subject, text }: InboxMessage): string | null {
  return SIGN_IN_CODE.exec(`${subject}\n${text}`)?.[0] ?? null;
}

/** Returns the code in the latest message to `email`. */
export async function fetchSignInCode(email: string): Promise<string> {
  const message = (await fetchInboxMessages()).find(({ to }) => to === email);
  const code = message && findSignInCode(message);
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}`);
  return code;
}
