// The entry that ships, with its real services, on a fresh install for each test. Import this first.
import { setAppState } from './fakes';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Vibration } from 'react-native';
import '../../index';
import { SCREENS_BY_TAB } from '../../src/navigation/routes';
import { saveNow } from '../../src/services/storage/saveQueue';
import { deleteAllData, openStores } from '../../src/stores/lifecycle';
import { speaker } from './fakes/audio';
import { camera } from './fakes/camera';
import { disk } from './fakes/disk';
import { navigation } from './fakes/navigation';
import { notifications } from './fakes/notifications';
import { pickers } from './fakes/pickers';
import { printer } from './fakes/printer';
import { resetStores } from './fakes/stores';
import { setDisplay, USUAL_DISPLAY } from './layout/display';
import { allBoxes, layOut } from './layout/yoga';

export { camera, disk, notifications, pickers, printer, speaker };

const [[App]] = jest.mocked(registerRootComponent).mock.calls;
let running = null;
let evenings = 0;

jest.useFakeTimers();

beforeEach(async () => {
  running = null;
  // A new evening each time, as the tap guard remembers when it was last tapped.
  jest.setSystemTime(new Date(2026, 0, ++evenings, 20));
  setAppState('active');
  setDisplay(USUAL_DISPLAY);
  resetStores();
  await disk.reset();
  await openStores();
  await deleteAllData();
  for (const fake of [camera, notifications, pickers, printer, speaker]) fake.reset();
  jest.mocked(Vibration.vibrate).mockClear();
});

const MOST_LAYOUT_PASSES = 10;
const FRAME_MS = 17;

/** Lays the app out and tells views their sizes, until none changes. Gives the root's box. */
async function settleLayout() {
  for (let pass = 0, last = '[]'; pass < MOST_LAYOUT_PASSES; pass++) {
    const root = layOut(screen.toJSON());
    const listeners = allBoxes(root).filter(({ props }) => props.onLayout);
    const layouts = JSON.stringify(listeners.map(({ layout }) => [layout.width, layout.height]));
    if (layouts === last) return root;
    last = layouts;
    await act(async () => {
      for (const { props, layout } of listeners) props.onLayout({ nativeEvent: { layout }, persist() {} });
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
  throw new Error('The layout never comes to rest.');
}

export async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  return settleLayout();
}

function stateOn(name: string, params?: object) {
  const tab = Object.keys(SCREENS_BY_TAB).find((it) => name in SCREENS_BY_TAB[it]);
  if (!tab) throw new Error(`No route is named ${name}.`);
  return { routes: [{ name: tab, state: { routes: [{ name, params }] } }] };
}

interface Launch {
  /** Works on the stores first. What it does is saved, and the app starts from that. */
  prepare?: () => unknown;
  /** Without one, the app opens where it would by itself. */
  route?: string;
  params?: object;
}

/** Starts the app, or starts it again. */
export async function launch({ prepare, route, params }: Launch = {}) {
  running?.unmount();
  if (prepare) {
    await prepare();
    await saveNow();
  }
  navigation.initialState = route && stateOn(route, params);
  running = render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return wait(500);
}

export const currentRoute = () => navigation.ref.getCurrentRoute().name;

/** Taps, then waits out the double-tap guard. */
export async function press(label: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
  return wait(500);
}

/** The phone is locked for this long, and the app is suspended: none of its timeouts fires. */
export async function lockFor(ms: number, beforeUnlock = () => {}) {
  await act(async () => setAppState('background'));
  jest.setSystemTime(Date.now() + ms);
  notifications.deliverDue();
  beforeUnlock();
  await act(async () => setAppState('active'));
  await wait(0);
}
