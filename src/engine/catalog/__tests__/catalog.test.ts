import { offeredRoles, searchRoles } from '..';
import { ROLES } from '../../../data/catalog';

const found = (query) => searchRoles(ROLES, query).map((role) => role.id);

describe('offeredRoles', () => {
  test.each([
    [[], []],
    [['base'], ['base']],
    [['extreme'], ['base', 'extreme']],
    [
      ['base', 'extreme'],
      ['base', 'extreme'],
    ],
    [
      ['base', 'bonus'],
      ['base', 'bonus'],
    ],
    [
      ['base', 'pro'],
      ['base', 'pro'],
    ],
    [['crowdfunded'], ['base', 'extreme', 'bonus', 'pro']],
    [['base', 'a-set-from-the-future'], ['base']],
  ])('%j holds each role of %j once', (boxes, sets) => {
    expect(offeredRoles(boxes, [])).toEqual(
      ROLES.filter(({ setIds }) => setIds.some((id) => sets.includes(id))),
    );
  });

  test('the largest box holds every role', () => {
    expect(offeredRoles(['crowdfunded'], [])).toEqual(ROLES);
  });

  test('the moderator’s own roles come with any box', () => {
    const own = { ...ROLES[0], id: 'own', setIds: [] };
    expect(offeredRoles(['base'], [own])).toEqual([...offeredRoles(['base'], []), own]);
  });
});

describe('searchRoles', () => {
  test.each([
    ['doppel', 'doppelganger'],
    ['doppelganger', 'doppelganger'],
    ['DOPPELGÄNGER', 'doppelganger'],
    ['Doppelga\u0308nger', 'doppelganger'],
    ["frankenstein's", 'frankensteins-monster'],
    ['Frankenstein’s monster', 'frankensteins-monster'],
    ['frankenstein´s', 'frankensteins-monster'],
    ['  wolf \u00a0 cub\n', 'wolf-cub'],
    ['\ufeffwolfcub\u200b', 'wolf-cub'],
    ['cub wolf', 'wolf-cub'],
    ['body guard', 'bodyguard'],
    ['one eyed', 'one-eyed-seer'],
    ['one–eyed', 'one-eyed-seer'],
    ['ｗｉｔｃｈ', 'witch'],
  ])('%j finds %s', (query, id) => {
    expect(found(query)).toEqual([id]);
  });

  test('every role comes first for its own name', () => {
    expect(ROLES.map((role) => found(role.name)[0])).toEqual(ROLES.map((role) => role.id));
  });

  test('names that begin with the words typed come before those that only hold them', () => {
    expect(found('wolf m').slice(0, 2)).toEqual(['wolf-man', 'dreamwolf']);
  });

  test('a blank search keeps the list as it is', () => {
    const backwards = [...ROLES].reverse();
    expect(searchRoles(backwards, '  ')).toEqual(backwards);
  });

  test.each(['.*', '(', '\\', 'dragon'])('%j finds nothing', (query) => {
    expect(found(query)).toEqual([]);
  });
});
