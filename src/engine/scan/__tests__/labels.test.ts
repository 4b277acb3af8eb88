import { CARD_BACK_CODES } from '../../../data/cardBacks';
import { BUNDLED_ROLES, indexRoles, MAX_PLAYERS, roleOf, ROLES } from '../../../data/catalog';
import { countCards } from '../../deck';
import { codeBook, labelTable, lookUp } from '../codeBook';
import { isLabelCode, labelCodesFor } from '../labelCodes';
import { enoughFor, labelsFor } from '../labels';
import { qrDrawing } from '../../../services/scanning/labelSheet';

const ownRole = {
  ...roleOf(BUNDLED_ROLES, 'seer'),
  id: 'custom-1',
  name: '<img src=x>&"',
  setIds: [],
  custom: { power: 'none', wakes: 'never', words: '' },
};

describe('the label table', () => {
  it('has every copy of every role', () => {
    expect(CARD_BACK_CODES).toEqual(ROLES.flatMap(labelCodesFor));
  });

  it.each([
    ['DC-N39JGQPW', 'alpha-wolf'],
    ['DC-6IQKNPPT', 'villager'],
    ['DC-8ZYV970P', 'villager'],
  ])('still reads the printed label %s', (code, roleId) => {
    expect(lookUp({ text: code }, codeBook(BUNDLED_ROLES, new Map()))).toEqual({
      kind: 'known',
      code,
      roleId,
    });
  });

  it('holds distinct codes of one shape and one symbol size', () => {
    const codes = CARD_BACK_CODES.map(({ code }) => code);
    expect(new Set(codes).size).toBe(codes.length);
    expect(codes.filter((code) => !/^DC-[\dA-Z]{8}$/.test(code))).toEqual([]);
    expect(codes.every(isLabelCode)).toBe(true);
    expect(new Set(codes.map((code) => qrDrawing(code).size))).toEqual(new Set([29]));
  });

  it('grows only by the moderator’s own roles', () => {
    expect(labelTable([...ROLES, ownRole]).slice(CARD_BACK_CODES.length)).toMatchObject([
      { roleId: 'custom-1', setId: 'custom' },
    ]);
  });

  it('has a label for every card of the largest deck', () => {
    const labels = labelsFor(enoughFor(ROLES, MAX_PLAYERS));
    for (const role of ROLES) {
      expect(labels.filter((label) => label.role === role)).toHaveLength(role.maxCopies);
    }
  });
});

describe('a label sheet', () => {
  it('has one label for each card of a deck', () => {
    const labels = labelsFor(countCards(['villager', 'werewolf', 'villager'], BUNDLED_ROLES));
    expect(labels.map(({ role }) => role.name)).toEqual(['Werewolf', 'Villager', 'Villager']);
    expect(new Set(labels.map(({ code }) => code)).size).toBe(3);
  });

  it('gives a custom role a label that needs no teaching', () => {
    const [label] = labelsFor(enoughFor([ownRole], 10));
    expect(codeBook(indexRoles([ownRole]), new Map()).get(label.code)).toBe('custom-1');
  });

  it('has no more labels of a role than a deck of that size can hold', () => {
    const roles = ['seer', 'villager'].map((id) => roleOf(BUNDLED_ROLES, id));
    expect(enoughFor(roles, 10).map(({ count }) => count)).toEqual([1, 10]);
  });
});
