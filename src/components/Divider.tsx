import { View } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useThemeColors().border }} />;
}
