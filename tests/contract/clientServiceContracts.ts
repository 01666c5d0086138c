import type {
  ClientPaymentService,
  ClientSubscriptionService,
  ServerPaymentService,
  ServerSubscriptionService,
} from '@stakewalk/domain';

/** What the user does on a provider's sheet. `declined` confirms with a card that is declined. */
export type SheetAnswer = 'confirmed' | 'declined' | 'dismissed';

/** Both halves of an adapter, for a new signed-in user. */
export interface ClientSandbox<Client, Server> {
  userId: string;
  client: Client;
  server: Server;
  /** Sets the answer to the sheets that open from now on. */
  setSheetAnswer(answer: SheetAnswer): void;
}

const DECLINED = { status: 'declined', message: expect.stringMatching(/\S/) };

/** Defines the tests that every adapter of `ClientPaymentService` must pass. */
export function describeClientPaymentService(
  name: string,
  createSandbox: () => ClientSandbox<ClientPaymentService, ServerPaymentService>,
): void {
  async function openPayment() {
    const { userId, client, server, setSheetAnswer } = createSandbox();
    const entryId = `entry-${userId}`;
    const request = { idempotencyKey: `stake:${entryId}:0`, entryId, userId, amountCents: 2_000 };
    const { paymentRef } = await server.openPayment(request);
    return {
      readPayment: () => server.getPayment(paymentRef),
      presentSheet(answer: SheetAnswer) {
        setSheetAnswer(answer);
        return client.createStakeSession(entryId);
      },
    };
  }

  describe(`${name}: the app's payments`, () => {
    it("captures the server's amount", async () => {
      const { presentSheet, readPayment } = await openPayment();
      expect(await presentSheet('confirmed')).toEqual({ status: 'succeeded' });
      expect(await readPayment()).toMatchObject({ status: 'captured', amountCents: 2_000 });
    });

    it.each([
      ['declined', DECLINED],
      ['dismissed', { status: 'dismissed' }],
    ] as const)('leaves a %s payment open', async (answer, expected) => {
      const { presentSheet, readPayment } = await openPayment();
      expect(await presentSheet(answer)).toEqual(expected);
      expect(await readPayment()).toEqual({ status: 'open' });
    });

    it('succeeds without a sheet for a captured payment', async () => {
      const { presentSheet } = await openPayment();
      await presentSheet('confirmed');
      expect(await presentSheet('dismissed')).toEqual({ status: 'succeeded' });
    });

    it.each([
      ['confirmed', 'active'],
      ['dismissed', 'none'],
    ] as const)('after %s onboarding, agrees with the server on %s', async (answer, expected) => {
      const { userId, client, server, setSheetAnswer } = createSandbox();
      setSheetAnswer(answer);
      await client.startPayoutOnboarding();
      expect(await client.getPayoutAccountStatus()).toBe(expected);
      expect((await server.findPayoutAccount(userId))?.status ?? 'none').toBe(expected);
    });
  });
}

/** Defines the tests that every adapter of `ClientSubscriptionService` must pass. */
export function describeClientSubscriptionService(
  name: string,
  createSandbox: () => ClientSandbox<ClientSubscriptionService, ServerSubscriptionService>,
): void {
  async function purchase(answer: SheetAnswer) {
    const sandbox = createSandbox();
    sandbox.setSheetAnswer(answer);
    return { ...sandbox, result: await sandbox.client.purchase() };
  }

  describe(`${name}: the app's subscriptions`, () => {
    it('offers a price and a period', async () => {
      expect(await createSandbox().client.getOffer()).toEqual({
        localizedPrice: expect.stringMatching(/\d/),
        period: expect.stringMatching(/^(month|year)$/),
      });
    });

    it.each([
      ['confirmed', 'active', { status: 'purchased' }],
      ['declined', 'none', DECLINED],
      ['dismissed', 'none', { status: 'dismissed' }],
    ] as const)(
      'after a %s purchase, agrees with the server on %s',
      async (answer, status, expected) => {
        const { userId, client, server, result } = await purchase(answer);
        expect(result).toEqual(expected);
        expect(await client.getStatus()).toBe(status);
        expect((await server.getSubscription(userId)).status).toBe(status);
      },
    );

    it('restores a purchase', async () => {
      expect(await (await purchase('confirmed')).client.restore()).toBe('active');
    });

    it('stays active with an end after the user cancels', async () => {
      const { userId, client, server } = await purchase('confirmed');
      await client.manage();
      expect(await server.getSubscription(userId)).toEqual({
        status: 'active',
        endsAt: expect.any(Number),
      });
    });
  });
}
