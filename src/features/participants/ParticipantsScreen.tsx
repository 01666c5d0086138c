import { useInfiniteQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { GroupedListItem } from '@/components/GroupedListItem';
import { PagedListScreen } from '@/components/PagedListScreen';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { useServices } from '@/context/ServicesContext';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';

import { ParticipantRow } from './components/ParticipantRow';
import { createParticipantsQueryOptions, getRank } from './participantService';

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>) {
  const { challengeId, isRace } = route.params;
  const { firebase } = useServices();
  const nowMs = useNow();
  const query = useInfiniteQuery(createParticipantsQueryOptions(firebase, challengeId, isRace));
  return (
    <PagedListScreen
      header={<StackHeader title={t(isRace ? 'race.leaderboard' : 'participants.title')} />}
      query={query}
      itemShape="rows"
      getKey={({ userId }) => userId}
      renderItem={(participant, index, participants) => (
        <GroupedListItem isFirst={index === 0} isLast={index === participants.length - 1}>
          <ParticipantRow
            participant={participant}
            rank={isRace ? getRank(participants, participant) : undefined}
            nowMs={nowMs}
          />
        </GroupedListItem>
      )}
      emptyView={
        <StatusView
          icon="people"
          title={t('participants.emptyTitle')}
          message={t('participants.emptyMessage')}
        />
      }
    />
  );
}
