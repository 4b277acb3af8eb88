import { phoneFeedback } from '../phone';

const mockCovered: boolean[] = [];

jest.mock('expo-screen-capture', () => {
  const cover = async () => mockCovered.push(true);
  const uncover = async () => mockCovered.push(false);
  return {
    enableAppSwitcherProtectionAsync: cover,
    disableAppSwitcherProtectionAsync: uncover,
    preventScreenCaptureAsync: cover,
    allowScreenCaptureAsync: uncover,
  };
});
jest.mock('../alarm', () => ({ createAlarm: jest.fn() }));
jest.mock('../sound', () => ({ createSound: jest.fn() }));

const settled = () => new Promise((resolve) => setTimeout(resolve));

test('the app switcher stays covered until the last screen with secrets has gone', async () => {
  const { display } = phoneFeedback();
  const leaveSetUp = display.hideFromAppSwitcher();
  const leaveBoard = display.hideFromAppSwitcher();
  leaveSetUp();
  await settled();
  expect(mockCovered).toEqual([true]);
  leaveBoard();
  await settled();
  expect(mockCovered).toEqual([true, false]);
});
