import { type EpochMs, formatShortMoney } from '@stakewalk/domain';
import { t } from 'i18next';

import { Card } from '@/components/Card';
import { TermsRow } from '@/components/TermsRow';
import { UnpaidActions } from '@/features/checkout/components/UnpaidActions';
import type { Participation } from '@/services/participationService';
import { joinPhrases } from '@/text/challengeText';
import { formatDateSpan } from '@/text/dateText';

interface UnpaidListItemProps {
  participation: Participation;
  nowMs: EpochMs;
}

export function UnpaidListItem({
  participation: { entry, challenge },
  nowMs,
}: UnpaidListItemProps) {
  return (
    <Card>
      <TermsRow
        terms={challenge}
        subtitle={joinPhrases(formatDateSpan(challenge), t(`challenge.types.${challenge.type}`))}
        amount={formatShortMoney(entry.stakeCents)}
        amountLabel={t('challenge.stake')}
      />
      <UnpaidActions challenge={challenge} nowMs={nowMs} />
    </Card>
  );
}
