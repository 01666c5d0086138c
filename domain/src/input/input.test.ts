import type { z } from 'zod';

import { displayNameSchema, emailSchema, signInCodeSchema } from './identity';
import { INVITE_CODE_ALPHABET, inviteCodeSchema } from './invite';
import {
  buyInTextSchema,
  soloGoalTextSchema,
  soloStakeTextSchema,
  usualStepsTextSchema,
} from './numbers';

function describeSchema(
  name: string,
  schema: z.ZodType,
  cases: { accepted: [string, unknown][]; refused: [string, string][] },
): void {
  describe(name, () => {
    it.each(cases.accepted)('reads %j as %j', (text, expected) => {
      expect(schema.parse(text)).toBe(expected);
    });

    it.each(cases.refused)('refuses %j with %s', (text, expected) => {
      expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expected);
    });
  });
}

describeSchema('email', emailSchema, {
  accepted: [
    ['Maya@Example.COM', 'maya@example.com'],
    ['  maya+walk@example.com ', 'maya+walk@example.com'],
    ["o'neil@example.co.uk", "o'neil@example.co.uk"],
  ],
  refused: [
    [' ', 'email_empty'],
    ['maya', 'email_invalid'],
    ['maya@example', 'email_invalid'],
    ['Maya <maya@example.com>', 'email_invalid'],
    ['a@example.com, b@example.com', 'email_multiple'],
    ['a@example.com b@example.com', 'email_multiple'],
    ['a@example.com\r\nBcc: b@example.com', 'email_line_break'],
  ],
});

describeSchema('sign-in code', signInCodeSchema, {
  accepted: [
    [' 123 456 ', '123456'],
    ['123-456', '123456'],
    ['000042', '000042'],
  ],
  refused: [
    ['12345', 'code_incomplete'],
    ['1234567', 'code_incomplete'],
    ['12345a', 'code_incomplete'],
  ],
});

describeSchema('invite', inviteCodeSchema, {
  accepted: [
    ['k7qm4xtp', 'K7QM4XTP'],
    [' K7QM 4XTP ', 'K7QM4XTP'],
    ['k7qm-4xtp', 'K7QM4XTP'],
    ['https://invite.example.com/invite/K7QM4XTP?from=chat', 'K7QM4XTP'],
    ['stakewalk://invite/k7qm4xtp', 'K7QM4XTP'],
    ['NEXT WEEK? https://invite.example.com/invite/K7QM4XTP.', 'K7QM4XTP'],
    ['Saturday then! The code is K7QM 4XTP, see you', 'K7QM4XTP'],
    ['saturday then, use k7qm4xtp', 'K7QM4XTP'],
    ['NEXT WEEK we walk, code K7QM 4XTP', 'K7QM4XTP'],
  ],
  refused: [
    ['K7QM4XT', 'invite_invalid'],
    ['K7QM4XT0', 'invite_invalid'],
    ['see you saturday', 'invite_invalid'],
  ],
});

it('the invite alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

describeSchema('display name', displayNameSchema, {
  accepted: [
    ['  Zoë ', 'Zoë'],
    ['李明', '李明'],
    ['مريم', 'مريم'],
    ['Maya 🚶‍♀️', 'Maya 🚶‍♀️'],
    ['🚶'.repeat(30), '🚶'.repeat(30)],
  ],
  refused: [
    [' M ', 'name_too_short'],
    ['\u200B\u200B', 'name_too_short'],
    ['M'.repeat(31), 'name_too_long'],
    ['Ma\nya', 'name_control_character'],
    ['Maya\u202E', 'name_control_character'],
  ],
});

describeSchema('steps', usualStepsTextSchema, {
  accepted: [
    ['8000', 8_000],
    ['8,000', 8_000],
    ['8 000', 8_000],
    ['8\u202F000', 8_000],
    ['8.000', 8_000],
    ['100,000', 100_000],
  ],
  refused: [
    ['8000.5', 'steps_fraction'],
    ['8,5', 'steps_fraction'],
    ['-8000', 'steps_negative'],
    ['100001', 'steps_too_high'],
    ['many', 'steps_invalid'],
  ],
});

describeSchema('solo goal', soloGoalTextSchema, {
  accepted: [
    ['1,000', 1_000],
    ['50000', 50_000],
  ],
  refused: [
    ['999', 'solo_goal_out_of_range'],
    ['50001', 'solo_goal_out_of_range'],
  ],
});

describeSchema('solo stake', soloStakeTextSchema, {
  accepted: [
    ['37', 3_700],
    ['$37', 3_700],
    ['37.5', 3_750],
    ['37,50', 3_750],
    ['1,000', 100_000],
    ['1', 100],
  ],
  refused: [
    ['0.99', 'solo_stake_out_of_range'],
    ['1000.01', 'solo_stake_out_of_range'],
    ['-5', 'solo_stake_out_of_range'],
    ['1.000', 'amount_ambiguous'],
    ['', 'amount_invalid'],
  ],
});

describeSchema('group buy-in', buyInTextSchema, {
  accepted: [
    ['5', 500],
    ['$500.00', 50_000],
  ],
  refused: [
    ['4', 'buy_in_out_of_range'],
    ['501', 'buy_in_out_of_range'],
    ['37.5', 'buy_in_has_cents'],
  ],
});
