import { type Browser, chromium, type Locator, type Page } from 'playwright-core';

import type { DevControls } from '../fakes/devControls';
import type { FakeState } from '../fakes/fakeState';
import { fakeClock } from '../scenario';
import { findChromium } from '../scripts/launcher/prerequisites';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 20_000;

type PressableRole = 'button' | 'tab' | 'radio' | 'link';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

/** One phone in the browser preview, with its own storage and fakes. */
export class PreviewDevice {
  private constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  static async create(browser: Browser, previewUrl: string): Promise<PreviewDevice> {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: 2,
      timezoneId: fakeClock.getTimeZone(),
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return new PreviewDevice(await context.newPage(), previewUrl);
  }

  /** Starts the app cold, as the link `path` would. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(this.previewUrl + path);
    await this.page.waitForFunction(() => 'stakewalkDev' in globalThis);
  }

  findControl(name: string | RegExp, role: PressableRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Presses the first control whose accessible name is `name`. */
  async press(name: string | RegExp, role: PressableRole = 'button'): Promise<void> {
    await this.findControl(name, role).first().click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Waits for `text` on the screen in front. The screens behind it are hidden from assistive tools. */
  async waitForText(text: string | RegExp): Promise<void> {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    await this.page.getByText(text).and(exposedElements).first().waitFor();
  }

  setState(patch: Partial<FakeState>): Promise<void> {
    return this.callControl('setState', patch);
  }

  /** Calls a method of the dev panel's controls inside the page. */
  async callControl<Name extends keyof DevControls>(
    name: Name,
    ...parameters: Parameters<DevControls[Name]>
  ): Promise<void> {
    await this.page.evaluate(
      (call) => Reflect.apply(stakewalkDev[call.name], stakewalkDev, call.parameters) as unknown,
      { name, parameters: parameters },
    );
  }
}
