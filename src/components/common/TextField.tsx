import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { countCodePoints, truncateText } from '../../domain/text/unicodeText';
import { CARD_PADDING, radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';

interface TextFieldProps extends Omit<
  BareTextInputProps,
  'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only, and shows the counter only while typing. */
  isCompact?: boolean;
  /** In code points. */
  maxLength?: number;
  errorMessage?: string | null;
  onFocusChange?: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChangeText,
  isCompact = false,
  maxLength,
  errorMessage = null,
  onFocusChange,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[styles.field, style]}>
      {!isCompact && (
        <AppText variant="caption" color="mutedText" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== null && styles.invalidBox,
        ]}
      >
        <BareTextInput
          aria-label={label}
          returnKeyType="done"
          value={value}
          onChangeText={text =>
            onChangeText(truncateText(text, maxLength ?? Infinity))
          }
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          {...inputProps}
        />
        {maxLength !== undefined && (isFocused || !isCompact) && (
          <AppText variant="caption" color="mutedText">
            {t('common.characterCount', {
              length: countCodePoints(value),
              maxLength,
            })}
          </AppText>
        )}
      </View>
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="errorText">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      alignItems: 'center',
      backgroundColor: colors.inputBackground,
      borderColor: colors.inputBackground,
      borderRadius: radii.input,
      borderWidth: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: CARD_PADDING,
    },
    focusedBox: { borderColor: colors.accentText },
    invalidBox: { borderColor: colors.errorText },
  });
