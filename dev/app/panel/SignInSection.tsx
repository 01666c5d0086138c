import { StyleSheet, Text } from 'react-native';

import { TEST_LOGINS } from '../../seed/testLogins';
import { findSignInCode } from '../../shared/inboxClient';
import { useDevColors } from '../devColors';
import { PanelButton, PanelNote, PanelRow, PanelSection } from './PanelParts';
import type { PanelState } from './usePanelState';

export function SignInSection({ panel: { backend, controls, runAction } }: { panel: PanelState }) {
  const colors = useDevColors();
  const message = backend?.latestMessage;
  return (
    <PanelSection title="Sign-in">
      <PanelNote>
        {message ? `Latest code, sent to ${message.to}` : 'A requested code appears here.'}
      </PanelNote>
      {message && (
        <Text selectable testID="latest-sign-in-code" style={[styles.code, { color: colors.text }]}>
          {findSignInCode(message)}
        </Text>
      )}
      <PanelNote>Sign in without a code</PanelNote>
      <PanelRow>
        {TEST_LOGINS.filter(({ description }) => description).map(({ email }) => (
          <PanelButton
            key={email}
            label={email}
            onPress={() => runAction(() => controls.signIn(email))}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, fontWeight: '700', letterSpacing: 4 } });
