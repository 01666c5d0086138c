import { formatFailure } from '../../dev/simulation/formatResults';
import { simulate } from '../../dev/simulation/simulate';

const SEED = 1;
const TIMEOUT_MS = 240_000;

it(
  'loses no cent and moves none twice in 40 challenges with faults',
  async () => {
    const results = await simulate({ seed: SEED, runCount: 40, firstRunIndex: 1, concurrency: 40 });
    const failures = results.filter(({ violations }) => violations.length > 0);
    expect(failures.map((result) => formatFailure(SEED, result))).toEqual([]);
    expect(results.map(({ ending }) => ending)).toEqual(
      expect.arrayContaining(['accountability settled', 'race settled', 'solo settled']),
    );
  },
  TIMEOUT_MS,
);
