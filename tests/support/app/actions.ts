import { screen, userEvent } from '@testing-library/react-native';

import type { FakeState } from '../../../dev/fakes/fakeState';
import { fetchSignInCode, type ScenarioUser } from '../../../dev/scenario';
import { Device } from './device';

type Name = string | RegExp;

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

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

/** Waits until the control exists and is enabled. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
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
