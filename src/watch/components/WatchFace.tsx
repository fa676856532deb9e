import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ThemeContext, watchTheme } from '../../styles/theme';
import { DiameterContext } from '../hooks/useFace';
import { FACE_DIAMETER } from '../presentation/faceGeometry';

/** Measures the screen and gives `children` the largest square in it. */
export function WatchFace({ children }: { children: ReactNode }): ReactElement {
  const [diameter, setDiameter] = useState(FACE_DIAMETER);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setDiameter(Math.min(layout.width, layout.height));
    }
  }

  return (
    <ThemeContext value={watchTheme}>
      <DiameterContext value={diameter}>
        <View onLayout={handleLayout} style={styles.screen}>
          <View style={[styles.face, { height: diameter, width: diameter }]}>
            {children}
          </View>
        </View>
      </DiameterContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    backgroundColor: watchTheme.colors.background,
    flex: 1,
    justifyContent: 'center',
  },
  // The face must not contribute to the size that it is derived from.
  face: { overflow: 'hidden', position: 'absolute' },
});
