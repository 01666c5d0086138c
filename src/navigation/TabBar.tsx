import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { t } from 'i18next';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon, type IconName } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { BRAND_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import type { TabParamList } from './routes';
import { StartSheet } from './StartSheet';

const START_BUTTON_SIZE = 58;
const START_BUTTON_RISE = 16;
const TOP_LINE_COLORS = ['#F9731600', '#F9731673', '#F9731600'] as const;

const TAB_ICONS = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Browse: { selected: 'compass', unselected: 'compass-outline' },
  Wallet: { selected: 'wallet', unselected: 'wallet-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
} satisfies Record<keyof TabParamList, Record<string, IconName>>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useThemeColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  const renderTab = (name: keyof TabParamList) => (
    <TabButton
      name={name}
      isSelected={state.routes[state.index]?.name === name}
      onPress={() => navigation.navigate(name)}
    />
  );

  return (
    <View
      style={styles.container}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, 8) },
        ]}
      >
        <LinearGradient
          colors={TOP_LINE_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.topLine}
        />
        {renderTab('Home')}
        {renderTab('Browse')}
        <View style={styles.startButtonGap} />
        {renderTab('Wallet')}
        {renderTab('Settings')}
      </View>
      <TapTarget
        aria-label={t('start.title')}
        onPress={() => setIsStartSheetOpen(true)}
        style={styles.startButton}
      >
        <BrandGradient borderRadius={RADII.pill} />
        <View>
          <Icon name="add" size={28} color={BRAND_COLORS.onPrimary} />
        </View>
      </TapTarget>
      {isStartSheetOpen && <StartSheet onClose={() => setIsStartSheetOpen(false)} />}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const tint = useThemeColors().tones.accent.background;
  const tone = isSelected ? 'accent' : 'neutral';
  const label = t(`tabs.${name}`);
  return (
    <TapTarget
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && { backgroundColor: tint }]}>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={22}
          tone={tone}
        />
      </View>
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.15} style={styles.tabLabel}>
        {label}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: START_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingTop: 8,
    paddingHorizontal: 6,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: '0 -6px 20px rgba(2, 6, 23, 0.1)',
  },
  topLine: { position: 'absolute', top: 0, left: RADII.card, right: RADII.card, height: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
  iconPill: { borderRadius: RADII.pill, paddingHorizontal: 13, paddingVertical: 4 },
  tabLabel: { fontSize: 11 },
  startButtonGap: { width: START_BUTTON_SIZE + 14 },
  startButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: START_BUTTON_SIZE,
    height: START_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: BRAND_COLORS.primaryShadow,
  },
});
