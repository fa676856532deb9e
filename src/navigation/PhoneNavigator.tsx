import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RouteListScreen } from '../screens/RouteListScreen';
import { createNavigationTheme } from '../styles/navigationTheme';
import { useThemedStyles } from '../styles/useThemedStyles';
import type { PhoneStackParams } from './types';

const Stack = createNativeStackNavigator<PhoneStackParams>();

export function PhoneNavigator(): ReactElement {
  const navigationTheme = useThemedStyles(createNavigationTheme);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="RouteList" component={RouteListScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
