import { removeCodeSeparators } from './identity';
import { createTextSchema } from './inputErrors';

/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const APP_SCHEME = 'stakewalk';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const WHOLE_CODE = new RegExp(`^${GROUP}${GROUP}$`, 'i');
const CODE_IN_LINK = new RegExp(`/invite/(${GROUP}${GROUP})\\b`, 'i');
/** Inside a sentence, only capitals or a digit distinguish a code from an eight-letter word. */
const CAPITALIZED_CODE = new RegExp(`\\b${GROUP}[ -]?${GROUP}\\b`, 'g');
const CODE_WITH_DIGIT = new RegExp(`\\b(?=[a-z-]{0,8}\\d)${GROUP}-?${GROUP}\\b`, 'i');

/** Returns the code in an invite link, or null if `text` contains no invite link. */
export function findInviteCodeInLink(text: string): string | null {
  return CODE_IN_LINK.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Prefers a match with a digit, because two capitalized words can look like a code. */
function findInviteCodeInSentence(text: string): string | undefined {
  const matches: string[] = text.match(CAPITALIZED_CODE) ?? [];
  return matches.find((match) => /\d/.test(match)) ?? CODE_WITH_DIGIT.exec(text)?.[0] ?? matches[0];
}

/** Accepts a code, an invite link, or a message that contains either. */
export const inviteCodeSchema = createTextSchema<string>((text) => {
  const code =
    findInviteCodeInLink(text) ??
    WHOLE_CODE.exec(removeCodeSeparators(text))?.[0] ??
    findInviteCodeInSentence(text);
  return code ? { value: removeCodeSeparators(code).toUpperCase() } : { error: 'invite_invalid' };
});

export function createInviteLink(inviteBaseUrl: string, inviteCode: string): string {
  return `${inviteBaseUrl}/invite/${inviteCode}`;
}

export function createAppInviteLink(inviteCode: string): string {
  return `${APP_SCHEME}://invite/${inviteCode}`;
}

/** Splits a code into two groups for reading aloud: `K7QM 4XTP`. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)} ${inviteCode.slice(GROUP_LENGTH)}`;
}
