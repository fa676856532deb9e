import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRouteDraft } from '../../context/RouteDraftContext';
import {
  MAX_ROUTE_NAME_LENGTH,
  type RoutePointKind,
} from '../../domain/routes/types';
import {
  CARD_PADDING,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { getSheetSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableSurface } from '../common/PressableSurface';
import { SheetHandle } from '../common/SheetHandle';
import { TextField } from '../common/TextField';
import { getPanelBottomPadding } from './editorMetrics';
import { PointKindControl } from './PointKindControl';

/** An upward swipe of this length opens the point list. */
const OPEN_SWIPE_DISTANCE = 24;

interface RoutePanelProps {
  kind: RoutePointKind;
  onKindChange: (kind: RoutePointKind) => void;
  onOpenTags: () => void;
  onOpenPointList: () => void;
}

export function RoutePanel({
  kind,
  onKindChange,
  onOpenTags,
  onOpenPointList,
}: RoutePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const paddingBottom = getPanelBottomPadding(useSafeAreaInsets());
  const name = useRouteDraft(state => state.name);
  const setName = useRouteDraft(state => state.setName);
  const tagCount = useRouteDraft(state => state.tags.length);
  const swipeGesture = usePanGesture({
    activeOffsetY: -OPEN_SWIPE_DISTANCE,
    onActivate: onOpenPointList,
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={[styles.panel, { paddingBottom }]}>
        <SheetHandle />
        <PointKindControl
          label={t('editor.newPointKind')}
          value={kind}
          onChange={onKindChange}
        />
        <View style={styles.row}>
          <TextField
            isCompact
            selectTextOnFocus
            label={t('editor.name')}
            placeholder={t('editor.name')}
            maxLength={MAX_ROUTE_NAME_LENGTH}
            value={name}
            onChangeText={setName}
            style={styles.nameField}
          />
          <PressableSurface
            aria-label={t('editor.tags.open', { count: tagCount })}
            onPress={onOpenTags}
            style={styles.button}
          >
            <Icon icon={Tag} />
            {tagCount > 0 && <AppText variant="bodyStrong">{tagCount}</AppText>}
          </PressableSurface>
          <PressableSurface
            aria-label={t('editor.list.open')}
            onPress={onOpenPointList}
            style={styles.button}
          >
            <Icon icon={ListOrdered} />
          </PressableSurface>
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    panel: { ...getSheetSurface(theme), paddingHorizontal: SCREEN_MARGIN },
    row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
    nameField: { flex: 1 },
    button: {
      alignItems: 'center',
      backgroundColor: theme.colors.inputBackground,
      borderRadius: radii.input,
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: CARD_PADDING,
    },
  });
