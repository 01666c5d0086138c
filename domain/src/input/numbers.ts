import * as z from 'zod';

import { GROUP_BUY_IN_CENTS, MAX_DAILY_STEPS, SOLO_GOAL_STEPS, SOLO_STAKE_CENTS } from '../limits';
import { createTextSchema, type InputErrorCode, type ParseResult } from './inputErrors';

const CENTS_PER_DOLLAR = 100;

const INTEGER = /^(\d+|[1-9]\d{0,2}([,. '’]\d{3})+)$/;
const DECIMAL = /^[\d,. ]*[.,]\d+$/;
/** Groups: the whole part, and up to two decimals after a point or a comma. */
const AMOUNT = /^([\d,. ]*?)(?:[.,](\d{0,2}))?$/;
/** `1.000` is one dollar with a decimal point and a thousand with a decimal comma. */
const AMBIGUOUS_AMOUNT = /^\d+\.\d{3}$/;
const MINUS_SIGN = /^[-−]\s*/;
/** Longer text is no valid number; the bound keeps the patterns above fast on pasted text. */
const MAX_NUMBER_LENGTH = 32;

function parseInteger(text: string): number | null {
  return INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function parseSteps(rawText: string): ParseResult<number> {
  const text = rawText.normalize('NFKC').trim();
  if (text.length > MAX_NUMBER_LENGTH) return { error: 'steps_invalid' };
  if (MINUS_SIGN.test(text)) return { error: 'steps_negative' };
  const steps = parseInteger(text);
  if (steps !== null) return { value: steps };
  return { error: DECIMAL.test(text) ? 'steps_fraction' : 'steps_invalid' };
}

function parseCents(rawText: string): ParseResult<number> {
  const signedText = rawText.normalize('NFKC').replace('$', '').trim();
  if (signedText.length > MAX_NUMBER_LENGTH) return { error: 'amount_invalid' };
  const text = signedText.replace(MINUS_SIGN, '');
  if (AMBIGUOUS_AMOUNT.test(text)) return { error: 'amount_ambiguous' };
  const [, wholePart = '', decimals = ''] = AMOUNT.exec(text) ?? [];
  const dollars = wholePart === '' && decimals !== '' ? 0 : parseInteger(wholePart);
  if (dollars === null) return { error: 'amount_invalid' };
  const cents = dollars * CENTS_PER_DOLLAR + Number(decimals.padEnd(2, '0'));
  return { value: text === signedText ? cents : -cents };
}

function createRangeSchema(range: { min: number; max: number }, error: InputErrorCode) {
  return z.int({ error }).min(range.min, { error }).max(range.max, { error });
}

export const usualStepsSchema = createRangeSchema(
  { min: 0, max: MAX_DAILY_STEPS },
  'steps_too_high',
);
export const soloGoalSchema = createRangeSchema(SOLO_GOAL_STEPS, 'solo_goal_out_of_range');
export const soloStakeSchema = createRangeSchema(SOLO_STAKE_CENTS, 'solo_stake_out_of_range');
export const buyInSchema = createRangeSchema(GROUP_BUY_IN_CENTS, 'buy_in_out_of_range').multipleOf(
  CENTS_PER_DOLLAR,
  { error: 'buy_in_has_cents' satisfies InputErrorCode },
);

export const usualStepsTextSchema = createTextSchema(parseSteps).pipe(usualStepsSchema);
export const soloGoalTextSchema = createTextSchema(parseSteps).pipe(soloGoalSchema);
export const soloStakeTextSchema = createTextSchema(parseCents).pipe(soloStakeSchema);
export const buyInTextSchema = createTextSchema(parseCents).pipe(buyInSchema);
