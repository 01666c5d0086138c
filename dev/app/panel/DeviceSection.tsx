import { PanelChoice, PanelSection } from './PanelParts';
import type { PanelState } from './usePanelState';

export function DeviceSection({ panel: { fakeState, setState } }: { panel: PanelState }) {
  return (
    <PanelSection title="Device">
      <PanelChoice
        label="Connectivity"
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
        value={fakeState.isOnline}
        onChange={(isOnline) => setState({ isOnline })}
      />
      <PanelChoice
        label="Background sync while the clock advances"
        options={[
          [true, 'Runs'],
          [false, 'Never runs'],
        ]}
        value={fakeState.isBackgroundSyncAllowed}
        onChange={(isBackgroundSyncAllowed) => setState({ isBackgroundSyncAllowed })}
      />
      <PanelChoice
        label="Panel tab (it opens the panel when invisible too)"
        options={[
          [false, 'Visible'],
          [true, 'Invisible'],
        ]}
        value={fakeState.isPanelHandleHidden}
        onChange={(isPanelHandleHidden) => setState({ isPanelHandleHidden })}
      />
    </PanelSection>
  );
}
