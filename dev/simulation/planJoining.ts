import { HOUR_MS, MINUTE_MS } from '@stakewalk/domain';

import type { Random } from './random';
import type { FaultKind, PlannedEvent, Scenario, UserAction } from './types';

const RELIABLE_PATTERNS = ['pays', 'pays', 'pays', 'omits_confirmation'] as const;
const IRREGULAR_PATTERNS = [
  'never_pays',
  'rejoins',
  'pays_wrong_amount',
  'pays_just_before_start',
  'pays_after_start',
  'pays_against_discard',
  'pays_against_deletion',
] as const;

type Pattern = (typeof RELIABLE_PATTERNS | typeof IRREGULAR_PATTERNS)[number];

/** Everything up to the start. With `isReliable`, every user tries to pay and nobody cancels. */
export function planJoining(random: Random, scenario: Scenario, isReliable: boolean) {
  const { startMs } = scenario.calendar;
  const [hostId = '', ...guestIds] = scenario.userIds;
  const hostingMs = startMs - 10 * HOUR_MS;
  const joiningMs = startMs - 6 * HOUR_MS;
  const drawPattern = (probability: number): Pattern =>
    !isReliable && random.drawBoolean(probability)
      ? random.drawItem(IRREGULAR_PATTERNS)
      : random.drawItem(RELIABLE_PATTERNS);
  const hostPattern = isReliable ? 'pays' : drawPattern(guestIds.length > 0 ? 0.08 : 0.3);

  const events: PlannedEvent[] = [
    { atMs: hostingMs, action: { kind: 'host', userId: hostId } },
    ...planPayment(random, scenario, hostId, hostingMs + MINUTE_MS, hostPattern),
  ];
  const cancel = { kind: 'cancelChallenge', userId: hostId } as const;
  const [firstGuestId] = guestIds;
  if (!isReliable && firstGuestId && random.drawBoolean(0.1)) {
    const atMs = joiningMs - HOUR_MS;
    events.push(
      { atMs: atMs - MINUTE_MS, action: { kind: 'join', userId: firstGuestId } },
      {
        atMs,
        action: { kind: 'pay', userId: firstGuestId },
        fault: 'payment_against_cancel',
        ...(random.drawBoolean(0.5) && { triggerSite: 'cancelChallenge' }),
      },
      { atMs, action: cancel },
    );
  } else if (!isReliable && random.drawBoolean(0.1)) {
    events.push({ atMs: joiningMs + random.drawItem([-1, 1, 7]) * HOUR_MS, action: cancel });
  }
  return events.concat(
    guestIds.flatMap((userId) =>
      planPayment(random, scenario, userId, joiningMs, drawPattern(0.4)),
    ),
  );
}

function planPayment(
  random: Random,
  { calendar, terms }: Scenario,
  userId: string,
  joiningMs: number,
  pattern: Pattern,
): PlannedEvent[] {
  const createEvent = (minute: number, action: UserAction): PlannedEvent => ({
    atMs: joiningMs + minute * MINUTE_MS,
    action: { ...action, userId },
  });
  const join = createEvent(0, { kind: 'join' });
  const pay = createEvent(2, { kind: 'pay' });
  const confirm = createEvent(3, { kind: 'confirmStake' });
  const createRacingPayment = (fault: FaultKind, atMs: number): PlannedEvent => ({
    ...pay,
    atMs,
    fault,
    ...(random.drawBoolean(0.5) && { triggerSite: `cancelPayment:${userId}` }),
  });

  switch (pattern) {
    case 'pays':
      return [join, pay, confirm];
    case 'omits_confirmation':
      return [join, pay];
    case 'never_pays':
      return [join];
    case 'rejoins': {
      const discard = createEvent(0.5, { kind: 'discardEntry' });
      return [join, discard, createEvent(1, { kind: 'join' }), pay, confirm];
    }
    case 'pays_wrong_amount': {
      const capturedCents = terms.buyInCents + random.drawItem([-1, 1, 500]);
      const wrongPayment = createEvent(2, { kind: 'pay', capturedCents });
      return [join, { ...wrongPayment, fault: 'payment_wrong_amount' }, confirm];
    }
    case 'pays_just_before_start':
      return [join, { ...pay, atMs: calendar.startMs - 1, fault: 'payment_against_start' }];
    case 'pays_after_start':
      return [
        join,
        createRacingPayment('payment_against_start', calendar.startMs),
        { ...confirm, atMs: calendar.startMs + MINUTE_MS },
      ];
    case 'pays_against_discard':
      return [
        join,
        createRacingPayment('payment_against_discard', pay.atMs),
        createEvent(2, { kind: 'discardEntry' }),
      ];
    case 'pays_against_deletion':
      return [
        join,
        createRacingPayment('payment_against_deletion', pay.atMs),
        createEvent(2, { kind: 'deleteAccount' }),
      ];
  }
}
