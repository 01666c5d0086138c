import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '@/theme/metrics';

import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ overline, title, trailing }: TabHeaderProps) {
  return (
    <Row style={styles.header}>
      <View style={styles.text}>
        <AppText variant="overline" tone="neutral" maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
        <AppText variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  text: { flex: 1 },
});
