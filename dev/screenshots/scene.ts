import type { EpochMs } from '@stakewalk/domain';
import dayjs from 'dayjs';

import { createStepHistory, replaceTodaySteps } from '../fakes/stepSamples';
import { createUser, fakeClock, type ScenarioUser } from '../scenario';
import type { PreviewDevice } from './PreviewDevice';

/** Every scene ends up at this local time, a Monday evening. */
const SCENE_TIME = '2027-01-11T18:12';

const USUAL_DAY_STEPS = [
  9_420, 8_610, 11_230, 6_140, 9_050, 12_480, 9_870, 8_330, 5_260, 10_540, 7_310, 11_204, 13_870,
  10_315,
];

const OTHER_NAMES = [
  'Theo',
  'Priya',
  'Jonas',
  'Amara',
  'Luis',
  'Noor',
  'Keiko',
  'Grace',
  'Elena',
  'Omar',
  'Sam',
];

export interface SceneContext {
  device: PreviewDevice;
  /** Waits for `expectedText`, then writes the screenshots of one state. */
  capture: (stateName: string, expectedText: string | RegExp) => Promise<void>;
  /** Writes the screenshots of the current screen, scrolled to its end. */
  captureEnd: (stateName: string) => Promise<void>;
}

/** Starts with an empty backend, the clock at `getSceneMs()`, and the app on Welcome. */
export type Scene = (context: SceneContext) => Promise<void>;

export function getSceneMs(offsetDays = 0): EpochMs {
  return dayjs(SCENE_TIME).add(offsetDays, 'day').valueOf();
}

export function createOthers(userCount: number): Promise<ScenarioUser[]> {
  return Promise.all(OTHER_NAMES.slice(0, userCount).map((name) => createUser(name)));
}

/** Signs `user` in with two ordinary weeks in the health store, and grants step access. */
export async function signInWithSteps(
  device: PreviewDevice,
  user: ScenarioUser,
  todaySteps = 7_412,
): Promise<void> {
  const history = createStepHistory(getSceneMs(), (offsetDays) =>
    offsetDays < 0 ? (USUAL_DAY_STEPS.at(offsetDays) ?? 0) : 0,
  );
  const stepSamples = replaceTodaySteps(history, todaySteps, fakeClock.now());
  await device.callControl('refresh');
  await device.setState({ stepSamples, stepHistoryUserId: user.id });
  await device.callControl('signIn', user.email);
  await device.press('Continue');
}
