import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, OverlayHost, Sheet, Stepper, Text } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { provideServices, type Services } from '../../../services';

const feedback = fakeFeedback();
provideServices(feedback as unknown as Services);
jest.useFakeTimers();

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function Opener({ depth }: { depth: number }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${depth}`} onPress={() => setOpen(true)} />
      <Sheet open={open} title={`Sheet ${depth}`} onClose={() => setOpen(false)}>
        <Opener depth={depth + 1} />
      </Sheet>
    </>
  );
}

test('Back closes only the top sheet, which hides all beneath it from a screen reader', () => {
  const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
  render(<Opener depth={1} />, { wrapper: OverlayHost });
  press('Open 1');
  press('Open 2');
  expect(titles()).toEqual(['Sheet 2']);
  act(feedback.pressBack);
  expect(titles()).toEqual(['Sheet 1']);
  act(feedback.pressBack);
  expect(titles()).toEqual([]);
});

describe('a stepper', () => {
  function Balance() {
    const [value, setValue] = useState(2);
    return (
      <>
        <Stepper label="Balance" min={-10} max={10} value={value} onChange={setValue} />
        <Text>Kept {value}</Text>
      </>
    );
  }
  const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Balance'), text);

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
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('3');
    expect(screen.queryByText(/must be/)).toBeNull();
  });
});
