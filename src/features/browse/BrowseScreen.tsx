import { useInfiniteQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedListScreen } from '@/components/PagedListScreen';
import { StatusView } from '@/components/StatusView';
import { TabHeader } from '@/components/TabHeader';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useParticipations } from '@/hooks/useParticipations';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { QUERY_KEYS } from '@/services/queryKeys';

import { createBrowseQueryOptions, NO_FILTERS } from './browseService';
import { BrowseListItem } from './components/BrowseListItem';
import { FilterBar } from './components/FilterBar';

export function BrowseScreen() {
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useInfiniteQuery(createBrowseQueryOptions(useServices(), filters));
  const participations = useParticipations().data;
  const hasFilters = filters.lengthDays !== null || filters.goalSteps !== null;
  useRefetchOnScreenFocus(QUERY_KEYS.browse);

  return (
    <PagedListScreen
      header={
        <>
          <TabHeader
            overline={t('browse.overline')}
            title={t('tabs.Browse')}
            trailing={
              <IconButton
                icon="ticket-outline"
                label={t('start.invite')}
                onPress={() => navigation.navigate('Invite')}
              />
            }
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }
      listHeader={!isOnline && query.data && <OfflineBanner message={t('browse.offline')} />}
      query={query}
      itemShape="card"
      isItemShown={({ challenge }) => challenge.startMs > nowMs}
      getKey={({ challenge }) => challenge.id}
      renderItem={(view) => (
        <BrowseListItem
          view={view}
          entry={participations?.find(({ challenge }) => challenge.id === view.challenge.id)?.entry}
          nowMs={nowMs}
        />
      )}
      emptyView={
        <StatusView
          icon={hasFilters ? 'options' : 'compass'}
          title={t(hasFilters ? 'browse.noMatchTitle' : 'browse.emptyTitle')}
          message={t(hasFilters ? 'browse.noMatchMessage' : 'browse.emptyMessage')}
        >
          {hasFilters && (
            <Button label={t('browse.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />
          )}
          <Button
            variant={hasFilters ? 'secondary' : 'primary'}
            icon="add"
            label={t('start.host')}
            onPress={() => navigation.navigate('Host')}
          />
        </StatusView>
      }
    />
  );
}
