import * as z from 'zod';

/** The message of every issue that a text schema reports. The app maps each to a sentence. */
export const INPUT_ERROR_CODES = [
  'email_empty',
  'email_invalid',
  'email_multiple',
  'email_line_break',
  'code_incomplete',
  'invite_invalid',
  'name_too_short',
  'name_too_long',
  'name_control_character',
  'steps_invalid',
  'steps_fraction',
  'steps_negative',
  'steps_too_high',
  'solo_goal_out_of_range',
  'amount_invalid',
  'amount_ambiguous',
  'buy_in_out_of_range',
  'buy_in_has_cents',
  'solo_stake_out_of_range',
] as const;

export type InputErrorCode = (typeof INPUT_ERROR_CODES)[number];

export type ParseResult<Value> = { value: Value } | { error: InputErrorCode };

/** Wraps a text parser in a schema, so that forms and callables apply the same rule. */
export function createTextSchema<Value>(parseText: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context): Value => {
    const result = parseText(text);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}
