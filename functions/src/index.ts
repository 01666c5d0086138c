import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpMailer } from './auth/smtpMailer';
import { createFunctions } from './createFunctions';
import { unavailablePayments, unavailableSubscriptions } from './unavailableServices';

// `.env.example` describes each parameter.
const hashSecret = defineSecret('HASH_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const mailFrom = defineString('MAIL_FROM');
const inviteBaseUrl = defineString('INVITE_BASE_URL');
const appStoreUrl = defineString('APP_STORE_URL', { default: '' });
const playStoreUrl = defineString('PLAY_STORE_URL', { default: '' });
const appleAppId = defineString('APPLE_APP_ID', { default: '' });
const androidPackageName = defineString('ANDROID_PACKAGE_NAME', { default: '' });
const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', { default: '' });

const app = initializeApp();

const mailer = createSmtpMailer(() => ({
  from: mailFrom.value(),
  host: smtpHost.value(),
  port: smtpPort.value(),
  credentials: { user: smtpUser.value(), pass: smtpPassword.value() },
}));

// The Functions loader deploys each property of `module.exports` under its name.
module.exports = createFunctions({
  secrets: [hashSecret],
  mailerSecrets: [smtpPassword],
  getServices: () => ({
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: { now: Date.now },
    payments: unavailablePayments,
    subscriptions: unavailableSubscriptions,
    mailer,
    logger,
    hashSecret: hashSecret.value(),
  }),
  getInvitePageConfig: () => ({
    inviteBaseUrl: inviteBaseUrl.value(),
    appStoreUrl: appStoreUrl.value(),
    playStoreUrl: playStoreUrl.value(),
    appleAppId: appleAppId.value(),
    androidPackageName: androidPackageName.value(),
    androidFingerprints: androidFingerprints.value().match(/[^,\s]+/g) ?? [],
  }),
});
