import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

interface TrackStatusBannerProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  /** Names what was recorded without a track, or is null. */
  noTrackMessage: string | null;
}

/** Explains why the map lacks a track. */
export function TrackStatusBanner({
  query,
  noTrackMessage,
}: TrackStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Banner
        icon={TriangleAlert}
        message={t('sessions.trackFailed')}
        action={{
          label: t('common.tryAgain'),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  return noTrackMessage === null ? null : (
    <Banner icon={MapPinOff} tone="neutral" message={noTrackMessage} />
  );
}
