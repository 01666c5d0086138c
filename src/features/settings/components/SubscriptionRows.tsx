import type { SubscriptionStatus } from '@stakewalk/domain';
import { t } from 'i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/context/ServicesContext';
import {
  useSubscriptionActions,
  useSubscriptionStatus,
} from '@/features/subscription/hooks/useSubscription';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatDate } from '@/text/dateText';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  none: 'neutral',
  active: 'success',
  past_due: 'warning',
  canceled: 'neutral',
};

export function SubscriptionRows() {
  const navigation = useRootNavigation();
  const { isAvailable } = useServices().subscriptions;
  const status = useSubscriptionStatus();
  const { subscriptionEndsAt } = useProfile();
  const { manage, restore } = useSubscriptionActions();
  const isManageable = status === 'active' || status === 'past_due';

  return (
    <RowGroup>
      <ListRow
        icon="person"
        title={t('subscription.name')}
        subtitle={
          status === 'active' && subscriptionEndsAt !== null
            ? t('subscription.endsOn', { date: formatDate(subscriptionEndsAt) })
            : t(isManageable ? 'subscription.manage' : 'subscription.subscribe')
        }
        trailing={
          <Badge tone={STATUS_TONES[status]} label={t(`subscription.statuses.${status}`)} />
        }
        onPress={isManageable ? manage.mutate : () => navigation.navigate('Subscribe')}
      />
      {isAvailable && (
        <ListRow icon="refresh" title={t('subscription.restore')} onPress={restore.mutate} />
      )}
    </RowGroup>
  );
}
