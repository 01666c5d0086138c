import { randomUUID } from 'node:crypto';

import type { ServerSubscriptionService } from '@stakewalk/domain';

/** An adapter, with what its provider's sandbox offers for acting as the subscriber. */
export interface SubscriptionSandbox {
  subscriptions: ServerSubscriptionService;
  subscribe(userId: string): Promise<unknown>;
  failRenewal(userId: string): Promise<unknown>;
  /** Resolves to the end of the paid period. */
  stopRenewal(userId: string): Promise<number>;
  setTime(timeMs: number): Promise<unknown>;
}

/** Defines the tests that every adapter of `ServerSubscriptionService` must pass. */
export function describeSubscriptionService(name: string, sandbox: SubscriptionSandbox): void {
  describe(`${name}: subscriptions`, () => {
    let userId: string;
    const getSubscription = (id = userId) => sandbox.subscriptions.getSubscription(id);

    beforeEach(async () => {
      userId = randomUUID();
      await sandbox.subscribe(userId);
    });

    it('reports none for a user who never subscribed', async () => {
      expect(await getSubscription(randomUUID())).toEqual({ status: 'none', endsAt: null });
    });

    it('reports a renewing subscription as active with no end', async () => {
      expect(await getSubscription()).toEqual({ status: 'active', endsAt: null });
    });

    it('reports a failed renewal as past_due', async () => {
      await sandbox.failRenewal(userId);
      expect((await getSubscription()).status).toBe('past_due');
    });

    it('stays active with an end after renewal is stopped', async () => {
      const endsAt = await sandbox.stopRenewal(userId);
      expect(await getSubscription()).toEqual({ status: 'active', endsAt });
    });

    it('becomes canceled at that end', async () => {
      await sandbox.setTime(await sandbox.stopRenewal(userId));
      expect((await getSubscription()).status).toBe('canceled');
    });
  });
}
