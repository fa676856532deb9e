import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import Spline from 'lucide-react-native/icons/spline';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  RouteConversion,
  RouteSource,
} from '../../domain/routeConversion/types';
import { MAX_ROUTE_POINT_COUNT } from '../../domain/routes/types';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

interface ConversionNotesProps {
  sourceType: RouteSource['type'];
  conversion: RouteConversion;
}

/** Says what the conversion did to the source. */
export function ConversionNotes({
  sourceType,
  conversion: { routes, simplification },
}: ConversionNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatElevation: formatShortLength } = useQuantityFormatter();
  const possibleNotes = [
    { name: 'split', icon: Scissors, isShown: routes.length > 1 },
    { name: 'simplified', icon: Spline, isShown: simplification !== null },
    {
      name: 'checkpoints',
      icon: MapPin,
      isShown: sourceType === 'checkpoints',
    },
    { name: 'exact', icon: BadgeCheck, isShown: sourceType === 'exact' },
    { name: 'loop', icon: Repeat, isShown: routes[0].loop },
  ] as const;
  const notes = possibleNotes.filter(note => note.isShown);
  const textValues = {
    routeCount: routes.length,
    maxPointCount: MAX_ROUTE_POINT_COUNT,
    sourcePointCount: simplification?.sourcePointCount ?? 0,
    tolerance: formatShortLength(simplification?.toleranceM ?? 0).text,
  };

  if (notes.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {notes.map(({ name, icon }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <ListRow
            leading={
              <IconDisc
                icon={icon}
                tone={name === 'split' ? 'warning' : 'accent'}
                size={36}
              />
            }
            title={t(`gpx.preview.notes.${name}.title`, textValues)}
            subtitle={t(`gpx.preview.notes.${name}.subtitle`, textValues)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
