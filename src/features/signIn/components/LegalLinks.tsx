import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { TapTarget } from '@/components/TapTarget';
import { useContactSupport } from '@/hooks/useContactSupport';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

export function LegalLinks() {
  const navigation = useRootNavigation();
  const contactSupport = useContactSupport();
  const links = [
    { label: t('rules.title'), onPress: () => navigation.navigate('Rules') },
    { label: t('privacy.title'), onPress: () => navigation.navigate('Privacy') },
    { label: t('support.contact'), onPress: contactSupport },
  ];
  return (
    <View style={styles.container}>
      <AppText variant="caption" tone="neutral" isCentered>
        {t('signIn.terms')}
      </AppText>
      <Row gap={14} style={styles.links}>
        {links.map(({ label, onPress }) => (
          <TapTarget key={label} role="link" onPress={onPress} style={styles.link}>
            <AppText variant="badge" tone="accent">
              {label}
            </AppText>
          </TapTarget>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 4, marginBottom: -10 },
  links: { justifyContent: 'center', flexWrap: 'wrap', marginTop: -6 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
