import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/metrics';

/** A translucent disc that fills its parent. */
export function Halo({ color }: { color: string }): ReactElement {
  return <View style={[styles.halo, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  halo: {
    borderRadius: radii.pill,
    inset: 0,
    opacity: 0.3,
    position: 'absolute',
  },
});
