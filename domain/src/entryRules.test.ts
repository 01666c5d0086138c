import { isEntryShort } from './entryRules';
import type { DayResult } from './model';

const schedule = { dayBoundariesMs: [0, 100, 200, 300], cutoffMs: 350 };

function createResult(dayIndex: number, met: boolean, submittedAt: number): DayResult {
  return { entryId: 'entry', dayIndex, steps: 1, source: 'health_store', submittedAt, met };
}

describe('isEntryShort', () => {
  it('is false while the phone has not synced since the short day ended', () => {
    const dayResults = [createResult(0, false, 99)];
    expect(isEntryShort({ dayResults, isFinal: false }, schedule)).toBe(false);
  });

  it('is true once a later upload shows that the short total was current', () => {
    const dayResults = [createResult(0, false, 99), createResult(1, true, 150)];
    expect(isEntryShort({ dayResults, isFinal: false }, schedule)).toBe(true);
  });

  it('ignores the day in progress', () => {
    const dayResults = [createResult(0, true, 99), createResult(1, false, 150)];
    expect(isEntryShort({ dayResults, isFinal: false }, schedule)).toBe(false);
  });

  it('is true for a confirmed entry with a missing day', () => {
    expect(isEntryShort({ dayResults: [], isFinal: true }, schedule)).toBe(true);
  });
});
