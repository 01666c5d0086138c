import '@/text/i18n';

import {
  createParticipation,
  createSettledParticipation,
} from '../../../tests/support/participationFixture';
import { getReceiptLines } from './receipt';
import { getResultKind } from './resultKind';

const MET = 9_000;
const MISSED = 1_000;

function getReceipt(...settlementArguments) {
  const participation = createSettledParticipation(...settlementArguments);
  return getReceiptLines(participation, getResultKind(participation)).map(
    ({ label, value }) => `${label}: ${value}`,
  );
}

test.each([
  ['won', 'accountability', [MET, MISSED]],
  ['everyoneFinished', 'accountability', [MET, MET]],
  ['lost', 'accountability', [MISSED, MET]],
  ['nobodyFinished', 'accountability', [MISSED, MISSED]],
  ['raceWon', 'race', [MET, MISSED]],
  ['raceSplit', 'race', [MET, MET]],
  ['raceLost', 'race', [MISSED, MET]],
  ['soloMet', 'solo', [MET]],
  ['soloMissed', 'solo', [MISSED]],
])('the result kind is %s', (expectedKind, type, totals) => {
  expect(getResultKind(createSettledParticipation(type, totals))).toBe(expectedKind);
});

test('an outcome is no result until the settlement totals are stored', () => {
  expect(getResultKind(createParticipation({ entry: { outcome: 'won' } }))).toBeNull();
});

test('an excluded entry that may never have been paid has no result', () => {
  const entry = { state: 'pending_payment', outcome: 'excluded' };
  expect(getResultKind(createParticipation({ entry }))).toBeNull();
});

test("a winner's receipt leads from the forfeits to the payout", () => {
  expect(getReceipt('accountability', [MET, MET, MISSED, MISSED])).toEqual([
    '2 of 4 missed and forfeited: $40.00',
    'Fee, 10% of forfeits: −$4.00',
    'Your share, split 2 ways: $18.00',
    'Your stake back: $20.00',
    'Coming to you: $38.00',
  ]);
});

test('a rounding remainder has its own line', () => {
  expect(getReceipt('accountability', [...Array(7).fill(MET), MISSED])).toContain(
    'Rounding, added to the fee: −$0.01',
  );
});

test("a loser's receipt says who received the forfeits", () => {
  expect(getReceipt('accountability', [MISSED, MET, MET])).toEqual([
    '1 of 3 missed and forfeited: $20.00',
    'Fee, 10% of forfeits: −$2.00',
    'Shared by the 2 who finished: $18.00',
    'Back to you: $0.00',
  ]);
});

test('the receipt says that Stakewalk keeps the pool when nobody finished', () => {
  expect(getReceipt('accountability', [MISSED, MISSED])).toContain('Kept by Stakewalk: −$40.00');
});

test('the receipt of a split race leads from the pool to one share', () => {
  expect(getReceipt('race', [MET, MET, MISSED], 700)).toEqual([
    'Pool, 3 × $7: $21.00',
    'Fee, 5% of the pool: −$1.05',
    'Rounding, added to the fee: −$0.01',
    'Prize, split 2 ways: $19.94',
    'Coming to you: $9.97',
  ]);
});
