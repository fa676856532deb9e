import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function Checkbox({
  label,
  isChecked,
  onToggle,
}: CheckboxProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.touchArea}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
      </View>
    </PressableSurface>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchArea: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: BUTTON_HEIGHT,
      width: BUTTON_HEIGHT,
    },
    box: {
      alignItems: 'center',
      borderColor: colors.plannedLine,
      borderRadius: 7,
      borderWidth: 2,
      height: 24,
      justifyContent: 'center',
      width: 24,
    },
    checkedBox: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
    },
  });
