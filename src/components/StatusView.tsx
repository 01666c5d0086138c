import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { GAP } from '@/theme/metrics';

import { AppText } from './AppText';
import { Emblem } from './Emblem';
import type { IconName } from './Icon';

interface StatusViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** For use below other content. */
  isCompact?: boolean;
  /** The next step, as buttons. */
  children?: ReactNode;
}

/** An empty, error or explanatory state. */
export function StatusView({ icon, tone, title, message, isCompact, children }: StatusViewProps) {
  return (
    <View style={styles.container}>
      <Emblem icon={icon} tone={tone} size={isCompact ? 130 : 190} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: GAP },
  text: { gap: 8, maxWidth: 326, alignSelf: 'center', marginTop: 4, marginBottom: GAP },
});
