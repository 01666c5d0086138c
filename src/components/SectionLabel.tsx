import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="overline" tone="neutral" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: 4, marginBottom: -4 } });
