import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_INVITE_BASE_URL } from '../shared/devApi';
import { createEmulatorApp } from './adminApp';
import { createDevCallables } from './devCallables';
import { loadDevServices } from './devServices';

const app = createEmulatorApp(String(process.env.GCLOUD_PROJECT));

module.exports = {
  ...createFunctions({
    secrets: [],
    mailerSecrets: [],
    getServices: () => loadDevServices(app),
    getInvitePageConfig: () => ({
      inviteBaseUrl: DEV_INVITE_BASE_URL,
      appStoreUrl: 'https://app-store.stakewalk.test',
      playStoreUrl: 'https://play-store.stakewalk.test',
      appleAppId: '',
      androidPackageName: '',
      androidFingerprints: [],
    }),
  }),
  ...createDevCallables(app),
};
