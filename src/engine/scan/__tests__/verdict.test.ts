import fc from 'fast-check';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { without } from '../../lists';
import { codeBook, lookUp } from '../codeBook';
import { NO_SCAN_PROGRESS } from '../progress';
import { withCard } from '../scannedCards';
import { codesTaughtAs, judgeLesson } from '../teaching';
import { judgeCard, judgeFrame, needsAnswer } from '../verdict';

const taught = { v: 'villager', s: 'seer', s2: 'seer', w: 'werewolf', h: 'hunter', gone: 'no-such-role' };
const book = codeBook(BUNDLED_ROLES, new Map(Object.entries(taught)));
const DECK = ['werewolf', 'seer', 'villager', 'villager', 'witch'];
const seat = (roleId, cardCode = null) => ({ name: '', photoId: null, roleId, cardCode });
const tableAfter = (...codes) => ({
  roleIds: DECK,
  seats: DECK.map((_, at) => seat(book.get(codes[at]) ?? null, codes[at])),
  scan: NO_SCAN_PROGRESS,
});
const frameOf = (texts) => texts.map((text) => ({ text }));
const VILLAGER_LABEL = 'DC-6IQKNPPT';

it.each([
  ['a card of the deck', [], ['s'], { kind: 'fits', card: { roleId: 'seer', cardCode: 's' } }],
  ['a card shown again', ['s'], ['s'], { kind: 'duplicate', mayBeCopy: false }],
  ['a code that an unscanned copy may share', ['v'], ['v'], { kind: 'duplicate', mayBeCopy: true }],
  ['a shared code with every copy scanned', ['v', 'v'], ['v'], { kind: 'duplicate', mayBeCopy: false }],
  ['a label shown again', [VILLAGER_LABEL], [VILLAGER_LABEL], { kind: 'duplicate', mayBeCopy: false }],
  ['a role outside the deck', [], ['h'], { kind: 'outside' }],
  ['a second card of a unique role', ['s'], ['s2'], { kind: 'tooMany' }],
  ['two new cards at once', [], ['s', 'w'], { kind: 'crowded' }],
  ['a new card beside a scanned one', ['s'], ['s', 'w'], { kind: 'fits', card: { roleId: 'werewolf' } }],
  ['a web address', [], ['HTTPS://example.com'], { kind: 'unknown', webAddress: true }],
  ['the name of a built-in', [], ['__proto__'], { kind: 'unknown', webAddress: false }],
  ['a card whose role is gone', [], ['gone'], { kind: 'unknown' }],
  ['a 300-character code', [], ['7'.repeat(300)], { kind: 'unknown' }],
  ['a card beside an oversized code', [], ['7'.repeat(301), 's'], { kind: 'fits' }],
  ['a 2,000-character code', [], ['7'.repeat(2000)], { kind: 'oversized' }],
])('judges %s', (_, before, frame, verdict) => {
  expect(judgeFrame(frameOf(frame), book, tableAfter(...before), BUNDLED_ROLES)).toMatchObject(verdict);
});

it('keeps codes apart that differ only after a NUL', () => {
  expect(['a\0b', 'a\0c'].map((text) => lookUp({ text }, book).code)).toEqual(['a%00b', 'a%00c']);
});

it('ends with the deck that was dealt, and warns once for each card from outside', () => {
  const box = [...DECK, 'villager', 'werewolf', ...ROLES.slice(0, 4).map((role) => role.id)];
  fc.assert(
    fc.property(fc.shuffledSubarray(box, { minLength: 5, maxLength: 5 }), (dealt) => {
      let table = tableAfter();
      let warnings = 0;
      for (const [at, roleId] of dealt.entries()) {
        const card = { roleId, cardCode: null };
        if (judgeCard(card, table, BUNDLED_ROLES).kind === 'outside') warnings += 1;
        table = withCard(table, at, card, BUNDLED_ROLES);
      }
      expect([...table.roleIds].sort()).toEqual([...dealt].sort());
      expect(warnings).toBe(without(dealt, DECK).length);
    }),
    { seed: 3 },
  );
});

it('gives back every displaced card, in whatever order the strays are taken away', () => {
  const box = [...DECK, 'villager', 'werewolf', 'hunter', 'tanner', 'wolf-cub'];
  const five = (items) => fc.shuffledSubarray(items, { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(five(box), five([0, 1, 2, 3, 4]), (dealt, order) => {
      const full = dealt.reduce(
        (table, roleId, at) => withCard(table, at, { roleId }, BUNDLED_ROLES),
        tableAfter(),
      );
      const { roleIds, scan } = order.reduce((table, at) => withCard(table, at, null, BUNDLED_ROLES), full);
      expect([[...roleIds].sort(), scan]).toEqual([[...DECK].sort(), NO_SCAN_PROGRESS]);
    }),
    { seed: 4 },
  );
});

it('knows a card by its whole text first, and by the shortened one otherwise', () => {
  const found = ['w', 'tel:s'].map((text) => lookUp({ text, shortText: 's' }, book));
  expect(found).toMatchObject([
    { code: 'w', roleId: 'werewolf' },
    { code: 'tel:s', roleId: 'seer' },
  ]);
});

it.each([
  ['1042 1043', { kind: 'crowded' }],
  ['1042 w', { kind: 'crowded' }],
  ['s 1042', { kind: 'new', code: '1042' }],
  ['1042', { kind: 'new', code: '1042' }],
  ['s', { kind: 'alreadyKnown' }],
  ['w', { kind: 'otherRole', roleId: 'werewolf' }],
  ['www.example.com', { kind: 'webAddress' }],
  ['7'.repeat(301), { kind: 'oversized' }],
])('judges frame %# while the Seer is taught', (codes, lesson) => {
  expect(judgeLesson(frameOf(codes.split(' ')), 'seer', book)).toMatchObject(lesson);
});

it('lets a taught role correct a label', () => {
  expect(codeBook(BUNDLED_ROLES, new Map([['DC-6IQKNPPT', 'seer']])).get('DC-6IQKNPPT')).toBe('seer');
});

it('lists the codes taught as one role', () => {
  expect(codesTaughtAs('seer', new Map(Object.entries(taught)))).toEqual(['s', 's2']);
});

it('forgets a taught card whose role is gone', () => {
  expect(codeBook(BUNDLED_ROLES, new Map(Object.entries(taught))).has('gone')).toBe(false);
});

it.each([
  ['wolf-cub', 'werewolf'],
  ['hunter', 'villager'],
  ['tanner', 'villager'],
])('guesses that an unexpected %s took the place of a %s', (roleId, guess) => {
  expect(without(DECK, withCard(tableAfter(), 0, { roleId }, BUNDLED_ROLES).roleIds)).toEqual([guess]);
});

it('waits for an answer only about a card that may be this player’s', () => {
  const kinds = ['unknown', 'oversized', 'duplicate', 'outside', 'tooMany', 'crowded'];
  expect(kinds.filter((kind) => needsAnswer({ kind }))).toEqual(['unknown', 'outside', 'tooMany']);
  expect(needsAnswer(null)).toBe(false);
});
