import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { toggleLoop } from '../../domain/routes/routeEditing';
import {
  CARD_PADDING,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';

interface EditorToolbarProps {
  isLocating: boolean;
  onLocate: () => void;
  onOpenLayers: () => void;
}

export function EditorToolbar({
  isLocating,
  onLocate,
  onOpenLayers,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const canUndo = useRouteDraft(state => state.undoStack.length > 0);
  const canRedo = useRouteDraft(state => state.redoStack.length > 0);
  const undoEdit = useRouteDraft(state => state.undoEdit);
  const redoEdit = useRouteDraft(state => state.redoEdit);

  return (
    <View style={styles.toolbar}>
      <IconButton
        isFloating
        icon={Undo2}
        label={t('editor.undo')}
        isDisabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        isFloating
        icon={Redo2}
        label={t('editor.redo')}
        isDisabled={!canRedo}
        onPress={redoEdit}
      />
      <LoopToggle />
      <IconButton
        isFloating
        icon={Layers}
        label={t('map.layers')}
        onPress={onOpenLayers}
      />
      <IconButton
        isFloating
        icon={LocateFixed}
        label={t(
          isLocating ? 'editor.location.locating' : 'editor.location.locate',
        )}
        isBusy={isLocating}
        onPress={onLocate}
      />
    </View>
  );
}

function LoopToggle(): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isLoop = useRouteDraft(state => state.geometry.loop);
  const commitEdit = useRouteDraft(state => state.commitEdit);
  const color = isLoop ? 'accentText' : 'text';
  return (
    <PressableSurface
      role="switch"
      aria-label={t('editor.loopLabel')}
      aria-checked={isLoop}
      onPress={() => commitEdit(toggleLoop)}
      style={[styles.loop, isLoop && styles.activeLoop]}
    >
      <Icon icon={Repeat} color={color} size={16} />
      <AppText variant="captionStrong" color={color}>
        {t('editor.loop')}
      </AppText>
    </PressableSurface>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: SCREEN_MARGIN,
      pointerEvents: 'box-none',
    },
    loop: {
      ...getFloatingSurface(theme),
      alignItems: 'center',
      borderRadius: radii.pill,
      flexDirection: 'row',
      gap: 6,
      height: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      marginRight: 'auto',
      paddingHorizontal: CARD_PADDING,
    },
    activeLoop: {
      backgroundColor: theme.colors.accentSurface,
      borderColor: theme.colors.accentText,
    },
  });
