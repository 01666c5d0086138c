/** An empty value means that the platform's app is not configured. */
export interface AppLinkConfig {
  /** `<team id>.<bundle id>` */
  appleAppId: string;
  androidPackageName: string;
  /** SHA-256 fingerprints of the signing certificates. */
  androidFingerprints: string[];
}

/** The file that lets iOS open invite links in the app. */
export function createAppleAssociation({ appleAppId }: AppLinkConfig): object | null {
  if (appleAppId === '') return null;
  return { applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/invite/*' }] }] } };
}

/** The file that lets Android open invite links in the app. */
export function createAndroidAssetLinks(config: AppLinkConfig): object | null {
  if (config.androidPackageName === '' || config.androidFingerprints.length === 0) return null;
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackageName,
        sha256_cert_fingerprints: config.androidFingerprints,
      },
    },
  ];
}
