import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

/** Figures side by side, each above its label. */
export function StatRow({ stats }: { stats: { value: string; label: string }[] }) {
  return (
    <Row isSpread>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="button">{value}</AppText>
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1 } });
