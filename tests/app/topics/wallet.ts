import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/services/paging';

import { callDevFunction } from '../../../dev/shared/devClient';
import {
  createGroup,
  expectNoText,
  expectText,
  fakeClock,
  launchSignedIn,
  listLedgerEvents,
  openSetting,
  openTab,
  prepareBackend,
  pressButton,
  readEntry,
  setPayoutStatus,
  settleGroup,
  writeDocument,
} from '../../support/app';

let maya, theo, challenge;

prepareBackend(async () => {
  const group = await createGroup(['Maya', 'Theo'], { lengthDays: 1 });
  await settleGroup(group, [[9_000], [100]]);
  ({
    users: [maya, theo],
    challenge,
  } = group);
});

async function openWallet(user) {
  const device = await launchSignedIn(user);
  await openTab('Wallet');
  return device;
}

test('Home points to waiting winnings, which are sent after Set up', async () => {
  await launchSignedIn(maya);
  await expectText(/\$38\.00 in winnings is waiting/);
  await pressButton('Open Wallet');
  await expectText('Not set up');

  await pressButton('Set up');
  await pressButton('Finish setup');

  await expectText('+$38.00', 'Active');
  expect((await readEntry(challenge, maya)).state).toBe('paid_out');
});

test('winnings keep waiting while the account is pending', async () => {
  await openWallet(maya);

  await pressButton('Set up');
  await pressButton('Leave pending');

  await expectText('Pending', /isn’t verified yet/, '$38.00');
  expect((await readEntry(challenge, maya)).state).toBe('won');
});

test('a failed payout shows a banner, and is sent again once the account is fixed', async () => {
  await callDevFunction('devSetProviderBehavior', { payouts: 'fail' });
  await setPayoutStatus(maya, 'active');
  await callDevFunction('devSetProviderBehavior', { payouts: 'succeed' });
  await openWallet(maya);
  await expectText('We couldn’t send your $38.00');

  await pressButton('Fix bank account');
  await pressButton('Finish setup');

  await expectText('+$38.00');
  await expectNoText('We couldn’t send your $38.00');
});

test('a payout that the provider has not confirmed is on its way, and not in the history', async () => {
  await callDevFunction('devSetProviderBehavior', { payouts: 'timeout_before' });
  await setPayoutStatus(maya, 'active');

  await openWallet(maya);

  await expectText('on its way', '$38.00', '−$20.00');
  await expectNoText('Payout');
});

test('a history row opens its challenge, and the fee has no row', async () => {
  await openWallet(theo);
  await expectText('−$20.00');
  await expectNoText('Fee');

  await pressButton('Stake');

  await expectText('Result', '$20.00 stake forfeited');
});

test('the end of the history loads its next page', async () => {
  const [event] = await listLedgerEvents(challenge);
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, (_, index) => {
      const id = `later-${index}`;
      const fields = { id, userId: theo.id, amountCents: 500, at: fakeClock.now() };
      return writeDocument(`ledgerEvents/${id}`, { ...event, ...fields });
    }),
  );
  await openWallet(theo);
  const [firstAmount] = await screen.findAllByText('−$5.00');
  expect(screen.queryByText('−$20.00')).toBeNull();

  fireEvent(firstAmount, 'endReached');

  await expectText('−$20.00');
});

test('waiting winnings block deletion, which names the way out and offers support', async () => {
  await launchSignedIn(maya);

  await openSetting('Delete account');

  await expectText(
    '8,000 steps a day',
    /\$38\.00 is waiting\. Set up your bank account/,
    'Contact support',
  );
  await expectNoText('Delete my account');
});
