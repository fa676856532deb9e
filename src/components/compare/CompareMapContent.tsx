import type { ReactElement } from 'react';
import type { LatLng } from '../../domain/geometry/types';
import type { Comparison } from '../../domain/sessions/comparison';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { RouteOverlay } from '../map/RouteOverlay';
import { ComparedTrack } from './ComparedTrack';

interface CompareMapContentProps {
  comparison: Comparison;
  /** The lines of each session. Undefined until they have loaded. */
  tracks: LatLng[][][] | undefined;
  selectedIndex: number | null;
  mapCursor: MapCursorStore;
}

export function CompareMapContent({
  comparison: { sessions, samePathSessions },
  tracks,
  selectedIndex,
  mapCursor,
}: CompareMapContentProps): ReactElement {
  const selectedSession = sessions.find(({ index }) => index === selectedIndex);
  const visibleSessions = selectedSession ? [selectedSession] : sessions;
  const { route } = selectedSession ?? samePathSessions.at(0) ?? sessions[0];
  return (
    <>
      <RouteOverlay route={route} variant="planned" />
      {visibleSessions.map(({ index }, layerIndex) => (
        <ComparedTrack
          key={index}
          index={index}
          lines={tracks?.[index] ?? []}
          coveringTrackCount={visibleSessions.length - 1 - layerIndex}
          mapCursor={mapCursor}
        />
      ))}
    </>
  );
}
