import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CARD_PADDING,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface SearchFieldProps extends BareTextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field above a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  isFloating = false,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.box, isFloating && styles.floatingBox, style]}>
      <Icon icon={Search} color="mutedText" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <PressableSurface
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon icon={X} color="mutedText" size={18} />
        </PressableSurface>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: {
      alignItems: 'center',
      backgroundColor: theme.colors.inputBackground,
      borderRadius: radii.input,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingLeft: CARD_PADDING,
    },
    floatingBox: { ...getFloatingSurface(theme), borderRadius: radii.pill },
    clearButton: {
      alignItems: 'center',
      height: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
    },
  });
