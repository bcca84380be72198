import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, Platform, TextInput } from 'react-native';
import { InputField } from '@/components/calculations/form/InputField';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { useFocusInView } from '@/components/useFocusInView';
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

test.each([
  [{ value: 'B1' }, undefined, false],
  [{ value: 6, min: 0 }, 'decimal', false],
  [{ value: 6, min: -20 }, 'decimal', true],
])('the input %j gets a keypad that can type it', (declared, inputMode, hasSignKey) => {
  const input = { key: 'x', label: 'X', unit: '', group: 'Beam', ...declared };
  render(<InputField field={input} text="" onType={() => {}} />);
  expect(screen.getByLabelText('X').props.inputMode).toBe(inputMode);
  expect(screen.queryByLabelText('Change sign') !== null).toBe(hasSignKey);
});

test('iOS scrolls to a focused field that the keyboard has covered, and to no other', () => {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useFocusInView(scrollTo));
  result.current.frame.current = {} as any;

  for (const top of [100, 600]) {
    const measureLayout = (_content, measured) => measured(0, top, 300, 70);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as any);
    for (const height of [700, 400])
      result.current.onLayout({ nativeEvent: { layout: { height } } } as any);
  }
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[318]] : []);
});
