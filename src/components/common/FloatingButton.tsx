import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { getShadow } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Button } from './Button';

type FloatingButtonProps = Omit<ComponentProps<typeof Button>, 'style'>;

/** A button above the end of a list. The list adds `FLOATING_BUTTON_CLEARANCE` to scroll clear of it. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Button
      {...buttonProps}
      style={[styles.button, { bottom: insets.bottom + SCREEN_MARGIN }]}
    />
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: { ...getShadow(theme), position: 'absolute', right: SCREEN_MARGIN },
  });
