import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal, requestSchemas } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextInput } from '@/components/FormTextInput';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useIncomingLink } from '@/context/IncomingLinkContext';
import { useServices } from '@/context/ServicesContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/firebaseClient';
import { DarkSurfaceContext } from '@/theme/useThemeColors';

import { LegalLinks } from './components/LegalLinks';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { firebase } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isInvited = useIncomingLink().link?.screen === 'Invite';
  const isShortWindow = useIsShortWindow();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(requestSchemas.requestCode),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: (request: { email: string }) => callFunction(firebase, 'requestCode', request),
    onSuccess: (_, request) => navigation.navigate('CodeEntry', request),
  });
  const submitForm = () => void handleSubmit((request) => codeRequest.mutate(request))();
  const hasMessage = isInvited || codeRequest.isError || formState.errors.email !== undefined;
  const lastRequest = codeRequest.variables;

  return (
    <DarkSurfaceContext value>
      <ScrollScreen
        footer={
          <>
            {isInvited && (
              <Banner tone="accent" icon="ticket" message={t('signIn.inviteWaiting')} />
            )}
            <FormTextInput
              control={control}
              name="email"
              label={t('signIn.email')}
              placeholder={t('signIn.emailPlaceholder')}
              icon="mail-outline"
              inputMode="email"
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            <ErrorBanner error={codeRequest.error} />
            <Button
              label={t(codeRequest.isError ? 'common.tryAgain' : 'signIn.requestCode')}
              isBusy={codeRequest.isPending}
              onPress={submitForm}
            />
            {codeRequest.error instanceof Refusal && lastRequest && (
              <Button
                variant="text"
                label={t('signIn.haveCode')}
                onPress={() => navigation.navigate('CodeEntry', lastRequest)}
              />
            )}
            {!isKeyboardVisible && <LegalLinks />}
          </>
        }
      >
        <View style={styles.brand}>
          {!(isShortWindow && hasMessage) && <Emblem icon="footsteps" size={250} />}
          <AppText variant="amount" role="heading" isCentered style={styles.wordmark}>
            {t('signIn.wordmark')}
          </AppText>
          <AppText tone="neutral" isCentered style={styles.tagline}>
            {t('signIn.tagline')}
          </AppText>
        </View>
      </ScrollScreen>
    </DarkSurfaceContext>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 8 },
  wordmark: { fontSize: 40, marginTop: 4 },
  tagline: { fontSize: 16, lineHeight: 24 },
});
