import { t } from 'i18next';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

import { useRootNavigation } from './useRootNavigation';

/** The choices behind the tab bar's centre button. */
export function StartSheet({ onClose }: { onClose: () => void }) {
  const navigation = useRootNavigation();
  const openScreen = (name: 'Host' | 'Solo' | 'Invite') => {
    onClose();
    navigation.navigate(name);
  };
  return (
    <Sheet title={t('start.title')} onClose={onClose}>
      <View>
        <ListRow
          icon="people"
          title={t('start.host')}
          subtitle={t('start.hostHint')}
          onPress={() => openScreen('Host')}
        />
        <Divider />
        <ListRow
          icon="person"
          tone="pending"
          title={t('start.solo')}
          subtitle={t('start.soloHint')}
          onPress={() => openScreen('Solo')}
        />
        <Divider />
        <ListRow
          icon="ticket"
          tone="success"
          title={t('start.invite')}
          subtitle={t('start.inviteHint')}
          onPress={() => openScreen('Invite')}
        />
      </View>
    </Sheet>
  );
}
