import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type DimensionValue,
} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { getSheetSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { Scrim } from './Scrim';
import { SheetHandle } from './SheetHandle';
import { useBackPress } from './useBackPress';
import { usePresence } from './usePresence';

const DISMISS_DRAG_DISTANCE = 80;
/** Used until the panel has been measured. */
const ESTIMATED_HEIGHT = 600;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the back action, a downward drag on the header and a press on the scrim. */
  onClose: () => void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** False leaves the screen behind the sheet undimmed and usable. */
  isModal?: boolean;
  /** By default the sheet is as high as its content, and shrinks to fit the screen. */
  height?: DimensionValue;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A bottom sheet. Render it as the last child of a view that fills the screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isMounted, progress } = usePresence(props.isOpen);
  useBackPress(props.isOpen, props.onClose);
  return isMounted ? <SheetPanel {...props} progress={progress} /> : null;
}

function SheetPanel({
  isOpen,
  title,
  onClose,
  actions,
  isModal = true,
  height,
  onHeightChange,
  progress,
  children,
}: SheetProps & { progress: Animated.Value }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_HEIGHT);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [panelHeight, 0],
  });

  const dragGesture = useDismissGesture(
    { isOpen, onClose },
    progress,
    panelHeight,
  );

  return (
    <View
      accessibilityViewIsModal={isModal && isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closingOverlay]}
    >
      {isModal && <Scrim opacity={progress} onPress={onClose} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onLayout={({ nativeEvent: { layout } }) => {
            setPanelHeight(layout.height);
            onHeightChange?.(layout.height);
          }}
          style={[
            styles.panel,
            {
              height,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              transform: [{ translateY }],
            },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHandle />
              <View style={styles.titleRow}>
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={1}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {actions}
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

function useDismissGesture(
  { isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>,
  progress: Animated.Value,
  panelHeight: number,
): PanGesture {
  // Setting `progress` on a closing sheet would stop its exit animation and leave it mounted.
  return usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      if (isOpen) {
        progress.setValue(1 - Math.max(0, translationY) / panelHeight);
      }
    },
    onDeactivate: ({ translationY }) => {
      if (!isOpen) {
        return;
      }
      // The panel also springs back when `onClose` keeps the sheet open to ask a question.
      Animated.spring(progress, {
        toValue: 1,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    },
  });
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    overlay: {
      inset: 0,
      overflow: 'hidden',
      pointerEvents: 'box-none',
      position: 'absolute',
    },
    closingOverlay: { pointerEvents: 'none' },
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    panel: { ...getSheetSurface(theme), flexShrink: 1 },
    titleRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      marginBottom: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SCREEN_MARGIN,
    },
    title: { flex: 1 },
  });
