import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { SESSION_SYMBOLS } from './sessionSymbols';

/** Square, so that on the map it differs from the round checkpoints. */
export function SessionLetter({ index }: { index: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: colors.trackColors[index],
        },
      ]}
    >
      <AppText variant="badge" allowFontScaling={false}>
        {SESSION_SYMBOLS[index].letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: 7,
    borderWidth: 3,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});
