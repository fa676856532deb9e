import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { renderWithMap } from '../../../test/renderWithMap';
import { AppMap } from './AppMap';
import type { AppMapCamera } from './useMapCamera';

/** 256 points wide at zoom 3. */
const LINE = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 45 },
];
const FIT_REGION = { lat: 0, lng: 22.5, zoom: 3 };
/** The line and a margin of 44 on each side. */
const FIT_WIDTH = 344;
const OTHER_REGION = { lat: 50, lng: 8, zoom: 14 };

function resizeMap(width: number) {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width, height: 600 } },
  });
}

it('fits the positions to its measured size', async () => {
  await renderWithMap(<AppMap fitPositions={LINE} />);

  resizeMap(FIT_WIDTH);

  expect(screen.getByTestId('map')).toHaveProp('region', FIT_REGION);
});

it('fits the positions inside the padding', async () => {
  await renderWithMap(
    <AppMap
      fitPositions={LINE}
      padding={{ top: 0, right: 60, bottom: 0, left: 40 }}
    />,
  );

  resizeMap(FIT_WIDTH + 100);

  expect(screen.getByTestId('map')).toHaveProp('region', FIT_REGION);
});

it('keeps a camera that the user moved when its size changes', async () => {
  await renderWithMap(<AppMap fitPositions={LINE} />);
  fireEvent(screen.getByTestId('map'), 'regionChange', OTHER_REGION);

  resizeMap(FIT_WIDTH);

  expect(screen.getByTestId('map')).toHaveProp('region', OTHER_REGION);
});

it('keeps a requested region when its size changes', async () => {
  const cameraRef = createRef<AppMapCamera>();
  await renderWithMap(<AppMap fitPositions={LINE} cameraRef={cameraRef} />);
  act(() => cameraRef.current?.moveToRegion(OTHER_REGION));

  resizeMap(FIT_WIDTH);

  expect(screen.getByTestId('map')).toHaveProp('region', OTHER_REGION);
});

it('fits again on request after the user moved the camera', async () => {
  const cameraRef = createRef<AppMapCamera>();
  await renderWithMap(<AppMap fitPositions={LINE} cameraRef={cameraRef} />);
  resizeMap(FIT_WIDTH);
  fireEvent(screen.getByTestId('map'), 'regionChange', OTHER_REGION);

  act(() => cameraRef.current?.fitPositions(LINE));

  expect(screen.getByTestId('map')).toHaveProp('region', FIT_REGION);
});
