import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { BRAND_COLORS } from '@/theme/colors';
import { BUTTON_HEIGHT, GUTTER, RADII } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import { FormControl } from './FormControl';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FormTextInputProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled text input bound to a react-hook-form field. */
export function FormTextInput<Values extends FieldValues, Output>(
  props: FormTextInputProps<Values, Output>,
) {
  const { control, name, label, hint, icon, leading, trailing, style, ...inputProps } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const validBorderColor = isFocused ? BRAND_COLORS.primary : colors.border;
  const borderColor = error ? colors.tones.error.foreground : validBorderColor;

  return (
    <FormControl label={label} hint={hint} errorCode={error?.message}>
      <Row gap={10} style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
        {leading ?? (icon && <Icon name={icon} tone="neutral" />)}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          selectionColor={BRAND_COLORS.primary}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </FormControl>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADII.input, borderWidth: 1, paddingHorizontal: GUTTER },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
