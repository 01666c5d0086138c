import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@stakewalk/domain';

/** A word or a camel-case identifier, with optional quotes, brackets and punctuation around it. */
const WORD_PATTERN = /^[(["'`]*((?:a|[A-Za-z][a-z]+)(?:[A-Z][a-z]{2,})*)[)\]"'`.,:;!?]*$/;
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`, 'i');

/**
 * Keeps only the plain words of `message`. Numbers, addresses, URLs, codes and tokens come in too
 * many forms to list, so the rule lists what may stay.
 */
export function redactMessage(message: string): string {
  return message.replace(/\S+/g, (token) => {
    const word = WORD_PATTERN.exec(token)?.[1];
    return word && !INVITE_CODE_PATTERN.test(word) ? token : '[REDACTED]';
  });
}
