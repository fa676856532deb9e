import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './flushUpdates';

/** Presses the control and waits for the work that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}
