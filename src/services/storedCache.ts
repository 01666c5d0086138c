import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { QUERY_KEYS } from './queryKeys';

const challengeSchema = z.object({
  id: z.string(),
  type: z.string(),
  lengthDays: z.number(),
  goalSteps: z.number(),
  buyInCents: z.number(),
  startDate: z.string(),
  timeZone: z.string(),
  dayBoundariesMs: z.array(z.number()).min(2),
});

const entrySchema = z.object({
  id: z.string(),
  stakeCents: z.number(),
  dayResults: z.array(z.object({ dayIndex: z.number(), steps: z.number() })),
});

const profileSchema = z.object({ email: z.string(), displayName: z.string().nullable() });
const viewSchema = z.object({ challenge: challengeSchema, participantCount: z.number() });

function createQuerySchema([group, name]: readonly [string, string], data: z.ZodType) {
  return z.object({
    queryKey: z.tuple([z.literal(group), z.literal(name)], z.unknown()),
    queryHash: z.string(),
    state: z.object({ data }),
  });
}

const cacheShapeSchema = z.object({
  clientState: z.object({
    mutations: z.tuple([]),
    queries: z.array(
      z.union([
        createQuerySchema(QUERY_KEYS.profile, profileSchema),
        createQuerySchema(
          QUERY_KEYS.participations,
          z.array(viewSchema.extend({ entry: entrySchema })),
        ),
        createQuerySchema(
          QUERY_KEYS.browse,
          z.object({ pages: z.array(z.array(viewSchema)), pageParams: z.array(z.unknown()) }),
        ),
      ]),
    ),
  }),
});

/** Checks the structure that the screens rely on, and keeps the fields that it does not name. */
export const storedCacheSchema = z.custom<PersistedClient>(
  (value) => cacheShapeSchema.safeParse(value).success,
);
