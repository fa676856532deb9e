import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title?: string;
  /** Adds a back button. A screen without one has the larger title. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A phone screen with a header. Its content handles the bottom inset, so that it can scroll under it. */
export function Screen({
  title,
  onBack,
  actions,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'screenTitle'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.md,
    },
    title: { flex: 1 },
    actions: { flexDirection: 'row', gap: spacing.sm },
  });
