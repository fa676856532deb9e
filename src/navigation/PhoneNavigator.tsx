import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { RouteEditorScreen } from '../screens/RouteEditorScreen';
import { RouteImportScreen } from '../screens/RouteImportScreen';
import { RouteListScreen } from '../screens/RouteListScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import { SessionToRouteScreen } from '../screens/SessionToRouteScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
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
        <Stack.Screen
          name="RouteEditor"
          component={RouteEditorScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="RouteImport" component={RouteImportScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="SessionToRoute" component={SessionToRouteScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
