import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  drawShortRoute,
  openBlankEditor,
  openRouteEditor,
  pressSystemBack,
  saveAndReadRoute,
  typeText,
} from '../../../test/editorActions';
import { createRoute } from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';

async function openTagSheet(tags: string[]) {
  const phone = await openRouteEditor(createRoute({ tags }));
  await pressControl(/^Tags/);
  return phone;
}

it('adds a typed tag without its surrounding spaces', async () => {
  await openTagSheet([]);
  await typeText('New tag', ' coast ');

  await pressControl('Add');

  expect(screen.getByLabelText('Remove tag coast')).toBeOnTheScreen();
});

it('keeps a typed tag when the sheet is dismissed', async () => {
  const phone = await openTagSheet(['run']);
  await typeText('New tag', 'coast');

  pressSystemBack(phone);

  expect((await saveAndReadRoute(phone))?.tags).toEqual(['run', 'coast']);
});

it('removes a tag', async () => {
  const phone = await openTagSheet(['run', 'coast']);

  await pressControl('Remove tag run');
  await pressControl('Done');

  expect((await saveAndReadRoute(phone))?.tags).toEqual(['coast']);
});

it('suggests the tags of other routes', async () => {
  const routes = [createRoute({ tags: ['coast'] })];
  const phone = await openBlankEditor(await createTestPhone({ routes }));
  drawShortRoute();
  await pressControl(/^Tags/);

  await pressControl('Add tag coast');
  await pressControl('Done');

  expect((await saveAndReadRoute(phone))?.tags).toEqual(['coast']);
});

it('points out a tag that differs only in case', async () => {
  await openTagSheet(['run']);

  await typeText('New tag', 'RUN');

  expect(screen.getByRole('alert')).toHaveTextContent(/already has that tag/);
});

it('replaces the field with the limit at 20 tags', async () => {
  await openTagSheet(Array.from({ length: 20 }, (_, index) => `tag ${index}`));

  expect(screen.getByText(/at most 20 tags/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('New tag')).not.toBeOnTheScreen();
});
