import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '@/services/appServices';

/** Tells react-query when the phone is online and when the app is in the foreground. */
export function useDeviceSignals(connectivity: Connectivity): void {
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => {
    // iOS also mounts the app when it starts it for a background task.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
