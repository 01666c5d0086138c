import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

/** Shows `message` only while the phone is offline. */
export function OfflineBanner({ message }: { message: string }) {
  return !useIsOnline() && <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
}
