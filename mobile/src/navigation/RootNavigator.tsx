import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLanguage, useSession, useStartup } from '../hooks';
import { FirstLanguageScreen } from '../screens/Language/FirstLanguageScreen';
import { SplashScreen } from '../screens/Splash/SplashScreen';
import { StartupErrorScreen } from '../screens/StartupError/StartupErrorScreen';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const { direction } = useTheme();
  const navigationTheme = useNavigationTheme();
  const startup = useStartup();
  const { isChosen } = useLanguage();
  const session = useSession();

  if (startup.status === 'loading') return <SplashScreen />;
  if (startup.status !== 'ready') return <StartupErrorScreen />;
  if (!isChosen) return <FirstLanguageScreen />;
  return (
    // The key discards the navigation state, because both stacks have a Language route.
    <NavigationContainer
      key={session.status}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      {session.status === 'signedIn' ? (
        <AppNavigator isDemo={session.isDemo} isRevoked={session.isRevoked} />
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}
