import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banner } from '../components/Banner/Banner';
import { FlaskConical, Lock } from '../components/Icon/icons';
import { RevokedStopSheet } from '../components/Timer/RevokedStopSheet';
import { AssignmentScreen } from '../screens/Assignment/AssignmentScreen';
import { CorrectionRequestScreen } from '../screens/CorrectionRequest/CorrectionRequestScreen';
import { LanguageScreen } from '../screens/Language/LanguageScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import type { AppStackParams } from './params';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<AppStackParams>();

export function AppNavigator({ isDemo, isRevoked }: { isDemo: boolean; isRevoked: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {isDemo && <Banner icon={FlaskConical} tone="paused" text={t('demo.banner')} />}
      {isRevoked && <Banner icon={Lock} tone="missed" text={t('signIn.errors.revoked')} />}
      {/* A provider measures its own frame, so screens below a banner get no top inset. */}
      <SafeAreaProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Assignment"
            component={AssignmentScreen}
            getId={({ params }) => params.viewId}
          />
          <Stack.Screen name="CorrectionRequest" component={CorrectionRequestScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </SafeAreaProvider>
      {isRevoked && <RevokedStopSheet />}
    </>
  );
}
