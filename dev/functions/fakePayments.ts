import type {
  Payment,
  PayoutAccount,
  PayoutStatus,
  ProviderTransfer,
  ServerPaymentService,
} from '@stakewalk/domain';

import {
  getCollection,
  listDocuments,
  readDocument,
  tryConditionalWrite,
} from '../../functions/src/shared/documents';
import type { PaymentAttemptResult, PaymentOutcome } from '../shared/devApi';
import { type FakeProviderOptions, type FaultOutcome, runWithFaults } from './faults';

const PAYMENT_REF_PREFIX = 'pay_';
const ACCOUNT_ID_PREFIX = 'acct_';

type FinalPayment = Exclude<Payment, { status: 'open' }>;

export interface PaymentRecord {
  entryId: string;
  userId: string;
  amountCents: number;
  payment: Payment;
}

export interface TransferRecord {
  idempotencyKey: string;
  kind: 'refund' | 'payout';
  userId: string;
  amountCents: number;
  result: ProviderTransfer;
}

/** A payment provider, with the controls of its payer and its back office. */
export interface FakePayments extends ServerPaymentService {
  findPaymentRecord(entryId: string): Promise<PaymentRecord | undefined>;
  /** What the payment sheet does. `capturedCents` captures an amount other than the requested one. */
  payStake(
    entryId: string,
    outcome: PaymentOutcome,
    capturedCents?: number,
  ): Promise<PaymentAttemptResult>;
  getPayoutStatus(userId: string): Promise<PayoutStatus>;
  setPayoutStatus(userId: string, status: PayoutStatus): Promise<void>;
  /** Ends a transfer that is `processing`. */
  completeTransfer(idempotencyKey: string, outcome: 'succeed' | 'fail'): Promise<void>;
  listPayments(): Promise<PaymentRecord[]>;
  listTransfers(): Promise<TransferRecord[]>;
}

/**
 * Deliberately accepts a second refund or payout under a new idempotency key, so that a duplicate
 * caused by the server shows in `listTransfers`.
 */
