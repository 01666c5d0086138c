import type { EpochMs } from '@stakewalk/domain';

import { createStepHistory, type StepSample } from '../fakes/stepSamples';

export interface TestLogin {
  /** A day has this many steps plus up to 2,600, unless `stepsByOffsetDays` lists it. */
  usualSteps: number;
  /** Keys are days after the day of seeding. */
  stepsByOffsetDays?: Record<number, number>;
  /** Logins with a description are listed by `npm run dev` and the dev panel. */
  description?: string;
}

const testLogins = {
  Maya: {
    usualSteps: 10_200,
    stepsByOffsetDays: { [-17]: 7_180, [-14]: 8_905, [-10]: 6_420, [-8]: 9_340 },
    description: 'running, upcoming and solo challenges; $38 waits for a bank account',
  },
  Theo: {
    usualSteps: 10_000,
    stepsByOffsetDays: { [-6]: 5_310, [-3]: 7_845 },
    description: 'short on a running challenge; no subscription',
  },
  Priya: { usualSteps: 12_400, description: 'leads a race; has been paid out twice' },
  Jonas: { usualSteps: 11_300 },
  Amara: { usualSteps: 10_600 },
  Luis: { usualSteps: 10_100 },
  Noor: { usualSteps: 10_900 },
  Keiko: { usualSteps: 12_000 },
  Grace: { usualSteps: 10_400 },
  Elena: { usualSteps: 10_300 },
  Omar: { usualSteps: 10_000, stepsByOffsetDays: { [-2]: 4_960 } },
  Sam: { usualSteps: 5_200 },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof testLogins;

export const TEST_LOGINS = Object.entries<TestLogin>(testLogins).map(([name, login]) => ({
  ...login,
  name: name as TestLoginName,
  email: `${name.toLowerCase()}@example.com`,
}));

const DEFAULT_LOGIN: TestLogin = { usualSteps: 7_400 };

/** The health store's content for an account. The seed uploads totals from the same samples. */
export function createLoginStepHistory(email: string, seededAtMs: EpochMs): StepSample[] {
  const { usualSteps, stepsByOffsetDays } =
    TEST_LOGINS.find((login) => login.email === email) ?? DEFAULT_LOGIN;
  return createStepHistory(seededAtMs, (offsetDays) => {
    const variation = Math.abs(Math.sin(usualSteps + offsetDays * offsetDays));
    return stepsByOffsetDays?.[offsetDays] ?? usualSteps + Math.round(variation * 2_600);
  });
}
