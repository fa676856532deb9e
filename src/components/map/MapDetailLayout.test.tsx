import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressSystemBack } from '../../../test/editorActions';
import { createRoute } from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import { renderWithMap } from '../../../test/renderWithMap';
import { MapDetailLayout } from './MapDetailLayout';

async function renderExpandedLayout() {
  const onBack = jest.fn();
  const { phone } = await renderWithMap(
    <MapDetailLayout
      fitPositions={createRoute().points}
      mapContent={null}
      onBack={onBack}
    >
      <Text>Details</Text>
    </MapDetailLayout>,
  );
  await pressControl('Expand map');
  return { phone, onBack };
}

it('hides the content while the map is expanded', async () => {
  await renderExpandedLayout();

  expect(screen.queryByText('Details')).toBeNull();
});

it('collapses the map on the system back action', async () => {
  const { phone } = await renderExpandedLayout();

  pressSystemBack(phone);

  expect(screen.getByText('Details')).toBeVisible();
});

it('collapses the map on the first press of Back', async () => {
  const { onBack } = await renderExpandedLayout();

  await pressControl('Back');

  expect(screen.getByText('Details')).toBeVisible();
  expect(onBack).not.toHaveBeenCalled();
});

it('leaves the screen on the second press of Back', async () => {
  const { onBack } = await renderExpandedLayout();

  await pressControl('Back');
  await pressControl('Back');

  expect(onBack).toHaveBeenCalledTimes(1);
});

it('shows the chosen layer', async () => {
  await renderExpandedLayout();
  await pressControl('Map layers');

  await pressControl('Satellite', 'radio');

  expect(screen.getByTestId('map')).toHaveProp('layer', 'satellite');
});
