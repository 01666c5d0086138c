jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// jest-expo's mocks of these native modules return nothing.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => {
  let text = '';
  return {
    getStringAsync: async () => text,
    setStringAsync: async (newText) => {
      text = newText;
      return true;
    },
  };
});
jest.mock('expo-linking', () => {
  const { DeviceEventEmitter } = require('react-native');
  return {
    ...jest.requireActual('expo-linking'),
    getInitialURL: jest.fn(async () => null),
    openURL: jest.fn(async () => true),
    addEventListener: (type, listener) => DeviceEventEmitter.addListener(type, listener),
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// @react-navigation/stack reads this deprecated export on import, and only the first read warns.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();
