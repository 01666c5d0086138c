import { CodeEntryScreen } from '@/features/signIn/CodeEntryScreen';
import { WelcomeScreen } from '@/features/signIn/WelcomeScreen';

import { RootStack, Stack } from './RootStack';

export function SignedOutNavigator() {
  return (
    <RootStack canOpenInvite={false}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </RootStack>
  );
}
