import dayjs from 'dayjs';

import type { ClockTarget } from '../../fakes/devControls';
import { PanelButton, PanelNote, PanelRow, PanelSection } from './PanelParts';
import type { PanelState } from './usePanelState';

const TARGETS: [ClockTarget, string][] = [
  ['hour', '+1 hour'],
  ['day', '+1 day'],
  ['midnight', 'Next midnight'],
  ['end', 'Past the last day'],
  ['cutoff', 'Past the cutoff'],
];

export function ClockSection({ panel: { backend, controls, runAction } }: { panel: PanelState }) {
  return (
    <PanelSection title="Clock">
      <PanelNote>{backend && dayjs(backend.nowMs).format('dddd, MMM D, h:mm A')}</PanelNote>
      <PanelRow>
        {TARGETS.map(([target, label]) => (
          <PanelButton
            key={target}
            label={label}
            onPress={() => runAction(() => controls.advanceClock(target))}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
