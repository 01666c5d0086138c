import { randomUUID } from 'node:crypto';

import type { ServerPaymentService } from '@stakewalk/domain';

/** An adapter, with what its provider's sandbox offers for acting as the payer and the bank. */
export interface PaymentSandbox {
  payments: ServerPaymentService;
  getNowMs(): number;
  pay(entryId: string): Promise<unknown>;
  declinePayment(entryId: string): Promise<unknown>;
  setPayoutAccount(userId: string, status: 'pending' | 'active'): Promise<unknown>;
  /** The sum of the refunds and payouts that reached the user. */
  sumReceivedCents(userId: string): Promise<number>;
}

/** Defines the tests that every adapter of `ServerPaymentService` must pass. */
export function describePaymentService(name: string, sandbox: PaymentSandbox): void {
  const { payments } = sandbox;
  const amountCents = 2_000;

  async function openPayment() {
    const [entryId, userId] = [randomUUID(), randomUUID()];
    const request = { idempotencyKey: `stake:${entryId}:0`, entryId, userId, amountCents };
    const { paymentRef } = await payments.openPayment(request);
    const refund = { idempotencyKey: `refund:${entryId}:0`, paymentRef, amountCents };
    return { request, refund, entryId, userId, paymentRef };
  }

  async function preparePayout(status: 'pending' | 'active') {
    const userId = randomUUID();
    await sandbox.setPayoutAccount(userId, status);
    const payoutAccountId = (await payments.findPayoutAccount(userId))?.id ?? '';
    const idempotencyKey = `payout:${randomUUID()}:0`;
    return { userId, payout: { idempotencyKey, payoutAccountId, amountCents } };
  }

  describe(`${name}: payments`, () => {
    it('returns the same payment for a repeated key', async () => {
      const { request, paymentRef } = await openPayment();
      expect(await payments.openPayment(request)).toEqual({ paymentRef });
    });

    it('keeps a declined payment open', async () => {
      const { entryId, paymentRef } = await openPayment();
      await sandbox.declinePayment(entryId);
      expect(await payments.getPayment(paymentRef)).toEqual({ status: 'open' });
    });

    it('reports the amount and the time of a capture', async () => {
      const { entryId, paymentRef } = await openPayment();
      await sandbox.pay(entryId);
      expect(await payments.getPayment(paymentRef)).toEqual({
        status: 'captured',
        amountCents,
        // Within five seconds.
        capturedAt: expect.closeTo(sandbox.getNowMs(), -4),
      });
    });

    it('never captures a canceled payment', async () => {
      const { entryId, paymentRef } = await openPayment();
      expect(await payments.cancelPayment(paymentRef)).toEqual({ status: 'canceled' });
      await sandbox.pay(entryId);
      expect(await payments.getPayment(paymentRef)).toEqual({ status: 'canceled' });
    });

    it('does not reopen a canceled payment for a repeated key', async () => {
      const { request, paymentRef } = await openPayment();
      await payments.cancelPayment(paymentRef);
      await payments.openPayment(request);
      expect(await payments.cancelPayment(paymentRef)).toEqual({ status: 'canceled' });
    });

    it('returns the final state from a cancellation that competes with a capture', async () => {
      const { entryId, paymentRef } = await openPayment();
      const [, payment] = await Promise.all([
        sandbox.pay(entryId),
        payments.cancelPayment(paymentRef),
      ]);
      expect(await payments.getPayment(paymentRef)).toEqual(payment);
    });

    it('reports the capture when a cancellation is too late', async () => {
      const { entryId, paymentRef } = await openPayment();
      await sandbox.pay(entryId);
      expect(await payments.cancelPayment(paymentRef)).toMatchObject({ status: 'captured' });
    });
  });

  describe(`${name}: refunds`, () => {
    it('refunds once for simultaneous calls with one key', async () => {
      const { entryId, userId, refund } = await openPayment();
      await sandbox.pay(entryId);
      await Promise.all([payments.refundPayment(refund), payments.refundPayment(refund)]);
      expect(await sandbox.sumReceivedCents(userId)).toBe(amountCents);
    });

    it('finds a refund by its key only after it was sent', async () => {
      const { entryId, refund } = await openPayment();
      await sandbox.pay(entryId);
      expect(await payments.findTransfer(refund.idempotencyKey)).toBeNull();
      const result = await payments.refundPayment(refund);
      expect(await payments.findTransfer(refund.idempotencyKey)).toEqual(result);
    });

    it('fails for more than the captured amount', async () => {
      const { refund, entryId } = await openPayment();
      await sandbox.pay(entryId);
      const result = await payments.refundPayment({ ...refund, amountCents: amountCents + 1 });
      expect(result.status).toBe('failed');
    });

    it('fails for a payment that was not captured', async () => {
      const { refund } = await openPayment();
      expect(await payments.refundPayment(refund)).toMatchObject({ status: 'failed' });
    });
  });

  describe(`${name}: payouts`, () => {
    it('finds no account for a user who has not set one up', async () => {
      expect(await payments.findPayoutAccount(randomUUID())).toBeNull();
    });

    it('pays once for simultaneous calls with one key', async () => {
      const { userId, payout } = await preparePayout('active');
      await Promise.all([payments.sendPayout(payout), payments.sendPayout(payout)]);
      expect(await sandbox.sumReceivedCents(userId)).toBe(amountCents);
    });

    it('finds a payout by its key', async () => {
      const { payout } = await preparePayout('active');
      const result = await payments.sendPayout(payout);
      expect(await payments.findTransfer(payout.idempotencyKey)).toEqual(result);
    });

    it('never moves money under a key that has failed', async () => {
      const { userId, payout } = await preparePayout('pending');
      expect(await payments.sendPayout(payout)).toMatchObject({ status: 'failed' });
      await sandbox.setPayoutAccount(userId, 'active');
      expect(await payments.sendPayout(payout)).toMatchObject({ status: 'failed' });
      expect(await sandbox.sumReceivedCents(userId)).toBe(0);
    });
  });
}
