import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { ThemeProvider } from '@/theme/ThemeProvider';

test.each([
  [1.5, 24],
  [3.1, 32],
])('at a system font scale of %d, body text is %d and is not scaled again', (fontScale, size) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text>Span</Text>, { wrapper: ThemeProvider });
  expect(screen.getByText('Span')).toHaveStyle({ fontSize: size });
  expect(screen.getByText('Span')).toHaveProp('allowFontScaling', false);
});

test('a field keeps fast typing when its value comes back late, and still takes a new one', () => {
  const field = (value: string) => (
    <NumberField label="Span" unit="m" value={value} onChangeText={() => {}} />
  );
  render(field(''));
  const input = screen.getByLabelText('Span (m)');
  for (const typed of ['1', '12', '125']) fireEvent.changeText(input, typed);

  for (const echo of ['1', '125']) {
    screen.rerender(field(echo));
    expect(input).toHaveDisplayValue('125');
  }
  screen.rerender(field('12'));
  expect(input).toHaveDisplayValue('12');
});

test.each([
  ['2.5', '-2.5'],
  ['-2.5', '2.5'],
])('the sign key turns %s into %s', (value, flipped) => {
  const onChangeText = jest.fn();
  render(<NumberField signed label="Moment" value={value} onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Change sign' }));
  expect(onChangeText).toHaveBeenCalledWith(flipped);
});
