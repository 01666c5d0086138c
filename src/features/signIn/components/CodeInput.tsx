import { removeCodeSeparators, SIGN_IN_CODE_LENGTH } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { BRAND_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

/** One box per digit, under a single invisible input so that paste and autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const colors = useThemeColors();
  const getBorderColor = (index: number) => {
    if (hasError) return colors.tones.error.foreground;
    return index === value.length ? BRAND_COLORS.primary : colors.border;
  };
  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.card, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={value}
        onChangeText={(text) => onChange(getNextDigits(value, text))}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

/** A whole code that is pasted replaces the digits so far, and so does typing after a full code. */
function getNextDigits(previousDigits: string, text: string): string {
  const digits = removeCodeSeparators(text).replace(/\D/g, '');
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
  const addedDigits = digits.startsWith(previousDigits)
    ? digits.slice(previousDigits.length)
    : digits;
  return addedDigits.slice(0, SIGN_IN_CODE_LENGTH);
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile + 2,
    borderWidth: 1.5,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
});
