import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import { MAX_COMPARED_SESSION_COUNT } from '../../domain/sessions/comparison';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { useTheme } from '../../styles/theme';
import { CENTER_ANCHOR, zIndexes } from '../map/mapConstants';
import { SessionLetter } from './SessionLetter';
import { SESSION_SYMBOLS } from './sessionSymbols';

const TOP_TRACK_WIDTH = 2.5;
/** Tracks of one route overlap, so each is wider than the one above it and shows on both sides. */
const TRACK_WIDTH_STEP = 5;
/** The track colors are equally bright, and blend without a casing between them. */
const CASING_THICKNESS = 1;

interface ComparedTrackProps {
  index: number;
  lines: LatLng[][];
  /** The number of tracks that are drawn above this one. */
  coveringTrackCount: number;
  mapCursor: MapCursorStore;
}

/** A track with its session's letter, which follows the selection in the time gap chart. */
export function ComparedTrack({
  index,
  lines,
  coveringTrackCount,
  mapCursor,
}: ComparedTrackProps): ReactElement {
  const { Polyline } = useRuntime().mapRenderer;
  const { colors } = useTheme();
  const width = TOP_TRACK_WIDTH + coveringTrackCount * TRACK_WIDTH_STEP;
  const casingZIndex = zIndexes.trackLine + 2 * index;
  const vertices = lines.flat();
  // Each letter is on a different part of its track, so that none covers another.
  const fraction = (index + 0.5) / MAX_COMPARED_SESSION_COUNT;
  return (
    <>
      {lines.map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          <Polyline
            positions={line}
            color={colors.routeCasing}
            width={width + 2 * CASING_THICKNESS}
            zIndex={casingZIndex}
          />
          <Polyline
            positions={line}
            color={colors.trackColors[index]}
            width={width}
            zIndex={casingZIndex + 1}
          />
        </Fragment>
      ))}
      <LetterMarker
        index={index}
        defaultPosition={vertices.at(Math.floor(vertices.length * fraction))}
        mapCursor={mapCursor}
      />
    </>
  );
}

interface LetterMarkerProps extends Pick<
  ComparedTrackProps,
  'index' | 'mapCursor'
> {
  defaultPosition: LatLng | undefined;
}

function LetterMarker({
  index,
  defaultPosition,
  mapCursor,
}: LetterMarkerProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Marker } = useRuntime().mapRenderer;
  const { letter } = SESSION_SYMBOLS[index];
  const position =
    useStore(mapCursor, state => state.positionsBySeriesId[letter]) ??
    defaultPosition;

  return position === undefined ? null : (
    <Marker
      position={position}
      anchor={CENTER_ANCHOR}
      zIndex={zIndexes.positionDot}
      appearanceKey={colors.trackColors[index]}
      accessibilityLabel={t('sessions.compare.sessionName', { letter })}
    >
      <SessionLetter index={index} />
    </Marker>
  );
}
