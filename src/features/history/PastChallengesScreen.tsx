import { t } from 'i18next';

import { Button } from '@/components/Button';
import { PagedListScreen } from '@/components/PagedListScreen';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { ResultListItem } from '@/features/result/components/ResultListItem';
import { getResultKind } from '@/features/result/resultKind';
import type { ScreenProps } from '@/navigation/routes';

import { useEntryHistory } from './useEntryHistory';

export function PastChallengesScreen({ navigation }: ScreenProps<'PastChallenges'>) {
  return (
    <PagedListScreen
      header={<StackHeader title={t('history.title')} />}
      query={useEntryHistory()}
      itemShape="card"
      isItemShown={(item) => getResultKind(item) !== null}
      getKey={({ entry }) => entry.id}
      renderItem={(item) => <ResultListItem participation={item} />}
      emptyView={
        <StatusView
          icon="albums"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button
            variant="secondary"
            icon="compass-outline"
            label={t('home.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
          />
        </StatusView>
      }
    />
  );
}
