import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/platform/phone/createPhoneServices';

const services = createPhoneServices();

function PhoneRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneRoot);
