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
import { FocusedBackButtonProvider } from './FocusedBackButtonProvider';
import type { PhoneStackParams } from './types';

const Stack = createNativeStackNavigator<PhoneStackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the default is true, which competes with dragging a map or a chart to the right.
  fullScreenGestureEnabled: false,
};

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <FocusedBackButtonProvider>{children}</FocusedBackButtonProvider>;
}

export function PhoneNavigator(): ReactElement {
  const navigationTheme = useThemedStyles(createNavigationTheme);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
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
