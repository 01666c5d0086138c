import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { GAP, GUTTER } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { MaxFontScaleContext } from './AppText';
import { ScreenFrame } from './ScreenFrame';

/** Keeps the hint or error below a focused input visible too. */
const INPUT_MESSAGE_HEIGHT = 80;
const FOOTER_MAX_FONT_SCALE = 1.4;

interface ScrollScreenProps {
  header?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + INPUT_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? GUTTER : bottomClearance },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.page, paddingBottom: insets.bottom + GAP },
            ]}
          >
            <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
            <MaxFontScaleContext value={FOOTER_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4 },
  fade: {
    position: 'absolute',
    top: -GUTTER,
    left: 0,
    right: 0,
    height: GUTTER,
    pointerEvents: 'none',
  },
});
