import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { ThemeProvider } from './ThemeProvider';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)(
  'with preference %s, sets the native color scheme to %s',
  (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    render(<ThemeProvider preference={preference}>{null}</ThemeProvider>);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
