import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WatchRuntimeHost } from './src/lib/WatchRuntimeHost';

/** The watch's root. It attaches to a runtime that the entry point has started. */
export function WatchApp(_props: { host: WatchRuntimeHost }): ReactElement {
  return <View />;
}
