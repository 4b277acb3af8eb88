import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { HoldButton } from '..';
import { fakeFeedback } from '../../../../test/fakeFeedback';
import { click, touch } from '../../../../test/fingers';
import { provideServices, type Services } from '../../../services';

provideServices(fakeFeedback() as unknown as Services);
jest.useFakeTimers();

const button = () => screen.getByRole('button');
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const leaveApp = () => act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('inactive'));
const activate = () => (Platform.OS === 'ios' ? fireEvent(button(), 'accessibilityTap') : click(button()));

let heard: boolean[];
beforeEach(() => {
  heard = [];
  render(<HoldButton label="Hold to show" onHold={(held) => heard.push(held)} />);
});

type Finger = NonNullable<ReturnType<typeof touch>>;

describe.each([50, 5000])('a hold of %i ms', (ms) => {
  test.each([
    ['the thumb lifts', (finger: Finger) => finger.lift()],
    ['the system cancels the touch', (finger: Finger) => finger.cancel()],
    ['the app is left', leaveApp],
    ['the button goes', () => screen.unmount()],
  ])('ends when %s', (_, end) => {
    const finger = touch(button(), { at: 0 })!;
    pass(ms);
    expect(heard).toEqual([true]);
    end(finger);
    pass(130);
    expect(heard).toEqual([true, false]);
  });
});

test('a screen reader turns it on and off, and leaving the app turns it off', () => {
  activate();
  expect(button()).toBeExpanded();
  expect(button()).toHaveAccessibleName('Holding…');
  activate();
  expect(button()).toHaveAccessibleName('Hold to show');
  activate();
  leaveApp();
  expect(heard).toEqual([true, false, true, false]);
});
