import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useTheme, type Theme } from '../../styles/theme';
import { MAX_FONT_SCALE, textVariants } from '../../styles/typography';
import { useThemedStyles } from '../../styles/useThemedStyles';

export interface BareTextInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

/** A themed input without a box. `TextField` and `SearchField` draw the box. */
export function BareTextInput(props: BareTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <TextInput
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      style={styles.input}
      {...props}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // No lineHeight: on iOS it shifts the text of a single-line input downward.
    input: {
      color: colors.text,
      flex: 1,
      fontFamily: textVariants.body.fontFamily,
      fontSize: textVariants.body.fontSize,
      minHeight: MIN_TOUCH_SIZE,
      minWidth: 0,
      padding: 0,
    },
  });
