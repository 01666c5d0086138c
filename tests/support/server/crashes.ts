import { services } from './testServer';

/** Lets `allowedCount` transactions run and fails every later one, as if the process had died. */
export function crashAfterTransactions(allowedCount: number): { restore(): void } {
  const { firestore } = services;
  const runTransaction = firestore.runTransaction.bind(firestore);
  let startedCount = 0;
  const spy = jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementation((update, options) =>
      startedCount++ < allowedCount
        ? runTransaction(update, options)
        : Promise.reject(new Error('Injected crash')),
    );
  return { restore: () => spy.mockRestore() };
}
