import { zodResolver } from '@hookform/resolvers/zod';
import { formatInviteCode, requestSchemas } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextInput } from '@/components/FormTextInput';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/firebaseClient';

/** Opens the challenge of a typed code. The code of an invite link is submitted at once. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const linkedCode = route.params?.inviteCode;
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSchemas.resolveInvite),
    defaultValues: { inviteCode: linkedCode ? formatInviteCode(linkedCode) : '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: { inviteCode: string }) =>
      callFunction(firebase, 'resolveInvite', request),
    onSuccess: ({ challengeId }) => {
      if (navigation.isFocused()) navigation.replace('Challenge', { challengeId });
    },
  });
  const submitForm = () => void handleSubmit((request) => mutate(request))();

  useEffect(() => {
    if (linkedCode && isOnline) mutate({ inviteCode: linkedCode });
  }, [linkedCode, isOnline, mutate]);

  return (
    <ScrollScreen
      header={<StackHeader isModal title={t('invite.title')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <OfflineBanner message={t('invite.offline')} />
          <Button
            label={t('invite.find')}
            isDisabled={!isOnline}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Emblem icon="ticket" size={150} />
      <AppText variant="heading" role="heading" isCentered>
        {t('invite.heading')}
      </AppText>
      <FormTextInput
        control={control}
        name="inviteCode"
        label={t('invite.code')}
        hint={t('invite.hint')}
        icon="ticket-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linkedCode}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
