// Whatever the rules can bring up has words and a picture, so that no rare step shows a gap.
import ICONS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { inWords } from '../../scripts/inWords';
import { readScenario } from '../../scripts/scenario/format';
import { playPhase } from '../../scripts/scenario/phase';
import { seatScenario } from '../../scripts/scenario/run';
import EMBLEMS from '../../src/assets/emblems/glyphs.json';
import { ROLES } from '../../src/data/catalog';
import { GAME_MESSAGES } from '../../src/data/messages/en';
import { TEAMS } from '../../src/data/types';
import { logFor, recapOf, roleScript } from '../../src/engine';
import { RULEBOOK } from '../../src/engine/rulebook';
import { SCENARIOS } from '../scenarioGames';

const isDrawn = (icon) => icon in ICONS || icon in EMBLEMS;
const PICTURED = ['notes', 'badges', 'gestures', 'wins', 'log'];

/** Where a worded view is blank, garbled or undrawable. */
function gapsIn(value, field = '') {
  if (Array.isArray(value))
    return value.flatMap((item) => (item === undefined ? field : gapsIn(item, field)));
  if (typeof value === 'string') {
    if (field === 'icon') return isDrawn(value) ? [] : [`icon “${value}”`];
    const isSound = field === 'team' ? TEAMS.includes(value) : !/^$|undefined|NaN|\[object| {2}/.test(value);
    return isSound ? [] : [`${field} “${value}”`];
  }
  if (typeof value !== 'object' || value === null || 'setIds' in value) return [];
  if (PICTURED.includes(field) && !value.icon) return [`${field} without an icon`];
  return Object.keys(value).flatMap((name) => gapsIn(value[name], name));
}

test('every power and mark names words and icons that exist', () => {
  const powers = ROLES.flatMap((role) => RULEBOOK.powersOf(role));
  const choices = powers.flatMap(
    ({ call, question, dayChoice }) => call?.choices ?? question?.choices ?? dayChoice ?? [],
  );
  const badges = [...RULEBOOK.marks.values()].flatMap(({ badge }) => badge ?? []);
  const given = (...values) => values.filter((value) => value !== undefined);
  const keys = [
    ...powers.flatMap(({ call }) =>
      call ? [call.hint, ...given(call.title, call.lead, call.sayInTruce, ...(call.signs ?? []))] : [],
    ),
    ...powers.flatMap(({ question }) =>
      question ? [question.hint, question.guide, question.passLabel] : [],
    ),
    ...powers.flatMap(({ teaches }) => (teaches ? [teaches.sign] : [])),
    ...choices.flatMap(({ label, sign, once }) => [label, ...given(sign, once?.concat('.spent'))]),
    ...badges.map(({ label }) => label),
  ];
  expect(keys.filter((key) => !(key in GAME_MESSAGES))).toStrictEqual([]);
  expect(gapsIn([...choices, ...badges].map(({ id, icon }) => ({ id, icon })))).toEqual([]);
  expect(gapsIn([...RULEBOOK.marks.keys()])).toEqual([]);
});

test('the guide has whole words for every role', () => {
  expect(gapsIn(ROLES.map((role) => inWords(roleScript(role))))).toEqual([]);
});

test.each(SCENARIOS)('$name: its cards, log and recap have no gap', (input) => {
  const scenario = readScenario(input);
  const moderator = seatScenario(scenario);
  for (const plan of scenario.play) playPhase(moderator, plan);
  const { game, seen } = moderator;
  const log = inWords(logFor(game, 'moderator'));
  const boards = seen.map(({ prompt, day, ending, tiles }) => ({
    prompt,
    day,
    ending,
    badges: tiles.flatMap(({ badges }) => badges),
  }));
  expect(gapsIn({ boards, log, recap: inWords(recapOf(game, 'story')) })).toEqual([]);
  // That icon is for the moderator's own notes, and no scenario takes one.
  expect(log.filter(({ icon }) => icon === 'note-text')).toEqual([]);
});
