import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState } from 'react-native';
import { fakeFeedback } from '../../../../../test/fakeFeedback';
import { Icon } from '../../../../components/kit';
import { provideServices } from '../../../../services';
import { withStill } from '../../../../services/scanning/stills';
import { Viewfinder } from '../Viewfinder';

jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    render() {
      return null;
    }
  },
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('../../../../services/scanning/stills', () => ({ withStill: jest.fn(async () => 'jpeg') }));

const CodeDecoder = () => null;
const decoder = () => screen.UNSAFE_getByType(CodeDecoder).props;
const camera = () => screen.UNSAFE_queryByType(CameraView);

async function openViewfinder(onCodes, lens) {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  provideServices({ ...fakeFeedback(), CodeDecoder });
  render(
    <Viewfinder
      ref={lens}
      access={{ state: 'granted' }}
      subject="card"
      confirmation={null}
      onCodes={onCodes}
    />,
  );
  await act(async () => {});
  fireEvent(screen.UNSAFE_getByType(Icon), 'layout', {
    nativeEvent: { layout: { width: 360, height: 270 } },
  });
}

it('takes no still before the camera is ready, nor in the background', async () => {
  const lens = { current: null };
  await openViewfinder(null, lens);
  expect(await lens.current.capture(jest.fn())).toBeNull();
  expect(screen.UNSAFE_queryByType(CodeDecoder)).toBeNull();
  expect(withStill).not.toHaveBeenCalled();
  fireEvent(camera(), 'cameraReady');
  expect(await decoder().takeStill()).toBe('jpeg');

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(camera()).toBeNull();
});

it('hands over a Micro QR card once for each time that it is shown', async () => {
  const onCodes = jest.fn(() => true);
  await openViewfinder(onCodes);
  fireEvent(camera(), 'cameraReady');
  for (const pause of [2000, 2000, 4000, 100]) {
    decoder().onCode('1042');
    jest.advanceTimersByTime(pause);
  }
  expect(onCodes.mock.calls).toEqual([[[{ text: '1042' }]], [[{ text: '1042' }]]]);
});

it('takes neither of two cards when one goes unread for a frame', async () => {
  const onCodes = jest.fn((codes) => codes.length === 1);
  await openViewfinder(onCodes);
  for (const frame of [['a', 'b'], ['a'], ['a', 'b'], ['b'], ['b'], ['b']]) {
    for (const data of frame) camera().props.onBarcodeScanned({ data });
    jest.advanceTimersByTime(300);
  }
  expect(onCodes.mock.calls.map(([codes]) => codes.map(({ text }) => text).join())).toEqual([
    'a,b',
    'a,b',
    'b',
  ]);
});
