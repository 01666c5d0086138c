import type { Firestore } from 'firebase-admin/firestore';

import { runConcurrently } from '../../functions/src/shared/concurrency';
import {
  getChallengeRef,
  getChallenges,
  getEntries,
  getLedgerEvents,
} from '../../functions/src/shared/documents';
import { getOperatorFlags } from '../../functions/src/shared/operatorFlags';
import {
  type Balance,
  type ChallengeRecords,
  checkChallenge,
  createEmptyBalance,
  findStuckMoney,
  formatBalance,
} from './checkChallenge';
import { readAllPages, readPages } from './readPages';

const DEFAULT_PAGE_SIZE = 500;
const CHALLENGE_CONCURRENCY = 10;

export interface AuditReport {
  challengeCount: number;
  balance: Balance;
  mismatches: string[];
  stuckMoney: string[];
  openFlagIds: string[];
}

interface AuditOptions {
  firestore: Firestore;
  nowMs: number;
  pageSize?: number;
}

/** Only reads. It is safe while the functions run, because each challenge is read at one instant. */
export async function auditLedger(options: AuditOptions): Promise<AuditReport> {
  const { nowMs, pageSize = DEFAULT_PAGE_SIZE } = options;
  const challengeIds = new Set<string>();
  for await (const page of readPages(getChallenges(options), pageSize)) {
    for (const { id } of page) challengeIds.add(id);
  }
  // The ledger can name a challenge whose document has been removed.
  for await (const page of readPages(getLedgerEvents(options), pageSize)) {
    for (const { challengeId } of page) challengeIds.add(challengeId);
  }

  const balance = createEmptyBalance();
  const mismatches: string[] = [];
  const stuckMoney: string[] = [];
  await runConcurrently([...challengeIds], CHALLENGE_CONCURRENCY, async (challengeId) => {
    const addPath = (message: string) => `challenges/${challengeId}: ${message}`;
    const records = await readRecords(options, challengeId, pageSize);
    if (!records) {
      mismatches.push(addPath('has ledger events but no document'));
      return;
    }
    const result = checkChallenge(records);
    for (const name of Object.keys(balance) as (keyof Balance)[]) {
      balance[name] += result.balance[name];
    }
    mismatches.push(...result.mismatches.map(addPath));
    stuckMoney.push(...Array.from(findStuckMoney(records, nowMs), addPath));
  });

  const openFlags = getOperatorFlags(options).where('resolvedAt', '==', null);
  return {
    challengeCount: challengeIds.size,
    balance,
    mismatches: mismatches.sort(),
    stuckMoney: stuckMoney.sort(),
    openFlagIds: (await readAllPages(openFlags, pageSize)).map(({ id }) => id),
  };
}

function readRecords(
  database: AuditOptions,
  challengeId: string,
  pageSize: number,
): Promise<ChallengeRecords | undefined> {
  const eventQuery = getLedgerEvents(database).where('challengeId', '==', challengeId);
  return database.firestore.runTransaction(
    async (transaction) => {
      const challenge = (await transaction.get(getChallengeRef(database, challengeId))).data();
      const entries = await readAllPages(getEntries(database, challengeId), pageSize, transaction);
      const events = await readAllPages(eventQuery, pageSize, transaction);
      return challenge && { challenge, entries, events };
    },
    { readOnly: true },
  );
}

export function formatAuditReport(report: AuditReport): string {
  const formatSection = (title: string, lines: string[]) =>
    [`${title}: ${lines.length}`, ...lines.map((line) => `  ${line}`)].join('\n');
  return [
    `Challenges: ${report.challengeCount}`,
    `Cents: ${formatBalance(report.balance)}`,
    formatSection('Mismatches', report.mismatches),
    formatSection('Stuck money', report.stuckMoney),
    formatSection('Open flags', report.openFlagIds),
  ].join('\n');
}
