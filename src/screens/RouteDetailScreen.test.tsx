import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone } from '../../test/createTestPhone';
import { createRoute } from '../../test/factories/routes';
import { createSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import { renderPhoneApp } from '../../test/renderPhoneApp';
import type { Session } from '../domain/sessions/types';

const route = createRoute({ name: 'River Run' });

async function openRouteDetail(sessionOverrides: Partial<Session>[] = []) {
  const sessions = sessionOverrides.map(overrides => ({
    session: createSession(route, overrides),
    route,
    track: [],
  }));
  const phone = await createTestPhone({ routes: [route], sessions });
  await renderPhoneApp(phone);
  await pressControl(/River Run/);
  return phone;
}

async function selectSessions(sessionCount: number) {
  const checkboxes = await screen.findAllByRole('checkbox');
  checkboxes
    .slice(0, sessionCount)
    .forEach(checkbox => fireEvent.press(checkbox));
}

describe('the route', () => {
  it('shows the lowest route time as its best time', async () => {
    await openRouteDetail([{ routeDurationS: 540 }, { routeDurationS: 580 }]);

    expect(screen.getByLabelText('Best time 9:00')).toBeOnTheScreen();
  });

  it('waits to be sent while the watch is out of range', async () => {
    await openRouteDetail();

    await pressControl('Send to watch');

    expect(screen.getByRole('status')).toHaveTextContent('Waiting to send');
    expect(
      screen.getByText('The route will be sent when your watch is nearby.'),
    ).toBeOnTheScreen();
  });

  it('can be sent again after it is removed from the watch', async () => {
    await openRouteDetail();
    await pressControl('Send to watch');

    await pressControl('More actions');
    await pressControl('Remove from watch');

    expect(
      screen.getByRole('button', { name: 'Send to watch' }),
    ).toBeOnTheScreen();
  });

  it.each([
    { nameLength: 20, fontSize: 23 },
    { nameLength: 60, fontSize: 17 },
  ])(
    'has a name of $nameLength characters in size $fontSize',
    async ({ nameLength, fontSize }) => {
      const name = 'n'.repeat(nameLength);
      await renderPhoneApp(
        await createTestPhone({ routes: [createRoute({ name })] }),
      );

      await pressControl(new RegExp(name));

      expect(screen.getByRole('heading', { name })).toHaveStyle({ fontSize });
    },
  );

  it('is hidden from screen readers behind its menu', async () => {
    await openRouteDetail();

    await pressControl('More actions');

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('opens its copy after Duplicate', async () => {
    await openRouteDetail();

    await pressControl('More actions');
    await pressControl('Duplicate');

    expect(
      await screen.findByRole('heading', { name: 'River Run copy' }),
    ).toBeOnTheScreen();
  });

  it('is exported through the share sheet', async () => {
    const phone = await openRouteDetail();

    await pressControl('More actions');
    await pressControl('Export route as GPX');

    expect(
      await phone.fileSystem.readText(phone.shareSheet.sharedFiles[0].uri),
    ).toContain('<name>River Run</name>');
  });

  it('shows "Storage full" when it cannot be queued for the watch', async () => {
    const phone = await openRouteDetail();
    phone.storage.writeError = new Error('database or disk is full');

    await pressControl('Send to watch');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });
});

describe('the Sessions list', () => {
  it('has an empty state', async () => {
    await openRouteDetail();

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it('shows the distance and average heart rate beside the duration', async () => {
    await openRouteDetail([
      { movingDurationS: 761, distanceM: 2690, avgHr: 158 },
    ]);

    expect(
      await screen.findByRole('button', { name: /12:41/ }),
    ).toHaveTextContent(/2\.69 km · 158 bpm/);
  });

  it.each([
    ['Best', /10:00/],
    ['Partial', /1:40/],
  ])('gives one session the %s badge', async (badgeLabel, expectedDuration) => {
    await openRouteDetail([
      { movingDurationS: 700 },
      { movingDurationS: 600 },
      { movingDurationS: 100, routeDurationS: null },
    ]);

    expect(
      await screen.findByRole('button', { name: new RegExp(badgeLabel) }),
    ).toHaveTextContent(expectedDuration);
  });

  it('names the route time in the Best badge', async () => {
    await openRouteDetail([{ movingDurationS: 1300, routeDurationS: 988 }]);

    expect(await screen.findByText('Best 16:28')).toBeOnTheScreen();
  });

  it('adds the start time only to sessions that share a date', async () => {
    await openRouteDetail([
      { startAt: '2027-01-08T10:15:00.000Z' },
      { startAt: '2027-01-08T07:15:00.000Z' },
      { startAt: '2027-01-05T07:15:00.000Z' },
    ]);

    expect(
      await screen.findAllByRole('checkbox', { name: /:15/ }),
    ).toHaveLength(2);
  });

  it('offers no comparison for one selected session', async () => {
    await openRouteDetail([{}, {}]);

    await selectSessions(1);

    expect(
      screen.queryByRole('button', { name: /^Compare/ }),
    ).not.toBeOnTheScreen();
  });

  it('refuses a fifth selection and says why', async () => {
    await openRouteDetail([{}, {}, {}, {}, {}]);

    await selectSessions(5);

    expect(
      screen.getByText('You can compare up to 4 sessions'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Compare 4 sessions' }),
    ).toBeOnTheScreen();
  });
});
