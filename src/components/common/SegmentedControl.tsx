import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

/** Up to this scale, a label that wraps below its icon still fits the segment's height. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'mutedText';
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.icon && (
                <Icon icon={option.icon} color={color} size={15} />
              )}
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.inputBackground,
      borderRadius: radii.pill,
      flexDirection: 'row',
    },
    touchArea: { flexGrow: 1, flexShrink: 1, padding: 3 },
    segment: {
      alignContent: 'center',
      alignItems: 'center',
      backgroundColor: colors.inputBackground,
      borderRadius: radii.pill,
      columnGap: 5,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      minHeight: 40,
      paddingHorizontal: spacing.xs,
    },
    label: { lineHeight: 16 },
    selectedSegment: { backgroundColor: colors.primary },
  });
