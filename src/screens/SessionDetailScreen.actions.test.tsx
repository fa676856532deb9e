import { screen } from '@testing-library/react-native';
import { createRoute } from '../../test/factories/routes';
import { createRecordedSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import { openSessionDetail } from '../../test/reviewActions';

const recordedSession = createRecordedSession(createRoute());

describe('Export GPX', () => {
  it('shows progress until the share sheet closes', async () => {
    const { shareSheet } = await openSessionDetail(recordedSession);
    jest
      .spyOn(shareSheet, 'shareFile')
      .mockReturnValue(new Promise(() => undefined));

    await pressControl('Export GPX');

    expect(screen.getByRole('button', { name: 'Exporting…' })).toBeBusy();
  });

  it('is also offered above the map', async () => {
    const { shareSheet } = await openSessionDetail(recordedSession);

    await pressControl('Share as GPX');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });

  it('confirms a shared file', async () => {
    await openSessionDetail(recordedSession);

    await pressControl('Export GPX');

    expect(screen.getByRole('alert')).toHaveTextContent('GPX exported');
  });

  it('shows no message when the share sheet is cancelled', async () => {
    const { shareSheet } = await openSessionDetail(recordedSession);
    shareSheet.result = 'cancelled';

    await pressControl('Export GPX');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows "Storage full" when the file cannot be written', async () => {
    const { fileSystem } = await openSessionDetail(recordedSession);
    fileSystem.writeError = new Error('ENOSPC');

    await pressControl('Export GPX');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('returns to a list without the session', async () => {
    await openSessionDetail(recordedSession);

    await pressControl('Delete');
    await pressControl('Delete session');

    expect(screen.getByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('keeps the session on Cancel', async () => {
    await openSessionDetail(recordedSession);

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Duration 10:00')).toBeOnTheScreen();
  });

  it('keeps the session and shows "Storage full" when the write fails', async () => {
    const { storage } = await openSessionDetail(recordedSession);
    storage.writeError = new Error('database or disk is full');

    await pressControl('Delete');
    await pressControl('Delete session');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration 10:00')).toBeOnTheScreen();
  });
});

describe('Save as route', () => {
  it('opens a preview of the new route', async () => {
    await openSessionDetail(recordedSession);

    await pressControl('Save as route');

    expect(
      await screen.findByRole('button', { name: 'Save route' }),
    ).toBeOnTheScreen();
  });

  it('is not offered without a track', async () => {
    await openSessionDetail({ ...recordedSession, track: [] });

    expect(screen.queryByRole('button', { name: 'Save as route' })).toBeNull();
  });
});
