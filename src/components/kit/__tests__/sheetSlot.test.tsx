import { act, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Button, OverlayHost, Sheet, SheetSlot, Text, useSheetSwitch } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { click, touch } from '../../../../test/fingers';
import { provideServices, type Services } from '../../../services';

provideServices(fakeFeedback() as unknown as Services);
jest.useFakeTimers();

const mounted = jest.fn();
const rest = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name: string) => screen.getByRole('button', { name });
const drawn = () => screen.queryAllByText(/^About/, { includeHiddenElements: true }).length;
let clock = 0;
const land = (name: string) => touch(button(name), { at: (clock += 5000) });

function About({ name }) {
  const [first] = useState(name);
  useEffect(() => void mounted(), []);
  return <Text>About {first}</Text>;
}

function Openers() {
  const sheet = useSheetSwitch<string>();
  return (
    <OverlayHost>
      <Button label="Ann" {...sheet.opening('Ann')} />
      <Button label="Bob" onPress={() => sheet.open('Bob')} />
      <SheetSlot of={sheet}>
        {(name) => (
          <Sheet title="Sheet" onClose={sheet.close}>
            <About name={name} />
          </Sheet>
        )}
      </SheetSlot>
    </OverlayHost>
  );
}

beforeEach(() => {
  mounted.mockClear();
  render(<Openers />);
});

test.each([50, 400])(
  'a touch of %i ms mounts the sheet out of sight, and its lift only shows it',
  async (ms) => {
    const thumb = land('Ann');
    expect(drawn()).toBe(0);
    await rest(ms);
    expect([drawn(), screen.queryByText('About Ann')]).toEqual([1, null]);
    thumb.lift();
    await rest(500);
    expect(screen.getByText('About Ann')).toBeVisible();
    expect(mounted).toHaveBeenCalledTimes(1);
  },
);

test('a touch that becomes a scroll leaves no sheet', async () => {
  const thumb = land('Ann');
  await rest(50);
  thumb.cancel();
  await rest(500);
  expect(drawn()).toBe(0);
});

test('a sheet keeps nothing of the one that a thumb has just slid off', async () => {
  const first = land('Ann');
  await rest(20);
  first.cancel();
  land('Bob').lift();
  await rest(500);
  expect(screen.getByText('About Bob')).toBeVisible();
});

test('a tap that is over within a frame prepares nothing afterwards', async () => {
  land('Ann').lift();
  click(button('Close'));
  await rest(50);
  expect(mounted).toHaveBeenCalledTimes(1);
});
