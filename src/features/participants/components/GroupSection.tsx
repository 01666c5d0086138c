import {
  type EpochMs,
  getChallengePhase,
  getLastUploadMs,
  type Participant,
  sumEntrySteps,
} from '@stakewalk/domain';
import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Placeholder } from '@/components/Placeholder';
import { RowGroup } from '@/components/RowGroup';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Participation } from '@/services/participationService';

import { getRank } from '../participantService';
import { describeRaceGap } from '../raceGap';
import { canReadGroup, useGroup } from '../useGroup';
import { ParticipantRow } from './ParticipantRow';
import { Podium, PODIUM_SIZE } from './Podium';

const NAME_PREVIEW_COUNT = 4;

interface GroupSectionProps {
  participation: Participation;
  nowMs: EpochMs;
}

type LoadedGroupProps = GroupSectionProps & { participants: Participant[] };

/** The leaderboard of a race that has started. Otherwise, who has joined. */
export function GroupSection(props: GroupSectionProps) {
  const { participation, nowMs } = props;
  const query = useGroup(participation);
  if (!canReadGroup(participation)) return null;

  if (query.data) {
    const { challenge } = participation;
    const Content =
      challenge.type === 'race' && nowMs >= challenge.startMs ? Leaderboard : NameList;
    return <Content {...props} participants={query.data.participants} />;
  }
  if (query.isFetching) return <Placeholder shapes={['rows']} />;
  return query.isPaused ? (
    <Banner tone="neutral" icon="people" message={t('participants.offline')} />
  ) : (
    <Banner
      tone="warning"
      message={t('participants.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

function NameList({ participation, participants, nowMs }: LoadedGroupProps) {
  return (
    <RowGroup title={t('participants.title')}>
      {participants.slice(0, NAME_PREVIEW_COUNT).map((participant) => (
        <ParticipantRow key={participant.userId} participant={participant} nowMs={nowMs} />
      ))}
      {participation.participantCount > NAME_PREVIEW_COUNT && (
        <ShowAllButton participation={participation} isRace={false} />
      )}
    </RowGroup>
  );
}

function Leaderboard({ participation, participants, nowMs }: LoadedGroupProps) {
  const { entry, challenge, participantCount, raceRank } = participation;
  const { displayName } = useProfile();
  const listedSelf = participants.find(({ userId }) => userId === entry.userId);
  const self = listedSelf ?? {
    userId: entry.userId,
    displayName: displayName ?? '',
    joinedAt: entry.joinedAt,
    totalSteps: sumEntrySteps(entry),
    countedAt: getLastUploadMs(entry),
  };
  const phase = getChallengePhase(challenge, nowMs);
  const gap = phase !== 'settled' && describeRaceGap(self, participants, phase === 'running');

  return (
    <>
      <Podium participants={participants} nowMs={nowMs} />
      {gap && <Banner tone="accent" icon="trending-up" message={gap} />}
      {participants.length > PODIUM_SIZE && (
        <RowGroup>
          {participants.slice(PODIUM_SIZE).map((participant) => (
            <ParticipantRow
              key={participant.userId}
              participant={participant}
              rank={getRank(participants, participant)}
              nowMs={nowMs}
            />
          ))}
          {!listedSelf && raceRank !== null && (
            <ParticipantRow participant={self} rank={raceRank} nowMs={nowMs} />
          )}
          {participantCount > participants.length && (
            <ShowAllButton participation={participation} isRace />
          )}
        </RowGroup>
      )}
    </>
  );
}

function ShowAllButton({
  participation,
  isRace,
}: {
  participation: Participation;
  isRace: boolean;
}) {
  const navigation = useRootNavigation();
  return (
    <Button
      variant="text"
      label={t('participants.showAll', { total: participation.participantCount })}
      onPress={() =>
        navigation.navigate('Participants', { challengeId: participation.challenge.id, isRace })
      }
    />
  );
}
