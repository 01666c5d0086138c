import { useState } from 'react';
import {
  ActivityIndicator,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CloseButton } from '../CloseButton';
import type { DevRuntime } from '../createDevRuntime';
import { useDevColors } from '../devColors';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { PaymentsSection, SubscriptionSection } from './ProviderSections';
import { SignInSection } from './SignInSection';
import { StepsSection } from './StepsSection';
import { usePanelState } from './usePanelState';

export function DevPanel({ runtime }: { runtime: DevRuntime }) {
  const [isOpen, setIsOpen] = useState(false);
  const isHandleHidden = useStore(runtime.context.store, (state) => state.isPanelHandleHidden);
  const colors = useDevColors();
  const close = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handleTarget}
      >
        {!isHandleHidden && <View style={[styles.handle, { backgroundColor: colors.accent }]} />}
      </Pressable>
      {isOpen && (
        <Modal transparent aria-label="Dev panel" onRequestClose={close}>
          <View style={styles.overlay}>
            <Pressable accessible={false} focusable={false} onPress={close} style={styles.scrim} />
            <PanelDrawer runtime={runtime} onClose={close} />
          </View>
        </Modal>
      )}
    </>
  );
}

function PanelDrawer({ runtime, onClose }: { runtime: DevRuntime; onClose: () => void }) {
  const panel = usePanelState(runtime);
  const colors = useDevColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.drawer, { backgroundColor: colors.surface, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" style={[styles.title, { color: colors.text }]}>
          Dev panel
        </Text>
        {panel.isBusy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
        <CloseButton label="Close dev panel" onPress={onClose} />
      </View>
      {panel.error && (
        <Text role="alert" style={[styles.error, { color: colors.error }]}>
          {panel.error.message}
        </Text>
      )}
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <SignInSection panel={panel} />
        <ClockSection panel={panel} />
        <StepsSection panel={panel} />
        <DeviceSection panel={panel} />
        <PaymentsSection panel={panel} />
        <SubscriptionSection panel={panel} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' gutter, so that it covers no control.
  handleTarget: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 15,
    height: 88,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: { width: 8, height: 56, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  overlay: { flex: 1, flexDirection: 'row', backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  scrim: { flex: 1 },
  drawer: { width: '88%', maxWidth: 400 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingBottom: 12 },
  title: { flex: 1, fontSize: 20, fontWeight: '700' },
  error: { fontSize: 13, paddingHorizontal: 16, paddingBottom: 12 },
  content: { paddingHorizontal: 16 },
});
