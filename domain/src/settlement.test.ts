import fc from 'fast-check';

import { FEE_BPS_BY_TYPE } from './limits';
import type { ChallengeType } from './model';
import { computeSettlement, type SettlementEntry } from './settlement';

const GOAL_STEPS = 8_000;
const PARAMETERS = { seed: 20270301, numRuns: 500 };

function settle(type: ChallengeType, entries: SettlementEntry[]) {
  return computeSettlement({ type, entries, goalSteps: GOAL_STEPS, feeBps: FEE_BPS_BY_TYPE[type] });
}

function createEntry(stakeCents: number, dailySteps: number[]): SettlementEntry {
  return { id: 'entry', stakeCents, dailySteps, finalDaySubmittedAtMs: 1 };
}

function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Few distinct totals and upload times, so that ties and all-win groups are common. */
const entriesArbitrary = fc
  .constantFrom(1, 3, 7, 14)
  .chain((lengthDays) =>
    fc.array(
      fc.record({
        stakeCents: fc.integer({ min: 100, max: 100_000 }),
        dailySteps: fc.array(
          fc.oneof(
            { weight: 9, arbitrary: fc.constantFrom(GOAL_STEPS, 100_000) },
            { weight: 1, arbitrary: fc.constantFrom(0, GOAL_STEPS - 1) },
          ),
          { minLength: lengthDays, maxLength: lengthDays },
        ),
        finalDaySubmittedAtMs: fc.constantFrom(null, 1, 2),
      }),
      { minLength: 1, maxLength: 40 },
    ),
  )
  .map((entries) => entries.map((entry, index) => ({ ...entry, id: String(index) })));

function checkProperty(assertProperty: (entries: SettlementEntry[]) => void): void {
  fc.assert(fc.property(entriesArbitrary, assertProperty), PARAMETERS);
}

describe.each(['accountability', 'race', 'solo'] as const)('every %s settlement', (type) => {
  it('conserves every cent in whole, non-negative amounts', () => {
    checkProperty((entries) => {
      const { feeCents, results } = settle(type, entries);
      const amounts = [feeCents, ...results.map(({ payoutCents }) => payoutCents)];
      expect(sumNumbers(amounts)).toBe(sumNumbers(entries.map(({ stakeCents }) => stakeCents)));
      expect(amounts.every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
    });
  });

  it('is independent of the order of the entries', () => {
    checkProperty((entries) => {
      const reversedResults = settle(type, [...entries].reverse()).results;
      expect(reversedResults.reverse()).toEqual(settle(type, entries).results);
    });
  });
});

describe('accountability', () => {
  it('never gives a winner less than their stake', () => {
    checkProperty((entries) => {
      const { results } = settle('accountability', entries);
      for (const [index, { stakeCents, dailySteps }] of entries.entries()) {
        if (Math.min(...dailySteps) < GOAL_STEPS) continue;
        expect(results[index]?.payoutCents).toBeGreaterThanOrEqual(stakeCents);
      }
    });
  });

  it('keeps a tenth of the forfeits, and under a cent per winner more', () => {
    checkProperty((entries) => {
      const { feeCents, forfeitedCents, winnerCount } = settle('accountability', entries);
      fc.pre(winnerCount > 0);
      const remainderCents = feeCents - Math.floor(forfeitedCents / 10);
      expect(remainderCents).toBeGreaterThanOrEqual(0);
      expect(remainderCents).toBeLessThan(winnerCount);
    });
  });

  it('shares the forfeits in proportion to the stakes', () => {
    const { results } = settle('accountability', [
      createEntry(1_000, [GOAL_STEPS]),
      createEntry(3_000, [GOAL_STEPS]),
      createEntry(4_000, [0]),
    ]);
    expect(results.map(({ payoutCents }) => payoutCents)).toEqual([1_900, 5_700, 0]);
  });

  it('is exact for 10,000 entries of $500', () => {
    const entries = Array.from({ length: 10_000 }, (_, index) =>
      createEntry(50_000, [index < 3 ? GOAL_STEPS : 0]),
    );
    const { feeCents, results } = settle('accountability', entries);
    expect([feeCents, results[0]?.payoutCents]).toEqual([49_985_000, 150_005_000]);
  });
});

describe('race', () => {
  it('pays only entries with the highest total, and at least one', () => {
    checkProperty((entries) => {
      const totals = entries.map(({ dailySteps }) => sumNumbers(dailySteps));
      const { results } = settle('race', entries);
      const paidTotals = totals.filter((_, index) => results[index]?.state === 'won');
      expect(new Set(paidTotals)).toEqual(new Set([Math.max(...totals)]));
    });
  });
});
