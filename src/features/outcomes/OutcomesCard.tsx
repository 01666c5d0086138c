import { formatMoney, MIN_PARTICIPANT_COUNT_BY_TYPE } from '@stakewalk/domain';
import { t } from 'i18next';

import { RowGroup } from '@/components/RowGroup';
import { ValueRow, type ValueRowProps } from '@/components/ValueRow';

import {
  estimateFinishCents,
  estimatePrizeCents,
  getRacerCount,
  type StakeTerms,
} from './estimates';

/** The example has one miss for this many participants, and at least this many participants. */
const EXAMPLE_GROUP_SIZE = 4;

interface OutcomesCardProps {
  terms: StakeTerms;
  /** Including the user. */
  participantCount: number;
}

/** What comes back in each outcome, shown before the user pays. */
export function OutcomesCard({ terms, participantCount }: OutcomesCardProps) {
  const mayBeCanceled = participantCount < MIN_PARTICIPANT_COUNT_BY_TYPE[terms.type];
  return (
    <RowGroup title={t('outcomes.title')}>
      {getOutcomeRows(terms, participantCount).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {mayBeCanceled && (
        <ValueRow label={t('outcomes.nobodyJoins')} value={formatMoney(terms.buyInCents)} />
      )}
    </RowGroup>
  );
}

function getOutcomeRows(terms: StakeTerms, participantCount: number): ValueRowProps[] {
  const createGain = (label: string, cents: number): ValueRowProps => ({
    label,
    value: formatMoney(cents),
    tone: 'success',
  });
  const createLoss = (label: string): ValueRowProps => ({
    label,
    value: formatMoney(0),
    tone: 'error',
  });

  switch (terms.type) {
    case 'solo':
      return [
        createGain(t('outcomes.soloMet'), estimateFinishCents(terms, 1, 0)),
        createLoss(t('outcomes.soloMissed')),
      ];
    case 'race':
      return [
        createGain(
          t('outcomes.raceWon', { total: getRacerCount(participantCount) }),
          estimatePrizeCents(terms, participantCount),
        ),
        createLoss(t('outcomes.raceLost')),
      ];
    case 'accountability': {
      const total = Math.max(participantCount, EXAMPLE_GROUP_SIZE);
      const missCount = Math.round(total / EXAMPLE_GROUP_SIZE);
      return [
        {
          label: t('outcomes.allFinish'),
          value: formatMoney(estimateFinishCents(terms, total, 0)),
        },
        createGain(
          t('outcomes.someMiss', { count: missCount, total }),
          estimateFinishCents(terms, total, missCount),
        ),
        createLoss(t('outcomes.missed')),
        createLoss(t('outcomes.nobodyFinishes')),
      ];
    }
  }
}
