import { act, screen } from '@testing-library/react-native';
import { createTestWatch, type TestWatch } from '../../../test/createTestWatch';
import { createRoute } from '../../../test/factories/routes';
import { renderWatchApp } from '../../../test/renderWatchApp';

it('asks for a route when the watch has none', async () => {
  await renderWatchApp(await createTestWatch());

  expect(screen.getByText('Send a route from your phone')).toBeOnTheScreen();
});

it('sorts the routes by name, ignoring case and accents', async () => {
  const routes = ['Zoo', 'Étang', 'alder'].map(name => createRoute({ name }));

  await renderWatchApp(await createTestWatch({ routes }));

  const [first, second, third] = screen.getAllByRole('button');
  expect(first).toHaveAccessibleName('alder, 1.11 km');
  expect(second).toHaveAccessibleName('Étang, 1.11 km');
  expect(third).toHaveAccessibleName('Zoo, 1.11 km');
});

it('shows distances in the unit that the phone set', async () => {
  await renderWatchApp(
    await createTestWatch({ routes: [createRoute()], unit: 'mi' }),
  );

  expect(screen.getByText('0.69 mi')).toBeOnTheScreen();
});

describe('when ten routes arrive 20 ms apart on a watch with 100 routes', () => {
  async function receiveRoutes(watch: TestWatch) {
    for (let index = 0; index < 10; index += 1) {
      await watch.watchLink.receiveMessage({
        type: 'route.upsert',
        messageId: `message-${index}`,
        queuedAt: '2027-01-09T07:00:00.000Z',
        route: createRoute({ name: `Alder ${9 - index}` }),
        bestProgressProfile: null,
      });
      await act(() => jest.advanceTimersByTimeAsync(20));
    }
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  async function renderPicker() {
    const routes = Array.from({ length: 100 }, () => createRoute());
    const watch = await createTestWatch({ routes });
    await renderWatchApp(watch);
    return watch;
  }

  it('reads the list once', async () => {
    const watch = await renderPicker();
    const prepare = jest.spyOn(watch.storage.sqlite, 'prepare');

    await receiveRoutes(watch);

    expect(
      prepare.mock.calls.filter(([sql]) =>
        sql.includes('ORDER BY normalizedName'),
      ),
    ).toHaveLength(1);
  });

  it('shows the last of them', async () => {
    await receiveRoutes(await renderPicker());

    expect(screen.getByText('Alder 0')).toBeOnTheScreen();
  });
});
