import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { GAP, GUTTER, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { Row } from './Row';
import { TapTarget } from './TapTarget';

interface CardProps {
  title?: string;
  /** Secondary text opposite the title. */
  summary?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, summary, onPress, style, children }: CardProps) {
  const colors = useThemeColors();
  const Container = onPress ? TapTarget : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: colors.cardShadow },
        style,
      ]}
    >
      {title && (
        <Row isSpread>
          <AppText variant="rowTitle" role="heading">
            {title}
          </AppText>
          {summary && (
            <AppText variant="caption" tone="neutral">
              {summary}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: GUTTER, gap: GAP },
});
