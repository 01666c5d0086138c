import type { ProviderBehavior } from '../../shared/devApi';
import { PanelChoice, PanelInput, PanelSection } from './PanelParts';
import type { PanelState } from './usePanelState';

const SUCCEED_OPTION = ['succeed', 'Succeed'] as const;
const DECLINE_OPTION = ['decline', 'Decline'] as const;
const TIMEOUT_OPTIONS = [
  ['timeout_before', 'Time out, no money moved'],
  ['timeout_after', 'Time out, money moved'],
] as const;
const TRANSFER_OPTIONS = [SUCCEED_OPTION, ['fail', 'Fail'], ...TIMEOUT_OPTIONS] as const;

export function PaymentsSection({ panel }: { panel: PanelState }) {
  const { backend, controls, fakeState, runAction, setState } = panel;
  const setBehavior = (patch: Partial<ProviderBehavior>) =>
    runAction(() => controls.setProviderBehavior(patch));
  return (
    <PanelSection title="Payments">
      <PanelChoice
        label="Providers"
        options={[
          [true, 'Connected'],
          [false, 'Unavailable'],
        ]}
        value={fakeState.areProvidersAvailable}
        onChange={(areProvidersAvailable) => setState({ areProvidersAvailable })}
      />
      <PanelChoice
        label="Stake payments"
        options={[SUCCEED_OPTION, DECLINE_OPTION, ...TIMEOUT_OPTIONS]}
        value={fakeState.paymentOutcome}
        onChange={(paymentOutcome) => setState({ paymentOutcome })}
      />
      <PanelInput
        label="Decline message"
        defaultValue={fakeState.declineMessage}
        onChangeText={(declineMessage) => setState({ declineMessage })}
      />
      <PanelChoice
        label="Payouts"
        options={TRANSFER_OPTIONS}
        value={backend?.providerBehavior.payouts}
        onChange={(payouts) => setBehavior({ payouts })}
      />
      <PanelChoice
        label="Refunds"
        options={TRANSFER_OPTIONS}
        value={backend?.providerBehavior.refunds}
        onChange={(refunds) => setBehavior({ refunds })}
      />
      <PanelChoice
        label="Provider lookups"
        options={[SUCCEED_OPTION, ['timeout_before', 'Time out']]}
        value={backend?.providerBehavior.lookups}
        onChange={(lookups) => setBehavior({ lookups })}
      />
      {backend?.payoutAccount && (
        <PanelChoice
          label="Payout account"
          options={[
            ['none', 'Not set up'],
            ['pending', 'Pending'],
            ['active', 'Active'],
          ]}
          value={backend.payoutAccount.status}
          onChange={(status) => runAction(() => controls.setPayoutStatus(status))}
        />
      )}
    </PanelSection>
  );
}

export function SubscriptionSection({ panel }: { panel: PanelState }) {
  const { backend, controls, fakeState, runAction, setState } = panel;
  return (
    <PanelSection title="Subscription">
      <PanelChoice
        label="Purchases"
        options={[SUCCEED_OPTION, DECLINE_OPTION, ['timeout', 'Time out']]}
        value={fakeState.purchaseOutcome}
        onChange={(purchaseOutcome) => setState({ purchaseOutcome })}
      />
      {backend?.subscription && (
        <PanelChoice
          label="Subscription status"
          options={[
            ['none', 'None'],
            ['active', 'Active'],
            ['past_due', 'Past due'],
            ['canceled', 'Canceled'],
          ]}
          value={backend.subscription.status}
          onChange={(status) => runAction(() => controls.setSubscriptionStatus(status))}
        />
      )}
    </PanelSection>
  );
}
