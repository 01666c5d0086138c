import { t } from 'i18next';

import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';
import { StatusView } from './StatusView';
import { SupportButton } from './SupportButton';

/** Replaces a form that could not be paid for, because no provider is connected. */
export function UnavailableView({ title, message }: { title: string; message: string }) {
  return (
    <ScrollScreen header={<StackHeader isModal title={title} />}>
      <StatusView icon="card" tone="neutral" title={t('common.unavailable')} message={message}>
        <SupportButton />
      </StatusView>
    </ScrollScreen>
  );
}
