import { formatMoney } from '@stakewalk/domain';
import { t } from 'i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { TermsRow } from '@/components/TermsRow';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Participation } from '@/services/participationService';
import { joinPhrases } from '@/text/challengeText';
import { formatDateSpan } from '@/text/dateText';

import { getResultKind } from '../resultKind';
import { getMoneyLocation } from '../resultText';

export function ResultListItem({
  participation,
}: {
  participation: Pick<Participation, 'entry' | 'challenge'>;
}) {
  const navigation = useRootNavigation();
  const { entry, challenge } = participation;
  const kind = getResultKind(participation);
  const payoutCents = entry.payoutCents ?? 0;
  return (
    <Card onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}>
      <TermsRow
        terms={challenge}
        subtitle={joinPhrases(kind && t(`result.${kind}.short`), formatDateSpan(challenge))}
        amount={formatMoney(payoutCents)}
        amountLabel={t('result.toYou')}
        amountTone={payoutCents > 0 ? 'success' : undefined}
      />
      <Row style={{ justifyContent: 'space-between' }}>
        <Badge {...getMoneyLocation(entry)} />
        <Icon name="chevron-forward" size={18} tone="neutral" />
      </Row>
    </Card>
  );
}
