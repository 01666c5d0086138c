import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Divider } from './Divider';

interface GroupedListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `RowGroup`. */
export function GroupedListItem({ isFirst, isLast, children }: GroupedListItemProps) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    paddingTop: 3,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: 3,
  },
});
