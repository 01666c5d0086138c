import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/theme/metrics';

import { AppText } from './AppText';
import { FormControl } from './FormControl';
import { OptionButton } from './OptionButton';

interface OptionGroupProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  /** A value that is not among `options` selects none. */
  value: unknown;
  onChange: (value: Value) => void;
  /** Keeps many options on one line that scrolls sideways. Otherwise they wrap. */
  isScrollable?: boolean;
}

export function OptionGroup<const Value>(props: OptionGroupProps<Value>) {
  const { label, hint, options, value, onChange, isScrollable } = props;
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrap]}>
      {options.map((option) => (
        <OptionButton
          key={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isScrollable && styles.scrollingOption}
        >
          <AppText variant="label" tone={option.value === value ? 'accent' : undefined}>
            {option.label}
          </AppText>
        </OptionButton>
      ))}
    </View>
  );
  return (
    <FormControl label={label} hint={hint}>
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </FormControl>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  scrollingOption: { paddingHorizontal: 14 },
  scrollView: { marginHorizontal: -GUTTER },
  scrollContent: { paddingHorizontal: GUTTER },
});
