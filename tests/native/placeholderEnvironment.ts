/** Valid values for the required production settings. They name no real project or host. */
export const PLACEHOLDER_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder-app-id',
  EXPO_PUBLIC_INVITE_BASE_URL: 'https://go.example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};
