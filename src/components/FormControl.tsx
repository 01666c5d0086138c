import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeInputError } from '@/text/errorText';

import { AppText } from './AppText';
import { Banner } from './Banner';

export interface FormControlProps {
  label: string;
  hint?: string;
  /** An `InputErrorCode` from the form's schema. It replaces the hint. */
  errorCode?: string;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function FormControl({ label, hint, errorCode, children }: FormControlProps) {
  return (
    <View style={styles.control}>
      <AppText aria-hidden variant="overline" tone="neutral">
        {label}
      </AppText>
      {children}
      {errorCode && <Banner tone="error" message={describeInputError(errorCode)} />}
      {!errorCode && hint && (
        <AppText variant="caption" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ control: { gap: 8, marginTop: 2 } });
