import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  const colors = useThemeColors();
  return (
    <TapTarget
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon name={icon} size={22} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
