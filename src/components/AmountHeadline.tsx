import { formatMoney } from '@stakewalk/domain';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { AppText } from './AppText';

interface AmountHeadlineProps {
  overline: string;
  amountCents: number;
  caption?: string;
  tone?: Tone;
}

/** The one large amount at the top of a screen. */
export function AmountHeadline({ overline, amountCents, caption, tone }: AmountHeadlineProps) {
  return (
    <View accessible style={styles.headline}>
      <AppText variant="overline" tone="neutral" isCentered>
        {overline}
      </AppText>
      <AppText variant="amount" tone={tone} isCentered numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amountCents)}
      </AppText>
      {caption && (
        <AppText tone="neutral" isCentered style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  caption: { fontSize: 13, lineHeight: 19 },
});
