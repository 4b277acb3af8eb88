import { camera, launch, lockFor, press, printer, wait } from '../app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { newSeating } from '../../../src/engine/seating/deal';
import { useSeating } from '../../../src/stores/seating';
import { useSettings } from '../../../src/stores/settings';
import { useTaughtCards } from '../../../src/stores/taughtCards';

jest.mock('../../../src/services/scanning/phone', () => {
  const { phoneScanning } = jest.requireActual('../../../src/services/scanning/phone');
  return { phoneScanning: () => ({ ...phoneScanning(), nameReader: { read: async () => null } }) };
});

const FIVE = ['werewolf', 'seer', 'villager', 'villager', 'villager'];
const VILLAGER_LABEL = { data: 'DC-6IQKNPPT' };

const held = () => useSeating.getState().seating.seats.flatMap(({ roleId }) => roleId ?? []);
const taught = () => Object.fromEntries(useTaughtCards.getState().cards);
const shows = (text) => screen.queryByText(text) !== null;

const openScanSetup = ({ cards = {}, readNames = false, roleIds = FIVE } = {}) =>
  launch({
    route: 'ScanSetup',
    prepare() {
      useSettings.getState().update({ readNames, takeFaces: false });
      useSeating.getState().replace(newSeating({ deckId: null, deckName: null, roleIds }, 'scan', 1));
      for (const [code, roleId] of Object.entries(cards)) useTaughtCards.getState().teach(code, roleId);
    },
  });

async function pressEach(...labels) {
  for (const label of labels) await press(label);
}

/** One camera frame. A card counts as gone once it has been unseen for over a second. */
async function frame(...codes) {
  codes.forEach(camera.see);
  await wait(500);
}

test('the camera is asked for when scanning begins, and not at the start', async () => {
  await launch();
  await wait(5000);
  expect(camera.status).toBe('undetermined');
  await openScanSetup();
  expect(camera.status).toBe('granted');
});

test('Retry reads a card that is held still, and the pick is remembered', async () => {
  await openScanSetup();
  await frame({ data: '7731' });
  await press('Retry');
  expect(shows('Card not recognised')).toBe(false);
  await frame({ data: '7731' });
  expect(shows('Card not recognised')).toBe(true);
  await pressEach('Pick role', 'Seer');
  expect(taught()).toEqual({ 7731: 'seer' });
});

test('a label is never taken twice, and a seat keeps its card until another is chosen', async () => {
  await openScanSetup({ cards: { s: 'seer' } });
  await frame(VILLAGER_LABEL);
  await wait(2000);
  await frame(VILLAGER_LABEL);
  expect([shows('Card already scanned'), shows('This is another card')]).toEqual([true, false]);

  await frame({ data: 's' });
  await pressEach(/^1\. Seat 1/, 'Pick role by hand', 'Close');
  await pressEach(/^1\. Seat 1/, 'Rescan card', 'Keep card');
  expect([held(), shows('Seat 3’s card')]).toEqual([['villager', 'seer'], true]);
});

test('codes that Android shortens alike stay apart, and a card taught by the short text still matches', async () => {
  await openScanSetup({ cards: { 5550100: 'seer', 'SMSTO:7:a': 'werewolf', null: 'villager' } });
  await frame({ data: '5550100', raw: 'tel:5550100' });
  await frame({ data: '7', raw: 'SMSTO:7:a' });
  await frame({ data: '7', raw: 'SMSTO:7:b' });
  await pressEach('Pick role', 'Villager × 3');
  expect(taught()['SMSTO:7:b']).toBe('villager');
  await frame({ data: 'null', raw: '\u0001\u0002' });
  expect([held(), shows('Card not recognised')]).toEqual([['seer', 'werewolf', 'villager'], true]);
});

test('the crop of a name turns with the photo', async () => {
  const [width, height] = Platform.OS === 'ios' ? [1080, 810] : [1080, 1920];
  await openScanSetup({ readNames: true });
  camera.picture = { width, height };
  await frame(VILLAGER_LABEL);
  await wait(500);
  const upright = camera.crops.at(-1);
  expect(upright.width).toBeGreaterThan(2 * upright.height);

  camera.picture = { width: height, height: width };
  await wait(500);
  expect(camera.crops.at(-1)).toEqual({
    originX: upright.originY,
    originY: upright.originX,
    width: upright.height,
    height: upright.width,
  });
});

test('a refused camera leaves picking by hand, and starts once it is allowed in the settings', async () => {
  camera.allows = false;
  await openScanSetup();
  expect([shows('No camera access'), camera.view]).toEqual([true, null]);
  await pressEach('Seer', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await lockFor(5000, () => (camera.status = 'granted'));
  await frame(VILLAGER_LABEL);
  expect(held()).toEqual(['seer', 'villager']);
});

test('a pasted list opens the preview, and a turn goes on after a restart', async () => {
  await openScanSetup({ readNames: true });
  await frame(VILLAGER_LABEL);
  await launch({ route: 'ScanSetup' });
  expect(shows('Seat 1’s name')).toBe(true);
  fireEvent.changeText(screen.getByLabelText('Name'), '1. Ann\n2. Bo');
  await wait(500);
  expect(useSeating.getState().seating.seats[0].name).toBe('');
  await press('Seat 2 players');
  expect(shows('Bo’s card')).toBe(true);
});

test('the spare card is shown on the way to Begin, and not before', async () => {
  const roleIds = ['werewolf', 'seer', 'drunk', 'hunter', 'villager'];
  await openScanSetup({ roleIds, cards: Object.fromEntries(roleIds.map((id) => [id, id])) });
  for (const data of roleIds) await frame({ data });
  expect(shows(/Drunk’s true role/)).toBe(false);
  await press('Begin');
  expect(shows(/Drunk’s true role/)).toBe(true);
});

test('neither of two cards in view is taught', async () => {
  await launch({ route: 'TeachRole', params: { roleId: 'seer' } });
  await frame({ data: 'a' }, { data: 'b' });
  expect([taught(), shows('One card at a time')]).toEqual([{}, true]);
  await wait(500);
  await frame({ data: 'b' });
  expect([taught(), shows('One card at a time')]).toEqual([{ b: 'seer' }, false]);
});

test('labels are for the cards of an unsaved deck that has grown, and a canceled print is no failure', async () => {
  await openScanSetup();
  await pressEach('Scan options', 'Add or drop players', 'Add player', 'Close');
  await pressEach('Scan options', 'Print card labels');
  expect(shows('6 labels · 1 page')).toBe(true);

  printer.cancels = true;
  await press('Print');
  expect([printer.jobs, shows('Could not print')]).toEqual([[], false]);
  printer.cancels = false;
  await press('Print');
  expect(printer.jobs.map(({ html }) => html.match(/<figure>/g).length)).toEqual([6]);

  fireEvent.press(screen.getByText('Card sets'));
  expect(shows(/^Print one-sided/)).toBe(true);
});
