import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Challenge } from '@stakewalk/domain';

export type TabParamList = {
  Home: undefined;
  Browse: undefined;
  Wallet: undefined;
  Settings: undefined;
};

export type RematchTerms = Pick<
  Challenge,
  'type' | 'lengthDays' | 'goalSteps' | 'buyInCents' | 'visibility'
>;

export type RootParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  ProfileLoading: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Challenge: { challengeId: string };
  Participants: { challengeId: string; isRace: boolean };
  Checkout: { challengeId: string };
  Host: { rematch: RematchTerms } | undefined;
  Solo: undefined;
  Invite: { inviteCode: string } | undefined;
  StepAccess: undefined;
  Subscribe: undefined;
  EditProfile: undefined;
  PastChallenges: undefined;
  UploadedTotals: undefined;
  DeleteAccount: undefined;
  Rules: undefined;
  Privacy: undefined;
};

export type RootNavigation = StackNavigationProp<RootParamList>;
export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;
