import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteDraft } from '../../context/RouteDraftContext';
import {
  MIN_ROUTE_POINT_COUNT,
  type RoutePointKind,
} from '../../domain/routes/types';
import { CARD_PADDING, radii, SCREEN_MARGIN } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

/** The map provider's logo sits directly above the toolbar and must stay visible. */
const MAP_LOGO_CLEARANCE = 24;

/** Teaches the map's gestures until the route has two points. Taps pass through it. */
export function FirstPointsHint({
  kind,
}: {
  kind: RoutePointKind;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const pointCount = useRouteDraft(state => state.geometry.points.length);
  if (pointCount >= MIN_ROUTE_POINT_COUNT) {
    return null;
  }
  const hint = pointCount === 0 ? kind : 'nextPoint';
  return (
    <View style={styles.card}>
      <ListRow
        title={t(`editor.hints.${hint}.title`)}
        subtitle={t(`editor.hints.${hint}.message`)}
        leading={<IconDisc icon={Pointer} size={36} />}
      />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...getFloatingSurface(theme),
      borderRadius: radii.card,
      marginBottom: MAP_LOGO_CLEARANCE,
      marginHorizontal: SCREEN_MARGIN,
      paddingHorizontal: CARD_PADDING,
      pointerEvents: 'none',
    },
  });
