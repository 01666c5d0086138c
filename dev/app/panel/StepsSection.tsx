import type { StepAccess } from '@stakewalk/domain';
import { useState } from 'react';

import { deviceHealthStore } from '../platform';
import { PanelButton, PanelChoice, PanelInput, PanelRow, PanelSection } from './PanelParts';
import type { PanelState } from './usePanelState';

/** Above the highest goal tier, and below the lowest goal. */
const MET_DAILY_STEPS = 15_000;
const MISSED_DAILY_STEPS = 900;

const ACCESS_OPTIONS: [StepAccess, string][] = [
  ['granted', 'Granted'],
  ['not_requested', 'Not requested'],
  ['denied', 'Denied'],
  ['no_steps_visible', 'No steps visible'],
  ['granted_no_steps', 'Granted, no steps'],
  ['update_required', 'Update required'],
  ['unsupported', 'Unsupported'],
  ['locked', 'Locked'],
];

export function StepsSection({ panel }: { panel: PanelState }) {
  const { fakeState, setState } = panel;
  return (
    <PanelSection title="Steps">
      {deviceHealthStore && (
        <PanelChoice
          label="Health store"
          options={[
            [false, 'This phone’s'],
            [true, 'Fake'],
          ]}
          value={fakeState.isFakeHealthStoreSelected}
          onChange={(isFakeHealthStoreSelected) => setState({ isFakeHealthStoreSelected })}
        />
      )}
      {(!deviceHealthStore || fakeState.isFakeHealthStoreSelected) && (
        <FakeHealthControls panel={panel} />
      )}
    </PanelSection>
  );
}

function FakeHealthControls({ panel }: { panel: PanelState }) {
  const { controls, fakeState, runAction, setState } = panel;
  const [todaySteps, setTodaySteps] = useState('10500');
  const submitTodaySteps = () => runAction(() => controls.setTodaySteps(Number(todaySteps)));
  return (
    <>
      <PanelRow>
        <PanelButton
          label="Meet every day"
          onPress={() => runAction(() => controls.setDailySteps(MET_DAILY_STEPS))}
        />
        <PanelButton
          label="Miss every day"
          onPress={() => runAction(() => controls.setDailySteps(MISSED_DAILY_STEPS))}
        />
      </PanelRow>
      <PanelInput
        label="Steps today"
        inputMode="numeric"
        maxLength={7}
        value={todaySteps}
        onChangeText={(text) => setTodaySteps(text.replace(/\D/g, ''))}
        onSubmitEditing={submitTodaySteps}
      />
      <PanelRow>
        <PanelButton label="Set today’s steps" onPress={submitTodaySteps} />
      </PanelRow>
      <PanelChoice
        label="Permission"
        options={ACCESS_OPTIONS}
        value={fakeState.stepAccess}
        onChange={(stepAccess) => setState({ stepAccess })}
      />
      <PanelChoice
        label="Answer to the permission dialog"
        options={[
          ['granted', 'Allow'],
          ['denied', 'Refuse'],
        ]}
        value={fakeState.stepAccessAfterRequest}
        onChange={(stepAccessAfterRequest) => setState({ stepAccessAfterRequest })}
      />
      <PanelChoice
        label="Step reads"
        options={[
          [false, 'Succeed'],
          [true, 'Fail'],
        ]}
        value={fakeState.isStepReadFailing}
        onChange={(isStepReadFailing) => setState({ isStepReadFailing })}
      />
    </>
  );
}
