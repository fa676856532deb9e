import { fireEvent, screen } from '@testing-library/react-native';
import { createRoute } from '../../test/factories/routes';
import { createRecordedSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import {
  CHART_WIDTH,
  dragAlongChart,
  getMapLines,
  getMarkerPosition,
  openSessionDetail,
  openSessionList,
  pressSessionRow,
} from '../../test/reviewActions';
import * as trackRepository from '../database/trackRepository';
import { lightPalette } from '../styles/colors';

const HEART_RATE_CHART = 'Heart rate over time';
const TRACK_END = { lat: 0, lng: 0.002698 };

const route = createRoute();
const climb = createRecordedSession(route, { movingDurationS: 100 }, index => ({
  hr: 80 + index,
  elevationM: Math.min(index, 50),
}));

function getMarkerPositions() {
  return screen.getAllByTestId('map-marker').map(getMarkerPosition);
}

function getChart(name: string) {
  return screen.getByRole('adjustable', { name });
}

describe('the track', () => {
  it('is broken at a pause', async () => {
    await openSessionDetail(
      createRecordedSession(route, {}, index => ({
        segmentIndex: Math.floor(index / 60),
      })),
    );

    expect(getMapLines(lightPalette.routeLine)).toHaveLength(2);
  });

  it('does not delay the statistics', async () => {
    jest
      .spyOn(trackRepository, 'readTrackBlocks')
      .mockReturnValueOnce(new Promise(() => undefined));

    await openSessionDetail(climb);

    expect(screen.getByLabelText('Duration 1:40')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Loading chart')).toHaveLength(2);
  });

  it('loads on a retry after a failed read', async () => {
    const { storage } = await openSessionList([climb]);
    storage.sqlite.run('ALTER TABLE trackBlocks RENAME TO unavailable');
    await pressSessionRow();
    storage.sqlite.run('ALTER TABLE unavailable RENAME TO trackBlocks');

    await pressControl('Try again');

    expect(getMapLines(lightPalette.routeLine)).toHaveLength(1);
  });
});

describe('missing data', () => {
  it('is explained for a session without a track', async () => {
    await openSessionDetail({ ...climb, track: [] });

    expect(screen.getByText(/no track to show/)).toBeOnTheScreen();
  });

  it('shows "—" and no chart for heart rate', async () => {
    await openSessionDetail(
      createRecordedSession(
        route,
        { avgHr: null, minHr: null, maxHr: null },
        () => ({ hr: null }),
      ),
    );

    expect(screen.getByLabelText('Average —')).toBeOnTheScreen();
    expect(screen.queryByLabelText(HEART_RATE_CHART)).toBeNull();
  });

  it('shows an explanation and no ascent for elevation', async () => {
    await openSessionDetail(
      createRecordedSession(route, {}, () => ({ elevationM: null })),
    );

    expect(screen.getByText(/No elevation was recorded/)).toBeOnTheScreen();
    expect(screen.queryByText('Ascent')).toBeNull();
  });
});

describe('dragging along a chart', () => {
  beforeEach(() => openSessionDetail(climb));

  it('shows the time and heart rate in a tooltip', () => {
    dragAlongChart(HEART_RATE_CHART, 'heartRate', CHART_WIDTH);

    expect(
      screen.getByText('1:40 · 180 bpm', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('selects the distance and elevation', () => {
    dragAlongChart('Elevation over distance', 'elevation', CHART_WIDTH);

    expect(getChart('Elevation over distance')).toHaveAccessibilityValue({
      text: '0.30 km · 50 m',
    });
  });

  it('marks the position on the map', () => {
    dragAlongChart(HEART_RATE_CHART, 'heartRate', CHART_WIDTH);

    expect(getMarkerPositions()).toContainEqual(TRACK_END);
  });

  it('removes the mark on release', () => {
    const releaseDrag = dragAlongChart(
      HEART_RATE_CHART,
      'heartRate',
      CHART_WIDTH,
    );

    releaseDrag();

    expect(getMarkerPositions()).not.toContainEqual(TRACK_END);
  });

  it('does not re-render the map', () => {
    const mapProps = screen.getByTestId('map').props;

    dragAlongChart(HEART_RATE_CHART, 'heartRate', CHART_WIDTH);

    expect(screen.getByTestId('map').props).toBe(mapProps);
  });
});

describe('a screen reader', () => {
  it.each([
    ['increment', '0:06 · 86 bpm'],
    ['decrement', '0:00 · 80 bpm'],
  ])(
    'moves from the start of a chart by %s to "%s"',
    async (actionName, text) => {
      await openSessionDetail(climb);

      fireEvent(getChart(HEART_RATE_CHART), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(getChart(HEART_RATE_CHART)).toHaveAccessibilityValue({ text });
    },
  );
});
