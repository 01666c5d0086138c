import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  const backgroundColor = useThemeColors().tones[tone].background;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
