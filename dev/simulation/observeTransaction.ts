import type { Clock } from '@stakewalk/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Run } from './run';
import type { StateChange } from './types';

interface Write {
  ref: DocumentReference;
  data: { id?: string; state?: string; outcome?: string | null };
}

const WRITE_METHOD_NAMES: (string | symbol)[] = ['create', 'set', 'update', 'delete'];
const OBSERVED_COLLECTION_IDS = ['challenges', 'entries'];

/** Runs a transaction, and records the changes of `state` and `outcome` that it commits. */
export async function observeTransaction<Result>(
  run: Run,
  clock: Clock,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { result, changes } = await run.backend.firestore.runTransaction(async (transaction) => {
    const writes: Write[] = [];
    return {
      result: await update(createRecordingTransaction(transaction, writes)),
      changes: await readStateChanges(run, writes, clock.now()),
    };
  });
  run.stateChanges.push(...changes);
  return result;
}

function createRecordingTransaction(transaction: Transaction, writes: Write[]): Transaction {
  return new Proxy(transaction, {
    get(target, name) {
      const method = Reflect.get(target, name) as (...parameters: unknown[]) => unknown;
      return (ref: DocumentReference, ...rest: (Write['data'] | undefined)[]) => {
        if (WRITE_METHOD_NAMES.includes(name) && OBSERVED_COLLECTION_IDS.includes(ref.parent.id)) {
          writes.push({ ref, data: rest[0] ?? { state: 'absent' } });
        }
        return method.call(target, ref, ...rest);
      };
    },
  });
}

/** The transaction still holds its locks, so a plain read returns the values that it replaces. */
async function readStateChanges(run: Run, writes: Write[], atMs: number): Promise<StateChange[]> {
  const stateWrites = writes.filter(({ data }) => 'state' in data || 'outcome' in data);
  if (stateWrites.length === 0) return [];
  const snapshots = await run.backend.firestore.getAll(...stateWrites.map(({ ref }) => ref));

  return stateWrites.flatMap(({ ref, data }, index) => {
    const previous: Write['data'] = snapshots[index]?.data() ?? { state: 'absent' };
    const isEntry = ref.parent.id === 'entries';
    if (isEntry && data.id) run.userIdByEntryId.set(data.id, ref.id);
    return (['state', 'outcome'] as const).flatMap((field) => {
      const from = previous[field] ?? null;
      const to = data[field];
      if (to === undefined || to === from) return [];
      return { subject: isEntry ? ref.id : 'challenge', field, from, to, atMs };
    });
  });
}
