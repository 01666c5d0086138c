import { signOut } from 'firebase/auth';
import { t } from 'i18next';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { useProfileQuery } from '@/hooks/useProfile';

/** Shown after sign-in until the profile has loaded for the first time. */
export function ProfileLoadingScreen() {
  const { auth } = useServices().firebase;
  const query = useProfileQuery();
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryFallback query={query} shapes={['hero', 'card', 'card']} />
      {!query.isFetching && (
        <Button variant="text" label={t('settings.signOut')} onPress={() => void signOut(auth)} />
      )}
    </ScrollScreen>
  );
}
