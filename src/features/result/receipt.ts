import { computeFeeCents, formatMoney, type SettlementSummary } from '@stakewalk/domain';
import { t } from 'i18next';

import type { ValueRowProps } from '@/components/ValueRow';
import type { Participation } from '@/services/participationService';
import { getFeePercent } from '@/text/challengeText';

import type { ResultKind } from './resultKind';

/** The lines that account for every cent of a result. The last line is what the user receives. */
export function getReceiptLines(participation: Participation, kind: ResultKind): ValueRowProps[] {
  const payoutCents = participation.entry.payoutCents ?? 0;
  const isPaid = participation.entry.transfer?.status === 'completed';
  const total: ValueRowProps = {
    label: t(isPaid ? 'receipt.paid' : payoutCents > 0 ? 'receipt.owed' : 'receipt.nothingBack'),
    value: formatMoney(payoutCents),
    tone: payoutCents > 0 ? 'success' : undefined,
    isTotal: true,
  };
  return [...getBreakdown(participation, kind), total];
}

function getBreakdown(participation: Participation, kind: ResultKind): ValueRowProps[] {
  const { entry, challenge } = participation;
  const { stakeCents } = entry;
  const payoutCents = entry.payoutCents ?? 0;
  const { settlement } = challenge;
  const stakeLine = createLine(t('receipt.stake'), stakeCents);

  if (kind === 'soloMissed') return [stakeLine, createDeduction(t('receipt.kept'), stakeCents)];
  // A refund is the captured amount, which a wrong capture can make differ from the stake.
  if (entry.transfer?.kind === 'refund' || !settlement) {
    return [createLine(t('receipt.stake'), payoutCents), createLine(t('receipt.noFee'), 0)];
  }

  const { participantCount: total, winnerCount, forfeitedCents, poolCents, feeCents } = settlement;
  if (challenge.type === 'race') {
    return [
      createLine(t('receipt.pool', { total, cents: stakeCents }), poolCents),
      ...getFeeLines(participation, settlement, poolCents),
      createLine(t('receipt.prize', { count: winnerCount }), poolCents - feeCents),
    ];
  }

  const forfeitLine = createLine(
    t('receipt.forfeits', { missCount: total - winnerCount, total }),
    forfeitedCents,
  );
  if (kind === 'nobodyFinished') return [forfeitLine, createDeduction(t('receipt.kept'), feeCents)];

  const forfeitLines = [forfeitLine, ...getFeeLines(participation, settlement, forfeitedCents)];
  if (kind === 'lost') {
    return [
      ...forfeitLines,
      createLine(t('receipt.shared', { count: winnerCount }), forfeitedCents - feeCents),
    ];
  }
  return [
    ...forfeitLines,
    createLine(t('receipt.share', { count: winnerCount }), payoutCents - stakeCents),
    createLine(t('receipt.stakeBack'), stakeCents),
  ];
}

function getFeeLines(
  { challenge }: Participation,
  { feeCents }: SettlementSummary,
  feeBaseCents: number,
): ValueRowProps[] {
  const percentageCents = computeFeeCents(feeBaseCents, challenge.feeBps);
  const label = t(challenge.type === 'race' ? 'receipt.raceFee' : 'receipt.forfeitFee', {
    percent: getFeePercent(challenge),
  });
  const feeLine = createDeduction(label, percentageCents);
  return feeCents > percentageCents
    ? [feeLine, createDeduction(t('receipt.rounding'), feeCents - percentageCents)]
    : [feeLine];
}

function createLine(label: string, cents: number): ValueRowProps {
  return { label, value: formatMoney(cents) };
}

function createDeduction(label: string, cents: number): ValueRowProps {
  return { label, value: t('common.moneyOut', { cents }) };
}
