import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GAP, GUTTER, MOTION, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { useSheetRegistration } from './SheetHost';

export interface SheetProps {
  title: string;
  message?: string;
  /** Called when the user dismisses the sheet. The parent closes the sheet by unmounting it. */
  onClose: () => void;
  /** Prevents dismissal while a request runs that closing the sheet would not stop. */
  isLocked?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It opens when it is mounted. */
export function Sheet({ title, message, onClose, isLocked = false, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const modalRef = useRef<BottomSheetModal>(null);

  const requestClose = () => {
    if (!isLocked) onClose();
  };
  useSheetRegistration();
  useAndroidBack(requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      animationConfigs={{ duration: MOTION.durationMs }}
      backdropComponent={isLocked ? LockedSheetBackdrop : SheetBackdrop}
      enablePanDownToClose={!isLocked}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onClose}
      maxDynamicContentSize={windowHeight - insets.top - GAP}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <View style={styles.heading}>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            {message && (
              <AppText tone="neutral" isCentered>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// These read the theme where the sheet is drawn, because its parent can be on a dark surface.

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: useThemeColors().card }]} />;
}

function SheetHandle() {
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: useThemeColors().track }]} />
    </View>
  );
}

function LockedSheetBackdrop(props: BottomSheetBackdropProps) {
  // Snapping to the open position ignores the press, where `none` would pass it to the screen.
  return <SheetBackdrop {...props} pressBehavior={0} />;
}

function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.closeSheet')}
      accessibilityHint=""
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.hero, borderTopRightRadius: RADII.hero },
  handleArea: { paddingTop: 10, paddingBottom: GAP },
  content: { gap: GAP, paddingHorizontal: GUTTER },
  handle: { alignSelf: 'center', width: 48, height: 5, borderRadius: RADII.pill },
  heading: { gap: 6, paddingHorizontal: 8, marginBottom: 2 },
});
