import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LanguageScreen } from '../screens/Language/LanguageScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import type { AuthStackParams } from './params';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Language" component={LanguageScreen} />
    </Stack.Navigator>
  );
}
