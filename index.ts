import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createProductionServices } from './src/services/production/createProductionServices';
import { parseSettings } from './src/services/production/settings';

// Expo inlines a variable only where the source spells out `process.env.NAME`.
const services = createProductionServices(
  parseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_INVITE_BASE_URL: process.env.EXPO_PUBLIC_INVITE_BASE_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  }),
);

registerRootComponent(() => createElement(App, { services }));
