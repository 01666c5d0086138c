import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface IconCaptionProps {
  icon: IconName;
  iconTone?: Tone;
  children: string;
}

export function IconCaption({ icon, iconTone = 'neutral', children }: IconCaptionProps) {
  return (
    <Row gap={6} style={styles.shrink}>
      <Icon name={icon} size={15} tone={iconTone} />
      <AppText variant="caption" tone="neutral" style={styles.shrink}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
