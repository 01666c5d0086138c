import { formatInteger, formatMoney, sumEntrySteps } from '@stakewalk/domain';

import type { ReplayResult } from './replayChallenge';

/** A table, the totals, and as the last line the ledger's amounts as JSON. */
export function formatReplayResult({ challenge, feeCents, participants }: ReplayResult): string {
  const dayHeadings = Array.from(
    { length: challenge.lengthDays },
    (_, index) => `Day ${index + 1}`,
  );
  const rows = participants.map(({ id, entry, payoutCents }) => [
    id,
    ...entry.dayResults.map(({ steps }) => formatInteger(steps)),
    formatInteger(sumEntrySteps(entry)),
    entry.state,
    formatMoney(payoutCents),
  ]);
  const poolCents = participants.length * challenge.buyInCents;
  const payoutCentsByParticipantId = Object.fromEntries(
    participants.map(({ id, payoutCents }) => [id, payoutCents]),
  );
  return [
    formatTable([['Id', ...dayHeadings, 'Total', 'State', 'Received'], ...rows]),
    '',
    `${participants.length} participants, pool ${formatMoney(poolCents)}, fee ${formatMoney(feeCents)}`,
    JSON.stringify({ feeCents, payoutCentsByParticipantId }),
  ].join('\n');
}

function formatTable(rows: string[][]): string {
  const widths = (rows[0] ?? []).map((_, column) =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0)),
  );
  return rows
    .map((row) => row.map((cell, column) => cell.padStart(widths[column] ?? 0)).join('  '))
    .join('\n');
}
