import GLYPHS from '../../assets/emblems/glyphs.json';
import { ROLES } from '../catalog';
import { CUSTOM_EMBLEMS, EMBLEMS } from '../emblems';
import { ABILITIES, DIFFICULTIES, TEAMS } from '../types';

const CUSTOM_ICONS = CUSTOM_EMBLEMS.map(({ icon }) => icon);

const failing = (holds) => ROLES.filter((role) => !holds(role)).map((role) => role.id);

test.each(['id', 'name', 'icon', 'description'])('no two roles share their %s', (field) => {
  expect(new Set(ROLES.map((role) => role[field])).size).toBe(ROLES.length);
});

test('every emblem is in the font', () => {
  expect(failing((role) => role.icon in GLYPHS)).toEqual([]);
  expect([...CUSTOM_ICONS, ...Object.values(EMBLEMS)].filter((icon) => !(icon in GLYPHS))).toEqual([]);
});

test('no emblem on offer for a custom role is a bundled role’s', () => {
  expect(failing((role) => !CUSTOM_ICONS.includes(role.icon))).toEqual([]);
});

test('every description is one to three sentences that can be read aloud', () => {
  expect(failing((role) => /^([A-Z][^.]+\. ?){1,3}$/.test(role.description))).toEqual([]);
  expect(failing((role) => !/\bW\b|\d|['"()]/.test(role.description))).toEqual([]);
});

test('every role’s figures are in range', () => {
  expect(failing((role) => TEAMS.includes(role.team))).toEqual([]);
  expect(failing((role) => ABILITIES.includes(role.ability))).toEqual([]);
  expect(failing((role) => DIFFICULTIES.includes(role.difficulty))).toEqual([]);
  expect(failing((role) => [-2, -1, 0, 1, 2].includes(role.lengthEffect))).toEqual([]);
});

test('the base set alone has village roles of every difficulty', () => {
  const village = ROLES.filter((role) => role.setIds.includes('base') && role.team === 'village');
  expect(new Set(village.map((role) => role.difficulty))).toEqual(new Set(DIFFICULTIES));
});
