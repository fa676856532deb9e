import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { WatchRuntimeHost } from './src/lib/WatchRuntimeHost';
import { createWatchServices } from './src/platform/wear/createWatchServices';
import { WatchApp } from './WatchApp';

// The runtime starts outside React, so that a session outlives the activity.
const host = WatchRuntimeHost.start(createWatchServices());

function WatchRoot() {
  return <WatchApp host={host} />;
}

AppRegistry.registerComponent(appName, () => WatchRoot);
