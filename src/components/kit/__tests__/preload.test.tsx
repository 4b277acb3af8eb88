import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, OverlayHost, Preload, Sheet, Text } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { provideServices, type Services } from '../../../services';
import { noteThumb } from '../idleWork';

const feedback = fakeFeedback();
provideServices(feedback as unknown as Services);
jest.useFakeTimers();

const FOCUSED = { isFocused: () => true, addListener: () => () => {} };
const [mounted, closed] = [jest.fn(), jest.fn()];
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const rest = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(jest.clearAllMocks);

function Counter() {
  const [count, setCount] = useState(0);
  useEffect(() => void mounted(), []);
  return <Button label={`Count ${count}`} onPress={() => setCount(count + 1)} />;
}

function Opener({ children }) {
  const [open, setOpen] = useState(false);
  closed.mockImplementation(() => setOpen(false));
  return (
    <NavigationContext value={FOCUSED}>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Preload open={open}>
        <Sheet title="Sheet" onClose={closed}>
          {children}
        </Sheet>
      </Preload>
    </NavigationContext>
  );
}

function draw(body = <Counter />) {
  render(
    <ErrorBoundary fallback={<Text>Crashed</Text>}>
      <OverlayHost>
        <Opener>{body}</Opener>
      </OverlayHost>
    </ErrorBoundary>,
  );
}

test('a preloaded sheet is out of reach, covers nothing and ignores Back, and is shown without a second mount', async () => {
  draw();
  await rest();
  expect(mounted).toHaveBeenCalledTimes(1);
  expect(screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Open']);
  act(feedback.pressBack);
  expect(closed).not.toHaveBeenCalled();
  press('Open');
  expect(screen.getByText('Count 0')).toBeVisible();
  expect(mounted).toHaveBeenCalledTimes(1);
});

test('closing a sheet starts it afresh, and it is preloaded again only after a while', async () => {
  draw();
  await rest();
  for (const name of ['Open', 'Count 0', 'Close']) press(name);
  await rest();
  expect(mounted).toHaveBeenCalledTimes(1);
  await rest(2000);
  expect(mounted).toHaveBeenCalledTimes(2);
  press('Open');
  expect(screen.getByText('Count 0')).toBeVisible();
});

test('nothing is begun while a thumb is down', async () => {
  draw();
  noteThumb(true);
  await rest();
  expect(mounted).not.toHaveBeenCalled();
  noteThumb(false);
  await rest();
  expect(mounted).toHaveBeenCalledTimes(1);
});

test('a sheet that crashes out of sight does no harm until it is opened', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = jest.fn(() => {
    throw new Error('Broken');
  });
  draw(<Broken />);
  await rest();
  expect(Broken).toHaveBeenCalled();
  press('Open');
  expect(screen.getByText('Crashed')).toBeVisible();
  logged.mockRestore();
});
