import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  color?: ColorName;
}

/** An action inside a line of other content. */
export function TextButton({
  label,
  onPress,
  color = 'accentText',
}: TextButtonProps): ReactElement {
  return (
    <PressableSurface onPress={() => onPress()} style={styles.button}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
