import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { Platform, TextInput } from 'react-native';
import { Button, OverlayHost, SearchBox, Stepper, Text, TextField, TextSheet } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { provideServices, type Services } from '../../../services';

provideServices(fakeFeedback() as unknown as Services);
jest.useFakeTimers();

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const field = () => screen.getByLabelText('Balance');
const type = (text: string) => fireEvent.changeText(field(), text);

function Balance(props: Partial<ComponentProps<typeof Stepper>>) {
  const [value, setValue] = useState(2);
  return (
    <>
      <Stepper label="Balance" min={-10} max={10} value={value} onChange={setValue} {...props} />
      <Text>Kept {value}</Text>
      <Button label="Flip" onPress={() => setValue(-value)} />
    </>
  );
}

describe('a stepper', () => {
  test.each(['-3', '−3', ' – 3 ', '－３'])('reads %j as -3', (text) => {
    render(<Balance />);
    type(text);
    expect(screen.getByText('Kept -3')).toBeOnTheScreen();
  });

  test('keeps its old value, and says why, when typing runs out of range', () => {
    render(<Balance />);
    type('9');
    type('99');
    expect(screen.getByText('Kept 2')).toBeOnTheScreen();
    expect(screen.getByText('Balance must be from -10 to 10.')).toBeOnTheScreen();
    press('Increase Balance');
    expect(field()).toHaveDisplayValue('3');
    expect(screen.queryByText(/must be/)).toBeNull();
  });

  test('drops bad text for good, and says so, when a value from outside replaces it', () => {
    const onProblem = jest.fn();
    render(<Balance onProblem={onProblem} />);
    type('99');
    expect(onProblem).toHaveBeenLastCalledWith('Balance must be from -10 to 10.');
    press('Flip');
    expect(onProblem).toHaveBeenLastCalledWith(null);
    press('Flip');
    expect(field()).toHaveDisplayValue('2');
  });

  test('counts taps that all come before a render', () => {
    render(<Balance />);
    act(() => [1, 2, 3].forEach(() => press('Increase Balance')));
    expect(screen.getByText('Kept 5')).toBeOnTheScreen();
  });

  test('opens a keypad of digits, with a minus where it needs one', () => {
    render(<Balance min={0} />);
    expect(field()).toHaveProp('keyboardType', 'numeric');
    render(<Balance />);
    expect(field()).toHaveProp('keyboardType', Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
  });
});

function Words({ as: Field, ...props }: { as: typeof SearchBox; takesList?: boolean }) {
  const [text, setText] = useState('2');
  return <Field label="Balance" value={text} onChangeText={setText} {...props} />;
}

describe.each([
  ['a text field', () => <Words as={TextField} />],
  ['a field for lists', () => <Words as={TextField} takesList />],
  ['a search box', () => <Words as={SearchBox} />],
  ['a stepper', () => <Balance />],
])('%s', (_, draw) => {
  test.each([
    ['1 MB', 'word '.repeat(200_000)],
    ['50,000 accents', `a${'\u0301'.repeat(50_000)}`],
    ['1,000 accents', `a${'\u0301'.repeat(1000)}`],
  ])('refuses %s, and keeps what was typed', (__, pasted) => {
    render(draw());
    // The system cuts a paste at `maxLength`, or an emoji's length short of it.
    type(`2${pasted}`.slice(0, field().props.maxLength - 11));
    expect(field()).toHaveDisplayValue('2');
    expect(screen.getByText(/too much text/)).toBeOnTheScreen();
    type('3');
    expect(field()).toHaveDisplayValue('3');
    expect(screen.queryByText(/too much text/)).toBeNull();
  });
});

test('a field for lists takes 68 rows of a spreadsheet', () => {
  const row = [
    'Bartholomew Woolsley',
    'bartholomew.woolsley@example.org',
    '+44 20 7946 0958',
    'Arrives late',
  ];
  const list = `${row.join('\t')}\n`.repeat(68);
  render(<Words as={TextField} takesList />);
  type(list.slice(0, field().props.maxLength));
  expect(field()).toHaveProp('value', list);
});

test('a text sheet is focused by a call, the only way in which iOS selects the suggestion', () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  render(<TextSheet title="Save" label="Balance" initial="Friday" onSave={() => null} onClose={() => {}} />, {
    wrapper: OverlayHost,
  });
  expect(focus).toHaveBeenCalledTimes(1);
  expect(field()).toHaveProp('selectTextOnFocus', true);
  expect(field()).not.toHaveProp('autoFocus');
});
