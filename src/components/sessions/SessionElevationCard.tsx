import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ElevationProfile } from '../../domain/charts/elevationProfile';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { ChartPlaceholder } from '../charts/ChartPlaceholder';
import { ElevationCard } from '../charts/ElevationCard';
import { TitledCard } from '../common/TitledCard';

interface SessionElevationCardProps {
  profile: ElevationProfile | null;
  isLoading: boolean;
  mapCursor: MapCursorStore;
}

export function SessionElevationCard({
  profile,
  isLoading,
  mapCursor,
}: SessionElevationCardProps): ReactElement {
  const { t } = useTranslation();
  if (profile !== null) {
    return <ElevationCard profile={profile} mapCursor={mapCursor} />;
  }
  return (
    <TitledCard
      icon={Mountain}
      title={t('sessions.elevation.title')}
      note={isLoading ? undefined : t('sessions.elevation.missing')}
    >
      {isLoading && <ChartPlaceholder />}
    </TitledCard>
  );
}
