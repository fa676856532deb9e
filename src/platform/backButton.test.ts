import { BackHandler } from 'react-native';
import { backButton } from './backButton';

const remove = jest.fn();
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({ remove });

afterEach(() => {
  jest.clearAllMocks();
});

it('consumes the press that it passes to the handler', () => {
  const handler = jest.fn();
  backButton.interceptPress(handler);
  const pressBack = addEventListener.mock.calls[0][1] as () => boolean;

  const isConsumed = pressBack();

  expect(handler).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

it('returns the action to the navigator after unsubscribing', () => {
  const unsubscribe = backButton.interceptPress(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
