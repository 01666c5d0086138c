import { healthDevice } from '../../../tests/native/doubles/healthDevice';
import { backend, refuseUploads } from '../../../tests/native/stubBackend';
import {
  addParticipation,
  addSteps,
  getTimeMs,
  listUploads,
  runSync,
  services,
  setNow,
  setUpTestPhone,
  signIn,
  USER_ID,
} from '../../../tests/native/testPhone';
import { clearUserStorage, getUserStorageKey } from '../userStorage';
import { readDayTotals } from './dayTotals';
import { writeStepConsent } from './stepConsent';
import { takeUnreadRefusals } from './syncSteps';

setUpTestPhone();

let participation;
beforeEach(() => {
  participation = addParticipation();
  addSteps(4_000, 8, 9);
});

const readStoredTotals = (userId = USER_ID) => readDayTotals(services.storage, userId);
const takeRefusals = () => takeUnreadRefusals(services.storage, USER_ID);

describe('what is uploaded', () => {
  test('one integer for each started day, and nothing else', async () => {
    await runSync();

    expect(backend.uploads).toEqual([
      { userId: USER_ID, challengeId: 'challenge', dayIndex: 0, steps: 4_000 },
    ]);
  });

  test('the earliest cutoff goes first, then the earliest day', async () => {
    addParticipation({ id: 'ending', dayBoundariesMs: [0, 24].map(getTimeMs) });
    setNow(getTimeMs(30));

    await runSync();

    expect(backend.uploads.map((upload) => `${upload.challengeId} ${upload.dayIndex}`)).toEqual([
      'ending 0',
      'challenge 0',
      'challenge 1',
    ]);
  });

  test('an unchanged sync uploads nothing', async () => {
    await runSync();

    expect((await runSync()).uploadCount).toBe(0);
    expect(backend.uploads).toHaveLength(1);
  });

  test('a total below the one on the server is not uploaded', async () => {
    participation.entry.dayResults = [{ dayIndex: 0, steps: 9_000 }];

    const { totals } = await runSync();

    expect(totals).toMatchObject([{ steps: 4_000, status: 'counted' }]);
    expect(listUploads()).toEqual([]);
  });

  test.each([
    ['an entry without a payment', { entry: { paymentRef: null } }],
    ['a canceled challenge', { challenge: { state: 'canceled' } }],
    ['a challenge whose uploads are closed', { challenge: { isUploadClosed: true } }],
    ['an upcoming challenge', { dayBoundariesMs: [24, 48].map(getTimeMs) }],
  ])('nothing is uploaded for %s', async (_, options) => {
    backend.participations = [];
    addParticipation(options);

    await runSync();

    expect(listUploads()).toEqual([]);
  });

  test("the last day is uploaded although the phone's clock is past the cutoff", async () => {
    backend.participations = [];
    addParticipation({ dayBoundariesMs: [0, 24].map(getTimeMs) });
    setNow(getTimeMs(48));

    await runSync();

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('challenges that share a day read it once', async () => {
    addParticipation({ id: 'second' });
    const readSteps = jest.spyOn(services.healthStore, 'readSteps');

    await runSync();

    expect(readSteps).toHaveBeenCalledTimes(1);
    expect(backend.uploads).toHaveLength(2);
    readSteps.mockRestore();
  });
});

describe('overlapping syncs', () => {
  test('upload a total once', async () => {
    await Promise.all([runSync(), runSync(), runSync()]);

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('do not lose steps that arrive during an upload', async () => {
    let secondSync;
    backend.onUpload = async () => {
      if (secondSync) return;
      addSteps(500, 10, 11);
      secondSync = runSync();
    };

    await runSync();
    await secondSync;

    expect(listUploads()).toEqual([
      [0, 4_000],
      [0, 4_500],
    ]);
    expect(await readStoredTotals()).toMatchObject([{ steps: 4_500, status: 'counted' }]);
  });
});

describe('the queue', () => {
  test('holds an offline reading and uploads it after access is revoked', async () => {
    await runSync({ isOnline: false });
    expect(listUploads()).toEqual([]);
    healthDevice.permission = 'denied';

    await runSync();

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('keeps a total when the network fails, and uploads it later', async () => {
    backend.isReachable = false;
    await runSync();
    expect(await readStoredTotals()).toMatchObject([{ steps: 4_000, status: 'queued' }]);

    backend.isReachable = true;
    await runSync();

    expect(await readStoredTotals()).toMatchObject([{ steps: 4_000, status: 'counted' }]);
  });

  test('continues past a day on which the server fails', async () => {
    setNow(getTimeMs(30));
    backend.onUpload = async ({ dayIndex }) => {
      if (dayIndex === 0) throw new Error('Server failure');
    };

    const { totals } = await runSync();

    expect(totals.map((total) => total.status)).toEqual(['queued', 'counted']);
  });

  test('keeps a total that the server refuses because the day has not started', async () => {
    refuseUploads('day_not_started');

    await runSync();

    expect(await readStoredTotals()).toMatchObject([{ status: 'queued' }]);
  });

  test('does not replace a waiting total with a reading over the limit', async () => {
    await runSync({ isOnline: false });
    addSteps(150_000, 10, 11);

    await runSync();

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('does not replace a waiting total with a lower reading', async () => {
    await runSync({ isOnline: false });
    healthDevice.records = [];
    addSteps(1_000, 8, 9);

    await runSync();

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('drops a total over the limit unclamped, with one unread message', async () => {
    refuseUploads('steps_over_limit');
    addSteps(100_000, 9, 10);
    await runSync();
    expect(await takeRefusals()).toMatchObject([{ refusalCode: 'steps_over_limit' }]);
    addSteps(300, 10, 11);

    await runSync();

    expect(listUploads()).toEqual([[0, 104_000]]);
    expect(await takeRefusals()).toEqual([]);
  });

  test('uploads a refused day again once its total is within the limit', async () => {
    refuseUploads('steps_over_limit');
    addSteps(100_000, 9, 10);
    await runSync();
    backend.onUpload = async () => {};
    healthDevice.records.pop();

    await runSync();

    expect(await readStoredTotals()).toMatchObject([{ steps: 4_000, status: 'counted' }]);
  });

  test('keeps a total that missed the cutoff until the user has been told', async () => {
    await runSync({ isOnline: false });
    backend.participations = [];
    refuseUploads('uploads_closed');
    await runSync();
    await runSync();
    expect(await takeRefusals()).toMatchObject([{ refusalCode: 'uploads_closed' }]);

    await runSync();

    expect(await readStoredTotals()).toEqual([]);
    expect(backend.uploads).toHaveLength(1);
  });
});

describe('a failing health store', () => {
  afterEach(() => jest.spyOn(services.healthStore, 'readSteps').mockRestore());

  test('never causes an upload of 0, and does not stop the other days', async () => {
    addSteps(700, 25, 26);
    setNow(getTimeMs(30));
    jest.spyOn(services.healthStore, 'readSteps').mockRejectedValueOnce(new Error('Store failure'));

    const { failedReadCount } = await runSync();

    expect(failedReadCount).toBe(1);
    expect(listUploads()).toEqual([[1, 700]]);
  });

  test('leaves the previous total in place', async () => {
    await runSync();
    jest.spyOn(services.healthStore, 'readSteps').mockRejectedValueOnce(new Error('Store failure'));

    expect((await runSync()).totals).toMatchObject([{ steps: 4_000, status: 'counted' }]);
  });

  test('does not hold back the queue when the access check fails', async () => {
    await runSync({ isOnline: false });
    jest.spyOn(services.healthStore, 'getAccess').mockRejectedValueOnce(new Error('Store failure'));

    await expect(runSync()).rejects.toThrow('Store failure');

    expect(listUploads()).toEqual([[0, 4_000]]);
  });
});

describe('accounts', () => {
  test.each([
    ['has not answered', () => clearUserStorage(services.storage, USER_ID)],
    ['has postponed', () => writeStepConsent(services.storage, USER_ID, 'postponed')],
  ])('nothing is read or uploaded for a user who %s the consent', async (_, arrangeConsent) => {
    await arrangeConsent();

    expect((await runSync()).access).toBe('not_requested');
    expect(healthDevice.queryCount).toBe(0);
    expect(listUploads()).toEqual([]);
  });

  test("a second account gets neither the first one's consent nor its queue", async () => {
    await runSync({ isOnline: false });
    await signIn('borrower');

    await runSync({ userId: 'borrower' });

    expect(listUploads()).toEqual([]);
    expect(await readStoredTotals('borrower')).toEqual([]);
    expect(await readStoredTotals()).toHaveLength(1);
  });

  test('a sync stops uploading when another account signs in', async () => {
    setNow(getTimeMs(30));
    backend.onUpload = () => signIn('borrower');

    await runSync();

    expect(backend.uploads.map((upload) => upload.userId)).toEqual([USER_ID]);
  });
});

describe('storage', () => {
  test.each(['{"truncated', '[{"steps":"many"}]'])(
    'totals stored as %s are rebuilt',
    async (text) => {
      await services.storage.setItem(getUserStorageKey(USER_ID, 'dayTotals'), text);

      await runSync();

      expect(await readStoredTotals()).toMatchObject([{ steps: 4_000, status: 'counted' }]);
    },
  );

  test('a full disk does not prevent any upload', async () => {
    setNow(getTimeMs(30));
    services.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await runSync();

    expect(listUploads()).toEqual([
      [0, 4_000],
      [1, 0],
    ]);
  });
});
