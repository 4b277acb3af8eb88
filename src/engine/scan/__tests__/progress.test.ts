import { BUNDLED_ROLES } from '../../../data/catalog';
import {
  afterRead,
  codeBook,
  currentTurn,
  judgeLesson,
  NO_READING,
  turnAt,
  withCard,
  withStepDone,
} from '..';
import { cards } from '../../deck/__tests__/helpers';
import { newSeating } from '../../seating';

const EVERYTHING = { readNames: true, takeFaces: true };
const table = newSeating(
  { deckId: null, deckName: null, roleIds: cards('werewolf seer villager*3') },
  'scan',
  1,
);
const scan = (seating, seat, roleId) =>
  withCard(seating, seat, { roleId, cardCode: `code ${seat}` }, BUNDLED_ROLES);
const turn = (seat, step) => ({ seat, step, steps: [step], formerName: '' });

test('only a player’s first card is followed by their name and face', () => {
  const scanned = scan(table, 0, 'seer');
  expect(scanned.seats[0]).toMatchObject({ roleId: 'seer', cardCode: 'code 0' });
  expect(turnAt(scanned, 0, 'card', EVERYTHING).steps).toEqual(['card']);
  expect(turnAt(scanned, 1, 'name', EVERYTHING).steps).toEqual(['name']);
});

test('an open turn is passed over if its seat is gone, or if it needs a camera that is missing', () => {
  const turns = [turn(5, 'card'), turn(1, 'face'), turn(2, 'card')];
  const open = (hasCamera) =>
    currentTurn({ ...table, scan: { ...table.scan, turns } }, EVERYTHING, hasCamera);
  expect([true, false].map(open)).toEqual(turns.slice(1));
});

test('a step that is done leaves that seat’s other turns, and that step at other seats', () => {
  const turns = [turn(1, 'card'), turn(1, 'face'), turn(2, 'card')];
  expect(withStepDone(turns, turns[0])).toEqual(turns.slice(1));
});

test('a stray whose holder has left stays in the deck', () => {
  const left = { ...scan(table, 0, 'hunter'), seats: table.seats };
  expect(scan(left, 1, 'seer').roleIds).toEqual(cards('werewolf seer villager*2 hunter'));
});

test.each([
  [['card www.example'], 'new'],
  [['s3://card'], 'webAddress'],
  [['x'.repeat(301), 'card'], 'new'],
])('teaching takes %j as %s', (texts, kind) => {
  const frame = texts.map((text) => ({ text }));
  expect(judgeLesson(frame, 'seer', codeBook(BUNDLED_ROLES, new Map())).kind).toBe(kind);
});

test('the word on a card’s back is no name', () => {
  expect(afterRead(NO_READING, 'WEREWOLF').shown).toBeNull();
});
