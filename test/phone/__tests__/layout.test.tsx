import { currentRoute, disk, launch, press, wait } from '../app';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SCREENS_BY_TAB } from '../../../src/navigation/routes';
import { sized } from '../../sized';
import { setDisplay, USUAL_DISPLAY } from '../layout/display';
import { layoutFaults } from '../layout/faults';
import { SCREENS } from '../layout/screens';

const COMPACT = { width: 360, height: 740, top: 24, bottom: 48 };
const SMALL = { width: 320, height: 568, top: 20, bottom: 0 };

// The two platforms draw nearly the same tree, so a plain run shares the text sizes out between them.
const SAMPLE = {
  ios: [USUAL_DISPLAY, { ...SMALL, fontScale: 2 }],
  android: [{ ...COMPACT, fontScale: 1.3 }],
};
const ALL = [USUAL_DISPLAY, COMPACT, SMALL].flatMap((size) =>
  [1, 1.3, 2].map((fontScale) => ({ ...size, fontScale })),
);

async function take(step) {
  if (typeof step !== 'function') {
    while (!screen.queryByLabelText(step) && screen.queryByLabelText('Read on')) await press('Read on');
    return press(step);
  }
  await act(async () => step());
  return wait(500);
}

test('every route is in the list of screens', () => {
  const routes = Object.values(SCREENS_BY_TAB).flatMap(Object.keys);
  expect(new Set(SCREENS.map(({ route }) => route))).toEqual(new Set(routes));
});

describe.each(sized({ quick: SAMPLE[Platform.OS], full: ALL }))(
  '$width×$height, text ×$fontScale',
  (display) => {
    beforeEach(() => setDisplay(display));

    for (const { steps = [], ...start } of SCREENS) {
      test(
        [start.route, start.prepare ?? [], ...steps]
          .flat()
          .map((it) => it.name ?? it)
          .join(', '),
        async () => {
          const faults = layoutFaults(await launch(start));
          expect(currentRoute()).toBe(start.route);
          for (const step of steps) faults.push(...layoutFaults(await take(step)));
          expect([...new Set(faults)]).toEqual([]);
        },
      );
    }

    test('the screen for data that won’t open', async () => {
      disk.broken = true;
      expect(layoutFaults(await launch())).toEqual([]);
    });
  },
);
