import type { Participation } from '@/services/participationService';

export type ResultKind =
  | 'won'
  | 'everyoneFinished'
  | 'lost'
  | 'nobodyFinished'
  | 'raceWon'
  | 'raceSplit'
  | 'raceLost'
  | 'soloMet'
  | 'soloMissed'
  | 'hostCanceled'
  | 'tooFewJoined'
  | 'excluded';

/** Returns null until the entry has an outcome and settlement has stored the challenge's totals. */
export function getResultKind({
  entry: { outcome, transfer },
  challenge,
}: Pick<Participation, 'entry' | 'challenge'>): ResultKind | null {
  // A withdrawn entry has no result until its refund is recorded: it may never have been paid.
  if ((outcome === 'excluded' || outcome === 'canceled') && transfer === null) return null;
  if (outcome === 'excluded') return 'excluded';
  if (outcome === 'canceled') {
    return challenge.cancelReason === 'too_few_participants' ? 'tooFewJoined' : 'hostCanceled';
  }
  if (outcome === null || challenge.settlement === null) return null;

  const { winnerCount } = challenge.settlement;
  switch (challenge.type) {
    case 'solo':
      return outcome === 'lost' ? 'soloMissed' : 'soloMet';
    case 'race':
      if (outcome === 'lost') return 'raceLost';
      return winnerCount > 1 ? 'raceSplit' : 'raceWon';
    case 'accountability':
      if (outcome === 'lost') return winnerCount === 0 ? 'nobodyFinished' : 'lost';
      return outcome === 'won' ? 'won' : 'everyoneFinished';
  }
}
