import * as z from 'zod';

import { DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import { createTextSchema } from './inputErrors';

const MAX_EMAIL_LENGTH = 254;
/** Bounds the joiners and variation selectors that the visible length does not count. */
const MAX_DISPLAY_NAME_CODE_UNITS = 120;

const CONTROL_OR_DIRECTION_OVERRIDE = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;
const INVISIBLE_CHARACTERS = /[\p{Cf}\u3164]|\uFE0F/gu;
const SIGN_IN_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

const addressSchema = z.email({ pattern: z.regexes.html5Email });

export const emailSchema = createTextSchema<string>((text) => {
  const email = text.trim().toLowerCase();
  if (email === '') return { error: 'email_empty' };
  if (/[\r\n]/.test(email)) return { error: 'email_line_break' };
  if (email.indexOf('@') !== email.lastIndexOf('@') && /[,;\s]/.test(email)) {
    return { error: 'email_multiple' };
  }
  const isAddress =
    email.length <= MAX_EMAIL_LENGTH &&
    addressSchema.safeParse(email).success &&
    /@.+\../.test(email);
  return isAddress ? { value: email } : { error: 'email_invalid' };
});

/** Removes the spaces and hyphens that people put between the groups of a code. */
export function removeCodeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s\-\u2010-\u2015]/g, '');
}

export const signInCodeSchema = createTextSchema<string>((text) => {
  const code = removeCodeSeparators(text);
  return SIGN_IN_CODE.test(code) ? { value: code } : { error: 'code_incomplete' };
});

export const displayNameSchema = createTextSchema<string>((text) => {
  const name = text.normalize('NFC').trim();
  if (CONTROL_OR_DIRECTION_OVERRIDE.test(name)) return { error: 'name_control_character' };
  const visibleLength = [...name.replace(INVISIBLE_CHARACTERS, '').trim()].length;
  if (visibleLength < DISPLAY_NAME_LENGTH.min) return { error: 'name_too_short' };
  if (visibleLength > DISPLAY_NAME_LENGTH.max || name.length > MAX_DISPLAY_NAME_CODE_UNITS) {
    return { error: 'name_too_long' };
  }
  return { value: name };
});
