import { DEFAULT_HOUSE_RULES } from '../../../engine/game/record';
import { DEFAULT_SETTINGS, parseSettings } from '../settings';

it('starts with the base set, 5:00, 2:00 and 1:00, and sound on', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    ownedSetIds: ['base'],
    dayMs: 300_000,
    nightMs: 120_000,
    defenseMs: 60_000,
    sound: true,
    houseRules: DEFAULT_HOUSE_RULES,
  });
});

it.each([null, '', '{"dayMs":', 'null', '7', '[]'])('reads %p as the defaults', (text) => {
  expect(parseSettings(text)).toEqual(DEFAULT_SETTINGS);
});

it('lets a bad field fall back alone', () => {
  const stored = {
    dayMs: -5,
    nightMs: 90_000,
    sound: 'yes',
    ambience: true,
    boardLayout: 'hexagon',
    ownedSetIds: ['extreme', 'unheard-of'],
    houseRules: { reveal: 'none', guardSelf: 3 },
    stray: 1,
  };
  expect(parseSettings(JSON.stringify(stored))).toEqual({
    ...DEFAULT_SETTINGS,
    nightMs: 90_000,
    ambience: true,
    ownedSetIds: ['extreme'],
    houseRules: { ...DEFAULT_HOUSE_RULES, reveal: 'none' },
  });
});
