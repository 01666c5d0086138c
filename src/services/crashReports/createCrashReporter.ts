import Bugsnag, { type Event, type NotifiableError } from '@bugsnag/expo';

import type { CrashReporter } from '../appServices';
import { redactMessage } from './redactMessage';

/** The value with which Bugsnag's own clients stop its server from recording the IP address. */
const NOT_COLLECTED = '[NOT COLLECTED]';

const silentReporter: CrashReporter = { reportError: () => undefined };

/** Also reports uncaught errors and unhandled rejections. Without `apiKey` it reports nothing. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return silentReporter;
  try {
    const client = Bugsnag.createClient({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      // Bugsnag copies a thrown value that is not an Error into the metadata.
      redactedKeys: [/./],
      logger: null,
      onError: removePersonalData,
    });
    return {
      reportError(error) {
        try {
          client.notify(error as NotifiableError);
        } catch {
          // A failure of the reporter has nowhere to be reported.
        }
      },
    };
  } catch {
    // Bugsnag reads the keychain, which throws in a background launch before the first unlock.
    return silentReporter;
  }
}

function removePersonalData(event: Event): void {
  for (const error of event.errors) {
    const { errorMessage } = error;
    // The stack parser can mistake a line of the message for a frame.
    error.stacktrace = error.stacktrace.filter(
      (frame) => frame.lineNumber !== undefined && !errorMessage.includes(frame.file),
    );
    error.errorClass = redactMessage(error.errorClass);
    error.errorMessage = redactMessage(errorMessage);
  }
  event.device.id = undefined;
  event.setUser(NOT_COLLECTED);
  event.request = { clientIp: NOT_COLLECTED };
}
