import { formatInteger } from '@stakewalk/domain';
import { t } from 'i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { PagedListScreen } from '@/components/PagedListScreen';
import { RowGroup } from '@/components/RowGroup';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { CHALLENGE_ICONS, getChallengeTitle, joinPhrases } from '@/text/challengeText';
import {
  formatDateSpan,
  formatDateTime,
  formatWeekdayDate,
  getChallengeDate,
} from '@/text/dateText';

import { type HistoryItem, useEntryHistory } from './useEntryHistory';

/** Lists every daily total that the server holds for the user. */
export function UploadedTotalsScreen() {
  return (
    <PagedListScreen
      header={<StackHeader title={t('uploads.title')} />}
      listHeader={<Banner tone="success" icon="lock-closed" message={t('uploads.explanation')} />}
      query={useEntryHistory()}
      itemShape="card"
      isItemShown={({ entry }) => entry.dayResults.length > 0}
      getKey={({ entry }) => entry.id}
      renderItem={(item) => <UploadedTotalsCard {...item} />}
      emptyView={
        <StatusView
          icon="phone-portrait"
          title={t('uploads.emptyTitle')}
          message={t('uploads.emptyMessage')}
        />
      }
    />
  );
}

function UploadedTotalsCard({ entry, challenge }: HistoryItem) {
  return (
    <RowGroup>
      <ListRow
        {...CHALLENGE_ICONS[challenge.type]}
        title={getChallengeTitle(challenge)}
        subtitle={joinPhrases(t(`challenge.types.${challenge.type}`), formatDateSpan(challenge))}
      />
      {entry.dayResults.map(({ dayIndex, steps, submittedAt }) => (
        <ListRow
          key={dayIndex}
          title={formatWeekdayDate(getChallengeDate(challenge, dayIndex))}
          subtitle={
            submittedAt === null
              ? t('uploads.notSent')
              : t('uploads.sent', { time: formatDateTime(submittedAt) })
          }
          trailing={<AppText variant="rowTitle">{formatInteger(steps)}</AppText>}
        />
      ))}
    </RowGroup>
  );
}
