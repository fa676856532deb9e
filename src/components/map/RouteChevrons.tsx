import { memo, useMemo, type ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { computeChevrons, type Chevron } from '../../domain/geometry/chevrons';
import type { LatLng } from '../../domain/geometry/types';
import { CENTER_ANCHOR, zIndexes } from './mapConstants';
import { useMarkerImages } from './useMarkerImages';
import { useMapViewport } from './useMapViewport';

export function RouteChevrons({
  line,
}: {
  line: readonly LatLng[];
}): ReactElement[] {
  const viewport = useMapViewport();
  const chevrons = useMemo(
    () => computeChevrons(line, viewport),
    [line, viewport],
  );
  return chevrons.map(chevron => (
    <ChevronMarker key={`${chevron.lat},${chevron.lng}`} {...chevron} />
  ));
}

const ChevronMarker = memo(
  ({ lat, lng, rotationDeg }: Chevron): ReactElement => {
    const { Marker } = useRuntime().mapRenderer;
    const images = useMarkerImages();
    return (
      <Marker
        position={{ lat, lng }}
        anchor={CENTER_ANCHOR}
        zIndex={zIndexes.chevron}
        image={images.chevron}
        rotationDeg={rotationDeg}
      />
    );
  },
);
