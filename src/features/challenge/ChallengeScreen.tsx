import { isCompeting } from '@stakewalk/domain';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { QueryFallback } from '@/components/QueryFallback';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { getResultKind } from '@/features/result/resultKind';
import { ResultView } from '@/features/result/ResultView';
import { useSyncSteps } from '@/features/steps/hooks/useStepSync';
import { useChallengeView } from '@/hooks/useChallengeView';
import type { ScreenProps } from '@/navigation/routes';
import { isParticipation } from '@/services/challengeService';
import { QUERY_KEYS } from '@/services/queryKeys';

import { JoinView } from './JoinView';
import { StakedView } from './StakedView';

/** One route shows a challenge before joining, while the stake is held, and as a result. */
export function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  const { challengeId } = route.params;
  const { query, view } = useChallengeView(challengeId);
  const queryClient = useQueryClient();
  const syncSteps = useSyncSteps();
  const refresh = async () => {
    await syncSteps();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
  };

  if (!view) {
    return (
      <ScrollScreen header={<StackHeader title={t('challenge.screenTitle')} />}>
        <QueryFallback query={query} shapes={['hero', 'card', 'rows']} />
      </ScrollScreen>
    );
  }
  if (isParticipation(view)) {
    const kind = getResultKind(view);
    if (kind) {
      return <ResultView key={challengeId} participation={view} kind={kind} onRefresh={refresh} />;
    }
    if (isCompeting(view.entry)) {
      return <StakedView key={challengeId} participation={view} onRefresh={refresh} />;
    }
  }
  return <JoinView key={challengeId} view={view} onRefresh={refresh} />;
}
