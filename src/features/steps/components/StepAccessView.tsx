import { canReadSteps, type StepAccess } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatusView } from '@/components/StatusView';
import { useServices } from '@/context/ServicesContext';
import type { Tone } from '@/theme/colors';

type AnsweredAccess = Exclude<StepAccess, 'not_requested'>;

const APPEARANCES: Record<AnsweredAccess, { icon: IconName; tone: Tone; hasSettings: boolean }> = {
  granted: { icon: 'checkmark', tone: 'success', hasSettings: true },
  granted_no_steps: { icon: 'footsteps', tone: 'accent', hasSettings: true },
  denied: { icon: 'heart-dislike', tone: 'accent', hasSettings: true },
  no_steps_visible: { icon: 'eye-off', tone: 'accent', hasSettings: true },
  update_required: { icon: 'download', tone: 'pending', hasSettings: true },
  unsupported: { icon: 'phone-portrait', tone: 'neutral', hasSettings: false },
  locked: { icon: 'lock-closed', tone: 'pending', hasSettings: false },
};

const PRIVACY_POINTS = [
  { key: 'stepsOnly', icon: 'footsteps', tone: 'accent' },
  { key: 'oneNumber', icon: 'lock-closed', tone: 'success' },
  { key: 'noNagging', icon: 'notifications-off', tone: 'pending' },
] as const;

interface StepAccessViewProps {
  header: ReactNode;
  access: StepAccess;
  /** Asks the health store for access. Repeating it checks the access again. */
  request: { mutate: () => void; isPending: boolean; isError: boolean };
  dismissLabel: string;
  onDismiss: () => void;
}

/** Asks for step access, or explains the current state and the way out of it. */
export function StepAccessView(props: StepAccessViewProps) {
  const { header, access, request, dismissLabel, onDismiss } = props;
  const { healthStore } = useServices();
  const openSettings = useMutation({ mutationFn: () => healthStore.openSettings() });
  const store = t(`stepAccess.providers.${healthStore.provider}`);
  const errorBanner = (request.isError || openSettings.isError) && (
    <Banner tone="error" message={t('stepAccess.failed', { store })} />
  );

  if (access === 'not_requested') {
    return (
      <ScrollScreen
        header={header}
        footer={
          <>
            {errorBanner}
            <Button
              label={t('common.continue')}
              isBusy={request.isPending}
              onPress={request.mutate}
            />
            <Button variant="text" label={dismissLabel} onPress={onDismiss} />
          </>
        }
      >
        <Emblem icon="heart" />
        <AppText variant="title" role="heading" isCentered>
          {t('stepAccess.requestTitle')}
        </AppText>
        <RowGroup>
          {PRIVACY_POINTS.map(({ key, ...appearance }) => (
            <ListRow
              key={key}
              {...appearance}
              title={t(`stepAccess.privacyPoints.${key}`)}
              subtitle={t(`stepAccess.privacyPoints.${key}Hint`)}
            />
          ))}
        </RowGroup>
      </ScrollScreen>
    );
  }

  const { icon, tone, hasSettings } = APPEARANCES[access];
  const isReadable = canReadSteps(access);
  return (
    <ScrollScreen header={header}>
      <StatusView
        icon={icon}
        tone={tone}
        title={t(`stepAccess.${access}.title`, { store })}
        message={t(`stepAccess.${access}.message`, { store })}
      >
        {errorBanner}
        {hasSettings && (
          <Button
            variant={isReadable ? 'secondary' : 'primary'}
            icon="open-outline"
            label={t(
              access === 'update_required' ? 'stepAccess.install' : 'stepAccess.openSettings',
            )}
            onPress={openSettings.mutate}
          />
        )}
        {access !== 'granted' && access !== 'unsupported' && (
          <Button
            variant="secondary"
            label={t('stepAccess.checkAgain')}
            isBusy={request.isPending}
            onPress={request.mutate}
          />
        )}
        <Button variant="text" label={dismissLabel} onPress={onDismiss} />
      </StatusView>
    </ScrollScreen>
  );
}
