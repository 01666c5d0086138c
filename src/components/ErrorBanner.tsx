import { describeError } from '@/text/errorText';

import { Banner } from './Banner';

/** Shows a failed request as a sentence that says what to do. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner tone="error" message={describeError(error)} />;
}
