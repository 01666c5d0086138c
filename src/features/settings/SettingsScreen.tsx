import { canReadSteps } from '@stakewalk/domain';
import { t } from 'i18next';
import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { TabHeader } from '@/components/TabHeader';
import { useServices } from '@/context/ServicesContext';
import { useStepAccess } from '@/features/steps/hooks/useStepAccess';
import { useContactSupport } from '@/hooks/useContactSupport';
import { useProfile } from '@/hooks/useProfile';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { QUERY_KEYS } from '@/services/queryKeys';

import { SignOutSheet } from './components/SignOutSheet';
import { SubscriptionRows } from './components/SubscriptionRows';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const { provider } = useServices().healthStore;
  const { email, displayName } = useProfile();
  const access = useStepAccess();
  const contactSupport = useContactSupport();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const name = displayName ?? email;
  useRefetchOnScreenFocus(QUERY_KEYS.providerSubscriptionStatus);

  return (
    <ScrollScreen
      header={<TabHeader overline={t('settings.overline')} title={t('tabs.Settings')} />}
    >
      <OfflineBanner message={t('common.offlineChanges')} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} size={50} />}
          title={name}
          subtitle={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="albums"
          title={t('history.title')}
          onPress={() => navigation.navigate('PastChallenges')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.subscription')}</SectionLabel>
      <SubscriptionRows />

      <SectionLabel>{t('settings.stepsAndPrivacy')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="heart"
          tone="error"
          title={t('stepAccess.title')}
          subtitle={t(`stepAccess.providers.${provider}`)}
          trailing={
            access &&
            (canReadSteps(access) ? (
              <Badge tone="success" label={t('stepAccess.on')} />
            ) : (
              <Badge tone="warning" label={t('stepAccess.off')} />
            ))
          }
          onPress={() => navigation.navigate('StepAccess')}
        />
        <ListRow
          icon="lock-closed"
          tone="success"
          title={t('uploads.title')}
          subtitle={t('uploads.hint')}
          onPress={() => navigation.navigate('UploadedTotals')}
        />
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.help')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="document-text"
          tone="pending"
          title={t('rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
        <ListRow icon="mail" tone="pending" title={t('support.contact')} onPress={contactSupport} />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="pending"
          title={t('settings.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('deletion.action')}
          titleTone="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollScreen>
  );
}
