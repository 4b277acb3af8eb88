import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { ENGLISH } from '../../../data/messages/en';
import { ENGLISH_GRAMMAR } from '../../../data/messages/en/grammar';
import { paragraph, phrase } from '../phrase';
import { inEnglish, renderer } from '../render';

const role = (id) => BUNDLED_ROLES.get(id);
const owl = { ...role('seer'), id: 'custom-owl', name: 'The {Owl}' };

const say = (pattern, args, grammar = ENGLISH_GRAMMAR) =>
  renderer({ ...grammar, messages: { test: pattern } })({ key: 'test', args });

test('a count takes its plural', () => {
  expect([1, 2].map((count) => inEnglish(phrase('common.players', { count })))).toEqual([
    '1 player',
    '2 players',
  ]);
});

test('names in a list stay as typed, and can be counted', () => {
  const names = ['{count}', "O'Neil", '<b>#</b>'];
  expect(say('{names} {names_count, plural, one {is} other {are}} here.', { names })).toBe(
    "{count}, O'Neil and <b>#</b> are here.",
  );
});

test('English gives each role its article', () => {
  const roles = [...['seer', 'villager', 'cupid', 'the-count'].map(role), owl];
  expect(say('{roles_the}', { roles })).toBe('the Seer, a Villager, Cupid, the Count and the {Owl}');
  expect(say('{role_The} joins the {role_plural}.', { role: role('werewolf') })).toBe(
    'A Werewolf joins the Werewolves.',
  );
});

test('another language brings cases and genders of its own, for custom roles too', () => {
  const german = {
    locale: 'de',
    sentenceGap: ' ',
    ownArticle: /^(der|die|das) /i,
    roleForms: {
      gender: 'unknown',
      dative: '{gender, select, m {dem {bare}} f {der {bare}} other {der Rolle „{name}“}}',
    },
    roles: {
      seer: { name: 'Seherin', gender: 'f' },
      prince: { name: 'Prinz', gender: 'm', dative: 'dem Prinzen' },
    },
  };
  const pattern = '{role_Dative} ({role_printed}) gehört {role_gender, select, m {sein} other {ihr}} Platz.';
  expect([role('seer'), role('prince'), owl].map((held) => say(pattern, { role: held }, german))).toEqual([
    'Der Seherin (Seer) gehört ihr Platz.',
    'Dem Prinzen (Prince) gehört sein Platz.',
    'Der Rolle „The {Owl}“ (The {Owl}) gehört ihr Platz.',
  ]);
});

test('sentences are joined as the language joins them, and stay words to read aloud', () => {
  const speech = paragraph([
    { key: 'dawn.sunrise', aloud: true },
    { key: 'dawn.noDeaths', aloud: true },
  ]);
  const messages = { ...ENGLISH, 'dawn.sunrise': '天亮了。', 'dawn.noDeaths': '平安夜。' };
  expect([renderer({ ...ENGLISH_GRAMMAR, sentenceGap: '', messages })(speech), speech.aloud]).toEqual([
    '天亮了。平安夜。',
    true,
  ]);
});

test('a missing argument or an unknown form is an error, not a gap', () => {
  expect(() => say('{role_vocative}', { role: owl })).toThrow('no form "vocative"');
  expect(() => say('{player}', {})).toThrow('needs the argument "player"');
});

test('no two files of the catalog share a key', () => {
  const folder = join(__dirname, '../../../data/messages/en');
  const keys = readdirSync(folder)
    .filter((file) => !['index.ts', 'grammar.ts'].includes(file))
    .flatMap((file) => Object.values(jest.requireActual(join(folder, file))).flatMap(Object.keys));
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
});

describe('a language', () => {
  const messages = { 'seating.seatName': 'Platz {seat}', 'news.out': '{player} ist raus.' };
  const german = { ...ENGLISH_GRAMMAR, messages, roles: { seer: { name: 'Seherin' } } };
  const isOut = phrase('news.out', { player: 'Seat 3' });

  test('names a nameless seat in its own words, and falls back on English for a message that it lacks', () => {
    expect([isOut, phrase('dawn.title')].map(renderer(german))).toEqual(['Platz 3 ist raus.', 'Dawn']);
  });

  test('of the table is used for what is read aloud, and for nothing else', () => {
    const render = renderer({ ...ENGLISH_GRAMMAR, messages: ENGLISH }, renderer(german));
    expect([isOut, { ...isOut, aloud: true }].map(render)).toEqual([
      'Seat 3 is out of the game.',
      'Platz 3 ist raus.',
    ]);
  });

  test('adds the printed name of a card that it calls otherwise, and keeps a description that it lacks', () => {
    expect(['seer', 'witch'].map((id) => say('{role}{role_aside}', { role: role(id) }, german))).toEqual([
      'Seherin (Seer)',
      'Witch',
    ]);
    expect(say('{role_description}', { role: owl }, german)).toBe(owl.description);
  });
});

test('angle brackets in a message are text, and a date is a date', () => {
  expect(say('<b>{at, date, ::y}', { at: Date.UTC(2027, 5) })).toBe('<b>2027');
});