export function createFakePayments(options: FakeProviderOptions): FakePayments {
  const { clock, getOutcome } = options;
  const payments = getCollection<PaymentRecord>(options, 'fakePayments');
  const transfers = getCollection<TransferRecord>(options, 'fakeTransfers');
  const accounts = getCollection<PayoutAccount>(options, 'fakePayoutAccounts');

  async function requirePayment(paymentRef: string) {
    const snapshot = await payments.doc(paymentRef).get();
    const record = snapshot.data();
    if (!record) throw new Error(`Payment ${paymentRef} does not exist`);
    return { record, updateTime: snapshot.updateTime };
  }

  /** Moves an open payment to a final state. If two callers compete, both get the first one's. */
  async function finishPayment(paymentRef: string, payment: FinalPayment): Promise<FinalPayment> {
    const { record, updateTime } = await requirePayment(paymentRef);
    if (record.payment.status !== 'open') return record.payment;
    const write = payments.doc(paymentRef).update({ payment }, { lastUpdateTime: updateTime });
    return (await tryConditionalWrite(write)) ? payment : finishPayment(paymentRef, payment);
  }

  /** Stores a transfer unless its key is taken, and returns the result stored under that key. */
  async function storeTransfer(request: Omit<TransferRecord, 'result'>, outcome: FaultOutcome) {
    const ref = transfers.doc(request.idempotencyKey);
    const result = createTransferResult(request.idempotencyKey, outcome);
    const isNew = await tryConditionalWrite(ref.create({ ...request, result }));
    return { isNew, result: isNew ? result : ((await readDocument(ref))?.result ?? result) };
  }

  async function getPayoutStatus(userId: string): Promise<PayoutStatus> {
    return (await readDocument(accounts.doc(userId)))?.status ?? 'none';
  }

  async function setPayoutStatus(userId: string, status: PayoutStatus): Promise<void> {
    const ref = accounts.doc(userId);
    await (status === 'none' ? ref.delete() : ref.set({ id: ACCOUNT_ID_PREFIX + userId, status }));
  }

  return {
    isAvailable: true,

    openPayment: ({ idempotencyKey, ...request }) =>
      runWithFaults(getOutcome, 'openPayment', idempotencyKey, async () => {
        const ref = payments.doc(PAYMENT_REF_PREFIX + request.entryId);
        await tryConditionalWrite(ref.create({ ...request, payment: { status: 'open' } }));
        return { paymentRef: ref.id };
      }),

    getPayment: (paymentRef) =>
      runWithFaults(getOutcome, 'getPayment', paymentRef, async () => {
        return (await requirePayment(paymentRef)).record.payment;
      }),

    cancelPayment: (paymentRef) =>
      runWithFaults(getOutcome, 'cancelPayment', paymentRef, () =>
        finishPayment(paymentRef, { status: 'canceled' }),
      ),

    refundPayment: ({ idempotencyKey, paymentRef, amountCents }) =>
      runWithFaults(getOutcome, 'refundPayment', idempotencyKey, async (outcome) => {
        const { userId, payment } = (await requirePayment(paymentRef)).record;
        const isCovered = payment.status === 'captured' && amountCents <= payment.amountCents;
        const request = { idempotencyKey, kind: 'refund', userId, amountCents } as const;
        return (await storeTransfer(request, isCovered ? outcome : 'fail')).result;
      }),

    sendPayout: ({ idempotencyKey, payoutAccountId, amountCents }) =>
      runWithFaults(getOutcome, 'sendPayout', idempotencyKey, async (outcome) => {
        const userId = payoutAccountId.slice(ACCOUNT_ID_PREFIX.length);
        const isActive = (await getPayoutStatus(userId)) === 'active';
        const request = { idempotencyKey, kind: 'payout', userId, amountCents } as const;
        const { isNew, result } = await storeTransfer(request, isActive ? outcome : 'fail');
        if (isNew && isActive && outcome === 'fail') await setPayoutStatus(userId, 'pending');
        return result;
      }),

    findTransfer: (idempotencyKey) =>
      runWithFaults(getOutcome, 'findTransfer', idempotencyKey, async () => {
        return (await readDocument(transfers.doc(idempotencyKey)))?.result ?? null;
      }),

    findPayoutAccount: (userId) =>
      runWithFaults(getOutcome, 'findPayoutAccount', userId, async () => {
        return (await readDocument(accounts.doc(userId))) ?? null;
      }),

    findPaymentRecord: (entryId) => readDocument(payments.doc(PAYMENT_REF_PREFIX + entryId)),

    async payStake(entryId, outcome, capturedCents) {
      const paymentRef = PAYMENT_REF_PREFIX + entryId;
      const { record } = await requirePayment(paymentRef);
      if (record.payment.status === 'open') {
        if (outcome.kind === 'decline') return { status: 'declined', message: outcome.message };
        if (outcome.kind === 'timeout_before') return { status: 'timed_out' };
      }
      const payment = await finishPayment(paymentRef, {
        status: 'captured',
        amountCents: capturedCents ?? record.amountCents,
        capturedAt: clock.now(),
      });
      if (payment.status === 'canceled') {
        return { status: 'declined', message: 'This payment was canceled.' };
      }
      const isAnswerLost = record.payment.status === 'open' && outcome.kind === 'timeout_after';
      return { status: isAnswerLost ? 'timed_out' : 'succeeded' };
    },

    getPayoutStatus,
    setPayoutStatus,

    async completeTransfer(idempotencyKey, outcome) {
      const result = createTransferResult(idempotencyKey, outcome);
      await transfers.doc(idempotencyKey).update({ result });
    },

    listPayments: () => listDocuments(payments),
    listTransfers: () => listDocuments(transfers),
  };
}

function createTransferResult(idempotencyKey: string, outcome: FaultOutcome): ProviderTransfer {
  if (outcome === 'fail') return { status: 'failed', reason: 'rejected_by_bank' };
  if (outcome === 'processing') return { status: 'processing' };
  return { status: 'succeeded', providerRef: `tr_${idempotencyKey}` };
}
