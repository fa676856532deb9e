import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { CompareColumns, CompareTable } from './CompareTable';

it.each([
  { fontScale: 1, placement: 'beside', textAlign: 'left' },
  { fontScale: 1.3, placement: 'above', textAlign: 'center' },
] as const)(
  'puts a label $placement three values at font scale $fontScale',
  ({ fontScale, textAlign }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(
      <CompareTable columnCount={3}>
        <CompareColumns label="Duration" cells={[]} />
      </CompareTable>,
    );

    expect(screen.getByText('Duration')).toHaveStyle({ textAlign });
  },
);
