import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from '@/components/SheetHost';
import { useIncomingLink } from '@/context/IncomingLinkContext';
import { PrivacyScreen } from '@/features/legal/PrivacyScreen';
import { RulesScreen } from '@/features/legal/RulesScreen';
import { useThemeColors } from '@/theme/useThemeColors';

import type { RootParamList } from './routes';

export const Stack = createStackNavigator<RootParamList>();

interface RootStackProps {
  /** False until the user has signed in and finished onboarding. An invite link waits meanwhile. */
  canOpenInvite: boolean;
  /** `Stack.Screen` elements. The first is the initial screen. */
  children: ReactNode;
}

/** The stack navigator, with the screens and links that work both signed in and signed out. */
export function RootStack({ canOpenInvite, children }: RootStackProps) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  const { link, clearLink } = useIncomingLink();

  useEffect(() => {
    if (!isReady || !link) return;
    if (link.screen === 'Privacy') {
      navigationRef.navigate('Privacy');
      clearLink();
    } else if (canOpenInvite) {
      navigationRef.dispatch(StackActions.push('Invite', { inviteCode: link.inviteCode }));
      clearLink();
    }
  }, [isReady, link, clearLink, canOpenInvite, navigationRef]);

  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            ...(isMotionReduced && { animation: 'none' }),
          }}
        >
          {children}
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
