import { StyleSheet, View, type ViewProps } from 'react-native';

import { GAP } from '@/theme/metrics';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  isSpread?: boolean;
}

export function Row({ gap = GAP, isSpread, style, ...props }: RowProps) {
  return (
    <View style={[styles.row, { columnGap: gap }, isSpread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 6 },
});
