import { t } from 'i18next';

import { Button } from '@/components/Button';
import { StatusView } from '@/components/StatusView';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function NoChallengesView() {
  const navigation = useRootNavigation();
  return (
    <StatusView icon="walk" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <Button
        icon="compass-outline"
        label={t('home.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('home.host')}
        onPress={() => navigation.navigate('Host')}
      />
      <Button
        variant="text"
        label={t('home.haveInvite')}
        onPress={() => navigation.navigate('Invite')}
      />
    </StatusView>
  );
}
