import type { ChallengeTerms } from '@stakewalk/domain';
import { StyleSheet, View } from 'react-native';

import { CHALLENGE_ICONS, getChallengeTitle } from '@/text/challengeText';
import type { Tone } from '@/theme/colors';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface TermsRowProps {
  terms: ChallengeTerms;
  subtitle: string;
  amount: string;
  amountLabel: string;
  amountTone?: Tone;
}

/** The first row of a challenge's card in a list: its icon, title and an amount. */
export function TermsRow({ terms, subtitle, amount, amountLabel, amountTone }: TermsRowProps) {
  return (
    <Row gap={10}>
      <IconTile {...CHALLENGE_ICONS[terms.type]} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{getChallengeTitle(terms)}</AppText>
        <AppText variant="caption" tone="neutral">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.amount}>
        <AppText variant="button" tone={amountTone} maxFontSizeMultiplier={1.3}>
          {amount}
        </AppText>
        <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
          {amountLabel}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, amount: { alignItems: 'flex-end' } });
