import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@stakewalk/domain';
import { t } from 'i18next';
import { useState } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SupportButton } from '@/components/SupportButton';
import type { ScreenProps } from '@/navigation/routes';
import { FONT_FAMILIES } from '@/theme/typography';

import { CodeInput } from './components/CodeInput';
import { useCodeSignIn } from './useCodeSignIn';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const { signIn, resend } = useCodeSignIn(email, () => setCode(''));

  const changeCode = (digits: string) => {
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    setIsIncomplete(false);
    resend.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  };
  const submitCode = () => {
    if (signInCodeSchema.safeParse(code).success) signIn.mutate(code);
    else setIsIncomplete(true);
  };

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t('signIn.submit')}
          isBusy={signIn.isPending || signIn.isSuccess}
          onPress={submitCode}
        />
      }
    >
      <AppText variant="title" role="heading">
        {t('signIn.codeTitle')}
      </AppText>
      <AppText tone="neutral" style={styles.explanation}>
        <Trans
          i18nKey="signIn.codeSent"
          values={{ minutes: SIGN_IN_CODE_LIFETIME_MINUTES }}
          components={{ email: <EmailText email={email} /> }}
        />
      </AppText>
      <CodeInput value={code} hasError={signIn.isError || isIncomplete} onChange={changeCode} />
      {isIncomplete && <Banner tone="error" message={t('inputErrors.code_incomplete')} />}
      <ErrorBanner error={resend.error ?? signIn.error} />
      {resend.isSuccess && <Banner isAnnounced tone="success" message={t('signIn.codeResent')} />}
      <Button
        variant="text"
        label={t('signIn.resend')}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
      <SupportButton />
    </ScrollScreen>
  );
}

/** A component, because `Trans` would parse an interpolated address as markup. */
function EmailText({ email }: { email: string }) {
  return <AppText style={styles.email}>{email}</AppText>;
}

const styles = StyleSheet.create({
  explanation: { marginTop: -4, marginBottom: 10 },
  email: { fontFamily: FONT_FAMILIES.bold },
});
