import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../appServices';

/** Call it before anything else uses NetInfo: `configure` removes the existing listeners. */
export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host. With that off, `isInternetReachable` has no meaning.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    // An unknown state counts as online, so that the app attempts the request.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
