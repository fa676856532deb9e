import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { RecordedSession } from '../src/domain/sessions/types';
import type {
  MapMarkerProps,
  MapPolylineProps,
} from '../src/services/MapRenderer';
import { createTestPhone, type PhoneData } from './createTestPhone';
import { pressControl } from './pressControl';
import { renderPhoneApp } from './renderPhoneApp';

export const CHART_WIDTH = 300;

/** Launches the app on Route detail. By default the route equals the first session's copy. */
export async function openSessionList(
  sessions: RecordedSession[],
  data: PhoneData = {},
) {
  const { routes = [sessions[0].route] } = data;
  const phone = await createTestPhone({ ...data, routes, sessions });
  await renderPhoneApp(phone);
  await pressControl(new RegExp(routes[0].name));
  return phone;
}

/** Opens the session that `createSession` dates by default. */
export function pressSessionRow() {
  return pressControl(/Jan 9|9 Jan/);
}

export async function openSessionDetail(
  recordedSession: RecordedSession,
  data?: PhoneData,
) {
  const phone = await openSessionList([recordedSession], data);
  await pressSessionRow();
  return phone;
}

export async function compareListedSessions() {
  for (const checkbox of await screen.findAllByRole('checkbox')) {
    fireEvent.press(checkbox);
  }
  await pressControl(/^Compare \d sessions$/);
}

export async function openComparison(
  sessions: RecordedSession[],
  data?: PhoneData,
) {
  await openSessionList(sessions, data);
  await compareListedSessions();
}

/** The positions of each line that the visible map draws in `color`. */
export function getMapLines(color: string) {
  return screen
    .getAllByTestId('map-polyline')
    .map(polyline => polyline.props as MapPolylineProps)
    .filter(line => line.color === color)
    .map(line => line.positions.map(({ lat, lng }) => ({ lat, lng })));
}

export function getMarkerPosition(marker: ReactTestInstance) {
  const { lat, lng } = (marker.props as MapMarkerProps).position;
  return { lat, lng };
}

/** Drags to `x` and keeps the finger down. Returns a function that lifts it. */
export function dragAlongChart(
  chartName: string,
  firstSeriesId: string,
  x: number,
) {
  fireEvent(screen.getByRole('adjustable', { name: chartName }), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  const drag = createGestureController(`${firstSeriesId}-chart-drag`);
  act(() => {
    drag.begin();
    drag.activate({ x });
  });
  return () => act(() => drag.end());
}
