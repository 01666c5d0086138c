import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { GAP } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { TapTarget } from './TapTarget';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone = 'accent', titleTone, leading, trailing, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={titleTone}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" tone="neutral">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="neutral" />)}
    </>
  );
  return onPress ? (
    <TapTarget onPress={() => onPress()} style={styles.row}>
      {content}
    </TapTarget>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 11 },
  text: { flex: 1 },
});
