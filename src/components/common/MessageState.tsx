import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import type { Tone } from './tones';

interface MessageStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent with an empty, no-match or error state. */
export function MessageState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: MessageStateProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {illustration}
      {icon && <IconDisc icon={icon} tone={tone} size={80} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const CONTENT_WIDTH = 304;

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.xl,
    paddingBottom: 64,
  },
  texts: { gap: spacing.sm, maxWidth: CONTENT_WIDTH },
  actions: {
    gap: spacing.md,
    marginTop: spacing.sm,
    maxWidth: CONTENT_WIDTH,
    width: '100%',
  },
});
