import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildElevationProfile } from '../../domain/charts/elevationProfile';
import { getPathLine } from '../../domain/routes/routePath';
import type { RouteGeometry } from '../../domain/routes/types';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { ElevationCard } from './ElevationCard';

interface RouteElevationCardProps {
  route: RouteGeometry;
  mapCursor: MapCursorStore;
}

/** Renders nothing for a route without elevations. */
export const RouteElevationCard = memo(function RouteElevationCardContent({
  route,
  mapCursor,
}: RouteElevationCardProps): ReactElement | null {
  const { t } = useTranslation();
  const profile = buildElevationProfile([getPathLine(route)]);
  if (profile === null) {
    return null;
  }
  const hasGaps = profile.samples.some(sample => sample.y === null);
  return (
    <ElevationCard
      profile={profile}
      mapCursor={mapCursor}
      note={hasGaps ? t('sessions.elevation.incomplete') : undefined}
    />
  );
});
