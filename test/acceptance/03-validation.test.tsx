import { screen } from '@testing-library/react-native';
import { openBlankEditor, readStoredRoutes, tapMap } from '../editorActions';
import { pressControl } from '../pressControl';

it('blocks saving one point and says that at least two are needed', async () => {
  const phone = await openBlankEditor();
  tapMap({ lat: 0, lng: 0 });

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least two points/);
  expect(await readStoredRoutes(phone)).toEqual([]);
});
