import { faultsOf, MISSING } from '../../scripts/words/faults';
import { LANGUAGE_IDS, languageIn } from '../../scripts/words/folders';
import { readPattern } from '../../scripts/words/pattern';
import { ENGLISH_LANGUAGE, LANGUAGES } from '../../src/data/messages/languages';
import { renderer } from '../../src/engine/messages/render';
import { OWL } from '../storage/samples';
import { isOfNewRole } from './newRoles';

test('the app lists each folder of words', () => {
  expect(LANGUAGES.map(({ id }) => id).sort()).toEqual(LANGUAGE_IDS);
});

/** The name stands wherever a player, a role or any typed text can. */
function argumentsWith(name, placeholders) {
  function argument(uses) {
    if (uses.some(({ form }) => ['count', 'sentences'].includes(form))) return [name, name];
    if (uses.some(({ form }) => form && form !== 'quoted')) return { ...OWL, name };
    if (uses.some(({ kind }) => kind === 'select')) return 'other';
    return uses.every(({ kind }) => kind === 'plain') ? name : 2;
  }
  return Object.fromEntries(
    placeholders.map((used) => [used.name, argument(placeholders.filter((it) => it.name === used.name))]),
  );
}

describe.each(LANGUAGE_IDS)('in %s,', (id) => {
  test('no word is missing or left over, and each message takes what the English takes', () => {
    const faults = faultsOf(languageIn(id));
    expect(faults.filter(({ where, problem }) => problem !== MISSING || !isOfNewRole(where))).toEqual([]);
  });

  test('names with braces, quotes or right-to-left text stay as typed in every message', () => {
    const render = renderer(languageIn(id));
    const changed = Object.entries(languageIn(id).messages).flatMap(([key, pattern]) => {
      const { placeholders } = readPattern(pattern);
      const say = (name) => render({ key, args: argumentsWith(name, placeholders) });
      return ['{count}', 'O\'{Neil} "#" $&', '<b>}', 'שרה לוי', 'ليلى']
        .filter((name) => say(name) !== say('§').replaceAll('§', () => name))
        .map(say);
    });
    expect(changed).toEqual([]);
  });
});

test.each([
  ['common.done', undefined, 'missing'],
  ['common.gone', 'Weg', 'not in English, so delete it'],
  ['news.spared', '{name} bleibt.', 'there is no {name}'],
  ['news.spared', 'Niemand geht.', 'leaves out {player}'],
  ['news.spared', '{player bleibt.', 'does not parse'],
  ['news.spared', "Grâce d'{player}", 'an escape'],
  ['news.role', '{player} war {role_dative}.', 'there is no form "dative"'],
  ['news.team', '{player} {team, select, village {gut} other {böse}}', 'leaves out the case werewolf'],
  ['grammar.card', '{role}', 'leaves out {role_aside}'],
  ['common.players', '{count, plural, few {#} other {#}}', 'never chosen'],
  ['news.out', '{player} ist out of the Spiel.', 'still English'],
])('%s as %j is a fault: %s', (key, pattern, problem) => {
  expect(faultsOf({ ...ENGLISH_LANGUAGE, messages: { [key]: pattern } })).toContainEqual(
    expect.objectContaining({ where: key, problem: expect.stringContaining(problem) }),
  );
});
