import { openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { READY_MADE_DECKS } from '../../data/readyMadeDecks';
import { fitReadyMade, styleProblem } from '../../engine/deck';
import { inEnglish } from '../../engine/messages/render';
import { useBuilder } from '../builder';
import { ownedCollection } from '../collection';
import { useDecks } from '../decks';
import { useSettings } from '../settings';

const builder = () => useBuilder.getState();
const savedNames = () => useDecks.getState().decks.map((deck) => deck.name);

function generateWith(form = {}) {
  builder().open();
  builder().change(form);
  builder().generate();
}

function chooseStarter(playerCount, requiredRoleIds) {
  const [starter] = READY_MADE_DECKS;
  builder().chooseReadyMade(
    starter,
    fitReadyMade(starter, { playerCount, requiredRoleIds }, ownedCollection()),
  );
}

beforeEach(() => openOnSql());

it('remembers the number of players over a restart', async () => {
  generateWith({ playerCount: 17 });
  await restartStores();
  builder().open();
  expect(builder().draft).toMatchObject({ playerCount: 17, roleIds: [] });
});

it('refuses another deck’s name however it is typed, and lets a deck keep its own', () => {
  generateWith();
  expect(builder().save('Friday')).toBeNull();
  generateWith();
  expect(inEnglish(builder().save(' FRIDAY\u200b'))).toBe('You already have a deck called “Friday”.');
  builder().open(useDecks.getState().decks[0]);
  expect(builder().save('friday ')).toBeNull();
  expect(savedNames()).toEqual(['friday']);
});

it('knows when the form has left its cards behind, until new ones are generated', () => {
  const problem = () => styleProblem(builder().pickedFor, builder().draft);
  generateWith({ difficulty: 'hard' });
  builder().save('Friday');
  builder().open(useDecks.getState().decks[0]);
  expect(problem()).toBeNull();
  builder().change({ length: 'short' });
  expect(inEnglish(problem())).toBe('These cards were picked with Length at Medium, not Short.');
  builder().change({ length: 'medium', difficulty: 'easy' });
  expect(inEnglish(problem())).toBe('These cards were picked with Difficulty at Hard, not Easy.');
  builder().change({ difficulty: 'hard', information: 'low' });
  expect(inEnglish(problem())).toBe('These cards were picked with Information at Normal, not Low.');
  builder().generate();
  expect(problem()).toBeNull();
});

it('keeps a required Tanner, and the requirement, through a starter', () => {
  generateWith({ requiredRoleIds: ['tanner'], length: 'long' });
  chooseStarter(6, ['tanner']);
  expect(builder().draft).toMatchObject({
    playerCount: 6,
    requiredRoleIds: ['tanner'],
    roleIds: expect.arrayContaining(['tanner']),
  });
  expect(styleProblem(builder().pickedFor, builder().draft)).toBeNull();
});

it('gives a lopsided starter a target that can be saved', () => {
  const required = ['witch', 'hunter', 'bodyguard', 'seer'];
  chooseStarter(8, required);
  expect(builder().draft.targetBalance).toBe(10);
});

it('drops only the pins that were given up, and no requirement that is still to be met', () => {
  generateWith({ requiredRoleIds: ['tanner', 'seer'] });
  builder().pin('witch', 1);
  builder().setCards(['werewolf', 'seer'], ['tanner']);
  expect(builder().draft.requiredRoleIds).toEqual(['seer', 'witch']);
});

it('hides a required role while its set is not owned, and saves no pin without a card', () => {
  generateWith({ requiredRoleIds: ['cupid'] });
  expect(builder().draft.roleIds).not.toContain('cupid');
  useSettings.getState().update({ ownedSetIds: ['extreme'] });
  expect(builder().generate().roleIds).toContain('cupid');
  useSettings.getState().update({ ownedSetIds: ['base'] });
  builder().generate();
  builder().save('Friday');
  expect(useDecks.getState().decks[0].requiredRoleIds).toEqual([]);
});
