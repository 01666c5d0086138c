import type { RunResult } from './simulate';
import { FAULT_KINDS } from './types';

export function formatFailure(seed: number, { runIndex, ending, violations }: RunResult): string {
  return [
    `Seed ${seed}, run ${runIndex} (${ending}) failed:`,
    ...violations.map((violation) => `  ${violation}`),
    `  Replay: npm run simulate -- --seed ${seed} --first-run ${runIndex} --runs 1`,
  ].join('\n');
}

export function formatSummary(seed: number, results: RunResult[]): string {
  const sum = (getValue: (result: RunResult) => number) =>
    results.reduce((total, result) => total + getValue(result), 0);
  const formatRow = (label: string, count: number) =>
    `  ${label.padEnd(32)}${count.toLocaleString('en-US').padStart(12)}`;
  const formatCounts = (labels: readonly string[], values: string[]) =>
    labels.map((label) => formatRow(label, values.filter((value) => value === label).length));
  const endings = results.map(({ ending }) => ending);
  const faults = results.flatMap((result) => result.faults);
  const totals = {
    users: sum(({ userCount }) => userCount),
    'callable invocations': sum(({ callCount }) => callCount),
    'state changes': sum(({ stateChangeCount }) => stateChangeCount),
    'cents captured': sum(({ capturedCents }) => capturedCents),
    faults: faults.length,
  };
  const failedCount = sum(({ violations }) => Number(violations.length > 0));

  return [
    'Challenges',
    ...formatCounts([...new Set(endings)].sort(), endings),
    'Faults',
    ...formatCounts(FAULT_KINDS, faults),
    'Totals',
    ...Object.entries(totals).map(([label, count]) => formatRow(label, count)),
    `Seed ${seed}: ${failedCount} of ${results.length} runs failed.`,
  ].join('\n');
}
