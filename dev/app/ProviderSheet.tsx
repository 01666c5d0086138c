import Ionicons from '@expo/vector-icons/Ionicons';
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { PresentedSheet, SheetStore } from '../fakes/sheetStore';
import { CloseButton } from './CloseButton';
import { useDevColors } from './devColors';

/** Shows what a fake provider presents, as the vendor's SDK would over the app. */
export function ProviderSheet({ sheetStore }: { sheetStore: SheetStore }) {
  const sheet = useStore(sheetStore, (state) => state.sheet);
  const colors = useDevColors();
  const insets = useSafeAreaInsets();
  if (!sheet) return null;
  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      onClose={() => sheet.close(null)}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface }}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={sheet.providerName}
          style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          <SheetBody sheet={sheet} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function SheetBody({ sheet }: { sheet: PresentedSheet }) {
  const colors = useDevColors();
  return (
    <>
      <View style={styles.header}>
        <Ionicons name={sheet.icon} size={22} color={colors.accent} />
        <Text style={[styles.providerName, { color: colors.text }]}>{sheet.providerName}</Text>
        <CloseButton label={`Close ${sheet.providerName}`} onPress={() => sheet.close(null)} />
      </View>
      <View>
        <Text role="heading" style={[styles.title, { color: colors.text }]}>
          {sheet.title}
        </Text>
        {sheet.amount && (
          <Text style={[styles.amount, { color: colors.text }]}>{sheet.amount}</Text>
        )}
      </View>
      <View style={[styles.rows, { backgroundColor: colors.inset }]}>
        {sheet.rows.map(({ label, value }) => (
          <View key={label} style={styles.row}>
            <Text style={[styles.rowLabel, { color: colors.secondaryText }]}>{label}</Text>
            <Text style={[styles.rowValue, { color: colors.text }]}>{value}</Text>
          </View>
        ))}
      </View>
      {sheet.actions.map(({ label, choice }, index) => (
        <Pressable
          key={choice}
          role="button"
          onPress={() => sheet.close(choice)}
          style={({ pressed }) => [
            styles.action,
            { backgroundColor: index === 0 ? colors.accent : colors.inset },
            pressed && styles.pressed,
          ]}
        >
          <Text
            style={[styles.actionLabel, { color: index === 0 ? colors.onAccent : colors.text }]}
          >
            {label}
          </Text>
        </Pressable>
      ))}
      <Text style={[styles.footnote, { color: colors.secondaryText }]}>
        Test mode. No real money or data is involved.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  providerName: { flex: 1, fontSize: 15, fontWeight: '600' },
  title: { fontSize: 18, fontWeight: '600' },
  amount: { fontSize: 40, fontWeight: '700', marginTop: 2 },
  rows: { borderRadius: 12, padding: 14, gap: 12 },
  row: { flexDirection: 'row', gap: 16 },
  rowLabel: { fontSize: 15 },
  rowValue: { flex: 1, fontSize: 15, fontWeight: '500', textAlign: 'right' },
  action: { minHeight: 52, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontSize: 16, fontWeight: '600' },
  pressed: { opacity: 0.8 },
  footnote: { fontSize: 12, textAlign: 'center' },
});
