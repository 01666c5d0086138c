import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StackHeaderProps {
  title?: string;
  /** A modal screen has a close button in place of the back button. */
  isModal?: boolean;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({ title, isModal, onBack, trailing }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        {(onBack || navigation.canGoBack()) && (
          <IconButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={t(isModal ? 'common.close' : 'common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.title}>
        {title && (
          <AppText variant="button" role="heading" isCentered maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flex: 1 },
});
