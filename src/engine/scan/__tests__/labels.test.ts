import { CARD_BACK_CODES } from '../../../data/cardBacks';
import { BUNDLED_ROLES, indexRoles, MAX_PLAYERS, roleOf, ROLES } from '../../../data/catalog';
import { countCards } from '../../deck';
import { codeBook, lookUp } from '../codeBook';
import { labelCodesFor } from '../labelCodes';
import { enoughFor, labelsFor } from '../labels';
import { labelSheetHtml, qrDrawing } from '../labelSheet';

const ownRole = {
  ...roleOf(BUNDLED_ROLES, 'seer'),
  id: 'custom-1',
  name: '<img src=x>&"',
  setIds: [],
  custom: { power: 'none', wakes: 'never', words: '' },
};

describe('the label table', () => {
  it('is what `npm run codes` writes', () => {
    expect(CARD_BACK_CODES).toEqual(ROLES.flatMap(labelCodesFor));
  });

  it.each([
    ['DC-N39JGQPW', 'alpha-wolf'],
    ['DC-6IQKNPPT', 'villager'],
    ['DC-8ZYV970P', 'villager'],
  ])('still reads the printed label %s', (code, roleId) => {
    expect(lookUp(code, codeBook(BUNDLED_ROLES, new Map()))).toEqual({ kind: 'known', code, roleId });
  });

  it('holds distinct codes of one shape and one symbol size', () => {
    const codes = CARD_BACK_CODES.map(({ code }) => code);
    expect(new Set(codes).size).toBe(codes.length);
    expect(codes.filter((code) => !/^DC-[\dA-Z]{8}$/.test(code))).toEqual([]);
    expect(new Set(codes.map((code) => qrDrawing(code).size))).toEqual(new Set([29]));
  });

  it('has a label for every card of the largest deck', () => {
    const labels = labelsFor(enoughFor(ROLES, MAX_PLAYERS));
    for (const role of ROLES) {
      expect(labels.filter(({ roleName }) => roleName === role.name)).toHaveLength(role.maxCopies);
    }
  });
});

describe('a label sheet', () => {
  it('has one label for each card of a deck', () => {
    const labels = labelsFor(countCards(['villager', 'werewolf', 'villager'], BUNDLED_ROLES));
    expect(labels.map(({ roleName }) => roleName)).toEqual(['Werewolf', 'Villager', 'Villager']);
    expect(new Set(labels.map(({ code }) => code)).size).toBe(3);
  });

  it('gives a custom role a label that needs no teaching', () => {
    const [label] = labelsFor(enoughFor([ownRole], 10));
    expect(codeBook(indexRoles([ownRole]), new Map()).get(label.code)).toBe('custom-1');
  });

  it('keeps a custom name as text', () => {
    const html = labelSheetHtml(labelsFor(enoughFor([ownRole], 10)), 'A4');
    expect(html).toContain('&#60;img src=x&#62;&#38;&#34;');
    expect(html).not.toContain('<img');
  });
});
