import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../components/common/QueryFallback';
import { CompareMapContent } from '../components/compare/CompareMapContent';
import { CompareReport } from '../components/compare/CompareReport';
import { MapDetailLayout } from '../components/map/MapDetailLayout';
import { getPathLine } from '../domain/routes/routePath';
import type { Comparison } from '../domain/sessions/comparison';
import {
  useComparedTracksQuery,
  useComparisonQuery,
} from '../hooks/sessions/useSessionQueries';
import type { PhoneScreenProps } from '../navigation/types';
import { createMapCursorStore } from '../stores/mapCursorStore';

export function CompareScreen({
  navigation,
  route: { params },
}: PhoneScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const query = useComparisonQuery(params.sessionIds);
  const handleBack = () => navigation.goBack();

  if (query.data) {
    return <LoadedComparison comparison={query.data} onBack={handleBack} />;
  }
  return (
    <QueryFallback
      query={query}
      missing={{
        icon: SearchX,
        title: t('sessions.compare.missing.title'),
        message: t('sessions.compare.missing.message'),
      }}
      onBack={handleBack}
    />
  );
}

interface LoadedComparisonProps {
  comparison: Comparison;
  onBack: () => void;
}

function LoadedComparison({
  comparison,
  onBack,
}: LoadedComparisonProps): ReactElement {
  const [mapCursor] = useState(createMapCursorStore);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const tracksQuery = useComparedTracksQuery(comparison);
  const tracks = tracksQuery.data;
  const fitPositions = useMemo(
    () => [
      ...comparison.sessions.flatMap(({ route }) => getPathLine(route)),
      ...(tracks?.flat(2) ?? []),
    ],
    [comparison, tracks],
  );

  return (
    <MapDetailLayout
      fitPositions={fitPositions}
      mapContent={
        <CompareMapContent
          comparison={comparison}
          tracks={tracks}
          selectedIndex={selectedIndex}
          mapCursor={mapCursor}
        />
      }
      onBack={onBack}
    >
      <CompareReport
        comparison={comparison}
        tracksQuery={tracksQuery}
        mapCursor={mapCursor}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </MapDetailLayout>
  );
}
