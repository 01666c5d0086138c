import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { BRAND_COLORS } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { TapTarget } from './TapTarget';

interface OptionButtonProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'button';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A chip that can be selected. The selected one has a tint and a thicker border. */
export function OptionButton(props: OptionButtonProps) {
  const { isSelected, onPress, role = 'radio', style, children } = props;
  const colors = useThemeColors();
  const selectedStyle = {
    backgroundColor: colors.tones.accent.background,
    borderColor: BRAND_COLORS.primary,
    boxShadow: `inset 0 0 0 0.5px ${BRAND_COLORS.primary}`,
  };
  return (
    <TapTarget
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.option,
        isSelected ? selectedStyle : { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile + 2,
    borderWidth: 1,
    paddingHorizontal: 8,
  },
});
