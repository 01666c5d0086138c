import { z } from 'zod';

const requiredText = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_INVITE_BASE_URL: z
    .string()
    .regex(/^https:\/\/[\w.-]+\/?$/, 'must be an https URL without a port, path or query')
    .transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('must be an email address'),
  EXPO_PUBLIC_BUGSNAG_API_KEY: z
    .string()
    .regex(/^([0-9a-f]{32})?$/i, 'must be 32 hexadecimal characters, or empty')
    .optional(),
});

/** Throws an error that names every missing or invalid variable of `environment`. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return `${name} ${environment[name]?.trim() ? issue.message : 'is missing'}`;
    });
    throw new Error(`Invalid production settings (see .env.example): ${problems.join('; ')}`);
  }
  const variables = result.data;
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    inviteBaseUrl: variables.EXPO_PUBLIC_INVITE_BASE_URL,
    supportEmail: variables.EXPO_PUBLIC_SUPPORT_EMAIL,
    bugsnagApiKey: variables.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}

export type ProductionSettings = ReturnType<typeof parseSettings>;
