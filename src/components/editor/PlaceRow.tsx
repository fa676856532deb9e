import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../services/PlaceSearch';
import { spacing } from '../../styles/metrics';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

const ICONS_BY_KIND = { route: Route, marker: MapPin, coordinates: Crosshair };

export interface PlaceHandlers {
  onShow: (place: Place) => void;
  onAdd: (place: Place) => void;
}

export function PlaceRow({
  place,
  onShow,
  onAdd,
}: PlaceHandlers & { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { kind, name, emoji, routeName } = place;
  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <ListRow
          title={emoji === null ? name : `${emoji} ${name}`}
          subtitle={t(`editor.search.kinds.${kind}`, {
            routeName: routeName ?? '',
          })}
          leading={<IconDisc icon={ICONS_BY_KIND[kind]} size={36} />}
          trailing={null}
          onPress={() => onShow(place)}
        />
      </View>
      <IconButton
        icon={Plus}
        label={t('editor.search.add', { name })}
        onPress={() => onAdd(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  place: { flex: 1 },
});
