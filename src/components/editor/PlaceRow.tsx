import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../services/PlaceSearch';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

const SYMBOL_SIZE = 36;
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
  const { kind, name, routeName } = place;
  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <ListRow
          title={name}
          subtitle={t(`editor.search.kinds.${kind}`, {
            routeName: routeName ?? '',
          })}
          leading={<PlaceSymbol place={place} />}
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

function PlaceSymbol({ place }: { place: Place }): ReactElement {
  if (place.emoji === null) {
    return <IconDisc icon={ICONS_BY_KIND[place.kind]} size={SYMBOL_SIZE} />;
  }
  return (
    <AppText align="center" allowFontScaling={false} style={styles.emoji}>
      {place.emoji}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  place: { flex: 1 },
  emoji: { fontSize: 24, lineHeight: SYMBOL_SIZE, width: SYMBOL_SIZE },
});
