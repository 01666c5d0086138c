import { randomUUID } from 'node:crypto';

import { callProvider, type FakeContext } from '../../dev/fakes/fakeContext';
import { createFakePayments } from '../../dev/fakes/fakePayments';
import { createFakeStore } from '../../dev/fakes/fakeState';
import { createFakeSubscriptions } from '../../dev/fakes/fakeSubscriptions';
import { createSheetStore } from '../../dev/fakes/sheetStore';
import { devHandlers } from '../../dev/functions/devCallables';
import { fakeClock } from '../../dev/shared/fakeClock';
import { services, setTime } from '../support/server/testServer';
import {
  describeClientPaymentService,
  describeClientSubscriptionService,
  type SheetAnswer,
} from '../contract/clientServiceContracts';

// The app's fakes reach the dev handlers in this process, and not through the Functions emulator.
jest.mock('../../dev/fakes/fakeContext', () => ({ callProvider: jest.fn() }));

function createSandbox<Client, Server>(
  createClient: (context: FakeContext) => Client,
  server: Server,
) {
  const userId = randomUUID();
  const store = createFakeStore();
  const sheetStore = createSheetStore();
  let answer: SheetAnswer = 'dismissed';
  sheetStore.subscribe(({ sheet }) =>
    sheet?.close(answer === 'dismissed' ? null : (sheet.actions[0]?.choice ?? null)),
  );
  jest
    .mocked(callProvider)
    .mockImplementation((_, name, request) =>
      devHandlers[name]({ services, getUserId: () => userId } as never, request),
    );
  setTime(fakeClock.now());

  function setSheetAnswer(nextAnswer: SheetAnswer): void {
    answer = nextAnswer;
    const outcome = answer === 'declined' ? 'decline' : 'succeed';
    store.setState({ paymentOutcome: outcome, purchaseOutcome: outcome });
  }
  const client = createClient({ store, sheetStore } as FakeContext);
  return { userId, client, server, setSheetAnswer };
}

describeClientPaymentService('the fake', () =>
  createSandbox(createFakePayments, services.payments),
);

describeClientSubscriptionService('the fake', () =>
  createSandbox(createFakeSubscriptions, services.subscriptions),
);
