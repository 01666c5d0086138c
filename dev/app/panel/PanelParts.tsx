import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { useDevColors } from '../devColors';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  const colors = useDevColors();
  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      <Text role="heading" style={[styles.sectionTitle, { color: colors.text }]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelNote({ children }: PropsWithChildren) {
  const colors = useDevColors();
  return <Text style={[styles.note, { color: colors.secondaryText }]}>{children}</Text>;
}

export function PanelRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a radio. */
  isChecked?: boolean;
}

export function PanelButton({ label, onPress, isChecked }: PanelButtonProps) {
  const colors = useDevColors();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.control,
        { backgroundColor: isChecked ? colors.accent : colors.inset },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.buttonLabel, { color: isChecked ? colors.onAccent : colors.text }]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <PanelNote>{label}</PanelNote>
      <PanelRow>
        {options.map(([optionValue, optionLabel]) => (
          <PanelButton
            key={optionLabel}
            label={optionLabel}
            isChecked={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </PanelRow>
    </View>
  );
}

export function PanelInput({ label, ...inputProps }: TextInputProps & { label: string }) {
  const colors = useDevColors();
  return (
    <View style={styles.group}>
      <PanelNote>{label}</PanelNote>
      <TextInput
        {...inputProps}
        aria-label={label}
        style={[styles.control, styles.input, { color: colors.text, borderColor: colors.border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingVertical: 14, borderTopWidth: StyleSheet.hairlineWidth },
  sectionTitle: { fontSize: 15, fontWeight: '700' },
  note: { fontSize: 13 },
  group: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  control: { minHeight: 44, paddingHorizontal: 12, borderRadius: 10, justifyContent: 'center' },
  input: { borderWidth: 1, fontSize: 15 },
  buttonLabel: { fontSize: 13, fontWeight: '600' },
  pressed: { opacity: 0.7 },
});
