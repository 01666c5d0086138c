import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';

import { AppText } from './AppText';
import { Row } from './Row';

export interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Emphasizes the row as the sum of those above it. */
  isTotal?: boolean;
}

/** A line of a receipt or table. */
export function ValueRow({ label, value, tone, isTotal }: ValueRowProps) {
  return (
    <Row accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'button' : 'body'}
        tone={isTotal ? tone : 'neutral'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'button' : 'rowTitle'} tone={tone}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  label: { flex: 1 },
});
