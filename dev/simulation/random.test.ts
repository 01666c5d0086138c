import { createPlan } from './createPlan';
import { createRandomStreams } from './random';

function drawPlan(seed: number, runIndex: number) {
  return createPlan(createRandomStreams(seed, runIndex)('plan'), runIndex);
}

it('gives a call site the same values whatever other sites draw in between', () => {
  const drawValues = (otherDrawCount: number) => {
    const getRandom = createRandomStreams(7, 3);
    return Array.from({ length: 5 }, () => {
      for (let count = 0; count < otherDrawCount; count++) getRandom('other').drawBoolean(0.5);
      return getRandom('sendPayout:user-0').drawInteger(0, 1_000_000);
    });
  };
  expect(drawValues(3)).toEqual(drawValues(0));
});

it('reproduces a plan from its seed and run index', () => {
  expect(drawPlan(7, 3)).toEqual(drawPlan(7, 3));
});

it.each([
  [8, 3],
  [7, 4],
])('gives seed %i, run %i another plan than seed 7, run 3', (seed, runIndex) => {
  expect(drawPlan(seed, runIndex)).not.toEqual(drawPlan(7, 3));
});
