import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';

import { AppText } from './AppText';

/** The first character of `name` on a color that the name determines. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = BRAND_COLORS.avatars[checksum % BRAND_COLORS.avatars.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  initial: { color: BRAND_COLORS.onPrimary },
});
