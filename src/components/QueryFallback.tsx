import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { Button } from './Button';
import { Placeholder, type PlaceholderShape } from './Placeholder';
import { StatusView } from './StatusView';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'fetchStatus' | 'isError'> & { refetch: () => Promise<unknown> };
  shapes: PlaceholderShape[];
  isCompact?: boolean;
}

/** What to show in place of a query that has no data: its offline, error or loading state. */
export function QueryFallback({ query, shapes, isCompact }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') {
    return (
      <StatusView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.isError && query.fetchStatus === 'idle') {
    return (
      <StatusView
        icon="unlink-outline"
        tone="neutral"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        isCompact={isCompact}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      </StatusView>
    );
  }
  return <Placeholder shapes={shapes} />;
}
