import { useIsRestoring } from '@tanstack/react-query';
import { useReducedMotion } from 'react-native-reanimated';

import { ChallengeScreen } from '@/features/challenge/ChallengeScreen';
import { CheckoutScreen } from '@/features/checkout/CheckoutScreen';
import { PastChallengesScreen } from '@/features/history/PastChallengesScreen';
import { UploadedTotalsScreen } from '@/features/history/UploadedTotalsScreen';
import { HostScreen } from '@/features/host/HostScreen';
import { SoloScreen } from '@/features/host/SoloScreen';
import { InviteScreen } from '@/features/invite/InviteScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ProfileLoadingScreen } from '@/features/onboarding/ProfileLoadingScreen';
import { ParticipantsScreen } from '@/features/participants/ParticipantsScreen';
import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { DeleteAccountScreen } from '@/features/settings/DeleteAccountScreen';
import { useStepConsentQuery } from '@/features/steps/hooks/useStepAccess';
import { StepAccessScreen } from '@/features/steps/StepAccessScreen';
import { SubscribeScreen } from '@/features/subscription/SubscribeScreen';
import { useProfileQuery } from '@/hooks/useProfile';

import { RootStack, Stack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const isRestoringCache = useIsRestoring();
  const isMotionReduced = useReducedMotion();
  const profile = useProfileQuery().data;
  const stepConsent = useStepConsentQuery().data;

  if (isRestoringCache || stepConsent === undefined) return null;
  if (!profile) {
    return (
      <RootStack key="loading" canOpenInvite={false}>
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      </RootStack>
    );
  }
  if (profile.displayName === null || stepConsent === null) {
    return (
      <RootStack key="onboarding" canOpenInvite={false}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </RootStack>
    );
  }
  return (
    <RootStack key="main" canOpenInvite>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Challenge" component={ChallengeScreen} />
      <Stack.Screen name="Participants" component={ParticipantsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="PastChallenges" component={PastChallengesScreen} />
      <Stack.Screen name="UploadedTotals" component={UploadedTotalsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="Host" component={HostScreen} />
        <Stack.Screen name="Solo" component={SoloScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="StepAccess" component={StepAccessScreen} />
        <Stack.Screen name="Subscribe" component={SubscribeScreen} />
      </Stack.Group>
    </RootStack>
  );
}
