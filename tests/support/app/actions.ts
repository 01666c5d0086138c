import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import type { FakeState } from '../../../dev/fakes/fakeState';
import { fetchSignInCode, type ScenarioUser } from '../../../dev/scenario';
import { assertControlsAccessible } from './accessibility';
import { Device } from './device';

type Name = string | RegExp;

const POLLING = { interval: 20 };

/** Starts the app on a phone on which `user` has signed in and allowed steps. Waits for the tabs. */
export async function launchSignedIn(
  user: ScenarioUser,
  state: Partial<FakeState> = {},
): Promise<Device> {
  const device = new Device({ stepAccess: 'granted', ...state });
  await device.storeSession(user);
  await device.launch();
  await screen.findByRole('tab', { name: 'Home' });
  return device;
}

/** Waits until at least one accessible element has each of `texts`. */
export async function expectText(...texts: Name[]): Promise<void> {
  for (const text of texts) await screen.findAllByText(text, {}, POLLING);
}

/** Waits until no accessible element has `text`. */
export async function expectNoText(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), POLLING);
}

export function pullToRefresh(): void {
  const scrollView = screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      node.props.refreshControl &&
      !isHiddenFromAccessibility(node),
  )[0];
  if (!scrollView) throw new Error('The screen has no refresh control');
  act(() => scrollView.props.refreshControl.props.onRefresh());
}

export async function openStartOption(name: string): Promise<void> {
  await pressButton('Start a challenge');
  await pressButton(name);
}

export async function openSetting(name: Name): Promise<void> {
  await openTab('Settings');
  await pressButton(name);
}

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

/** Waits until the control exists and is enabled. `userEvent.press` would add 130 ms. */
export async function pressControl(role: string, name: Name): Promise<void> {
  // One step, so that the control cannot be replaced between the query and the press.
  await waitFor(() => {
    // `getByRole` would format the whole tree for its error on every poll.
    const control = screen.queryByRole(role, { name, disabled: false });
    if (!control) throw new Error(`No enabled ${role} has the name ${String(name)}`);
    fireEvent.press(control);
  }, POLLING);
  assertControlsAccessible();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: 'Home' | 'Browse' | 'Wallet' | 'Settings'): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** From the welcome screen: requests a code, reads it from the inbox and enters it. */
export async function signInWithCode(email: string): Promise<void> {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await enterText('6-digit code', await fetchSignInCode(email));
}

/** Accepts the step permission screen, which follows an account's first sign-in on a phone. */
export async function allowSteps(): Promise<void> {
  await screen.findByText(/Let your phone/);
  await pressButton('Continue');
}

/** From Stake Checkout: opens the provider's sheet and confirms it. */
export async function payAtCheckout(): Promise<void> {
  await pressButton(/^Pay \$/);
  await pressButton('Pay now');
}
