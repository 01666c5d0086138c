import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { resetBackend, setClock } from '../scenario';
import { captureVariants, SCREENSHOT_DIRECTORY } from '../screenshots/captureVariants';
import { launchChromium, PreviewDevice } from '../screenshots/PreviewDevice';
import { getSceneMs, type Scene } from '../screenshots/scene';
import * as edgeCaseScenes from '../screenshots/scenes/edgeCases';
import * as firstRunScenes from '../screenshots/scenes/firstRun';
import * as outsideAppScenes from '../screenshots/scenes/outsideApp';
import * as payingScenes from '../screenshots/scenes/paying';
import * as resultScenes from '../screenshots/scenes/results';
import * as runningScenes from '../screenshots/scenes/running';
import { runWithEmulators } from './launcher/emulators';
import { registerCleanup, ROOT_DIRECTORY, runScript, ScriptError } from './launcher/script';
import { startWebPreview } from './launcher/webPreview';

const SCENES: Record<string, Scene> = {
  ...firstRunScenes,
  ...runningScenes,
  ...payingScenes,
  ...resultScenes,
  ...edgeCaseScenes,
  ...outsideAppScenes,
};

// Each argument selects the scenes whose name contains it. Without arguments, all scenes run.
runScript(async () => {
  process.env.TZ = 'America/New_York';
  const { positionals } = parseArgs({ allowPositionals: true });
  const scenes = Object.entries(SCENES).filter(
    ([name]) => positionals.length === 0 || positionals.some((part) => name.includes(part)),
  );
  if (scenes.length === 0) {
    throw new ScriptError(`No scene matches. The scenes are: ${Object.keys(SCENES).join(', ')}.`);
  }
  if (positionals.length === 0) await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });

  const [browser, preview] = await Promise.all([launchChromium(), startWebPreview()]);
  registerCleanup(() => browser.close());
  await runWithEmulators(async () => {
    for (const [name, scene] of scenes) await runScene(browser, preview.url, name, scene);
  });
  console.log(`The screenshots are in ${path.relative(ROOT_DIRECTORY, SCREENSHOT_DIRECTORY)}/.`);
});

/** A scene that fails leaves a picture of where it stopped, and does not stop the others. */
async function runScene(browser: Browser, previewUrl: string, name: string, scene: Scene) {
  await resetBackend();
  await setClock(getSceneMs());
  const device = await PreviewDevice.create(browser, previewUrl);
  const { page } = device;
  const stateNames: string[] = [];
  try {
    await device.launch();
    await device.setState({ isPanelHandleHidden: true });
    await scene({
      device,
      capture: async (stateName, expectedText) => {
        await device.waitForText(expectedText);
        await captureVariants(page, stateName, false);
        stateNames.push(stateName);
      },
      captureEnd: async (stateName) => {
        await captureVariants(page, stateName, true);
        stateNames.push(stateName);
      },
    });
    console.log(`${name}: ${stateNames.length} states`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`${name} failed after state ${stateNames.at(-1)}:`, error);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'failed', `${name}.png`) });
  } finally {
    await page.context().close();
  }
}
