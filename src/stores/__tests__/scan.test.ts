import { fakeFeedback } from '../../../test/fakeFeedback';
import { sampleDeck, setupFor } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { currentTurn, turnAt } from '../../engine/scan/turn';
import { proposeChange } from '../../engine/seating/changes';
import { newSeating } from '../../engine/seating/deal';
import { rematchOf } from '../../engine/seating/rematch';
import { heldCards, moveSeat } from '../../engine/seating/seats';
import { provideServices, services } from '../../services';
import { useDecks } from '../decks';
import { useLiveGame } from '../liveGame';
import { useScan } from '../scan';
import { setUpCollection, useSeating } from '../seating';
import { useTaughtCards } from '../taughtCards';

const DECK = ['werewolf', 'seer', 'witch', 'villager', 'villager', 'villager'];
const CODES = { w: 'werewolf', s: 'seer', p: 'witch', v: 'villager', cub: 'wolf-cub', h: 'hunter' };
const ALL_STEPS = { readNames: true, takeFaces: true };

const { scan, pick, accept, swap, remove, startTurn, finishStep, clear } = useScan.getState();
const seating = () => useSeating.getState().seating;
const objection = () => useScan.getState().objection;
const turn = () => currentTurn(seating(), ALL_STEPS, true);
const again = (seat, step = 'card') => turnAt(seating(), seat, step, ALL_STEPS);
const taughtAs = (code) => useTaughtCards.getState().cards.get(code);
const show = (text) => scan(turn(), [{ text }]);
const changeTable = (change) =>
  useSeating.getState().replace(proposeChange(seating(), change, setUpCollection(), 1).seating);

/** Scans each card in turn, accepting strays and skipping names and faces. */
function deal(...codes) {
  for (const code of codes) {
    show(code);
    if (objection()) accept(turn(), objection().card);
    while (turn() && turn().step !== 'card') finishStep(turn());
  }
}

beforeEach(async () => {
  await openOnSql();
  provideServices({ ...services(), ...fakeFeedback() });
  useDecks.getState().save(sampleDeck(1, { roleIds: DECK }));
  const [{ id, name }] = useDecks.getState().decks;
  useSeating.getState().replace(newSeating({ deckId: id, deckName: name, roleIds: DECK }, 'scan', 1));
  for (const [code, roleId] of Object.entries(CODES)) useTaughtCards.getState().teach(code, roleId);
  clear();
});

afterEach(restartStores);

describe('a stray card', () => {
  it('changes the deck of the set-up alone', async () => {
    deal('cub');
    await restartStores();
    expect(seating().roleIds).toEqual(['wolf-cub', ...DECK.slice(1)]);
    expect(useDecks.getState().decks[0].roleIds).toEqual(DECK);
  });

  it.each([
    ['rescanned', () => (startTurn(again(0)), deal('s'))],
    ['picked by hand', () => pick(again(0), { roleId: 'seer', cardCode: null })],
    ['removed', () => remove(0)],
  ])('gives back the card that it displaced when its seat is %s, also after a restart', async (_, mend) => {
    deal('cub');
    await restartStores();
    mend();
    expect(seating().roleIds).toEqual(DECK);
  });
});

it.each([
  ['s', 'of the deck'],
  ['h', 'from outside'],
])('lets the card %s, %s, leave with its holder', (code) => {
  deal('w', code, 'p', 'v');
  changeTable({ type: 'drop', seat: 1 });
  deal('v');
  expect(heldCards(seating().seats)).toEqual(['werewolf', 'witch', 'villager', 'villager']);
  expect(seating().roleIds).toHaveLength(5);
  expect(seating().roleIds).not.toContain(CODES[code]);
});

it('teaches nothing until a pick is accepted', () => {
  deal('s');
  for (const roleId of ['seer', 'hunter']) {
    pick(turn(), { roleId, cardCode: 'new' });
    expect(taughtAs('new')).toBeUndefined();
  }
  accept(turn(), objection().card);
  expect(taughtAs('new')).toBe('hunter');
});

it('leaves a seat its card when the pick for it is refused', () => {
  deal('s', 'w');
  pick(again(1), { roleId: 'seer', cardCode: null });
  expect([objection().kind, turn().seat]).toEqual(['tooMany', 1]);
  expect(heldCards(seating().seats)).toEqual(['seer', 'werewolf']);
});

it.each([
  ['with their codes', null, ['p', 's'], 'seer'],
  ['and corrects a code that was taught wrong', 's', ['s', 'p'], 'witch'],
])('swaps two seats’ roles, %s', (_, codeToCorrect, codes, nowTaught) => {
  deal('s', 'w', 'p');
  swap(0, 2, codeToCorrect);
  expect(heldCards(seating().seats)).toEqual(['witch', 'werewolf', 'seer']);
  expect([0, 2].map((seat) => seating().seats[seat].cardCode)).toEqual(codes);
  expect(taughtAs('s')).toBe(nowTaught);
});

describe('a turn that has begun', () => {
  it.each([
    ['Back', clear, 2],
    ['a restart', restartStores, 2],
    ['another player’s photo', () => (startTurn(again(0, 'face')), finishStep(turn())), 2],
    ['asking for the same step again', () => startTurn(again(2, 'name')), 2],
    ['a move', () => useSeating.getState().change((old) => moveSeat(old, 1, 2)), 1],
    ['a drop', () => changeTable({ type: 'drop', seat: 0 }), 1],
    ['a removal', () => remove(0), 1],
  ])('goes on after %s', async (_, interrupt, seat) => {
    deal('v', 'w');
    show('s');
    await interrupt();
    expect(turn()).toMatchObject({ seat, step: 'name', steps: ['card', 'name', 'face'] });
  });
});

it('asks only the newcomer for a face in Play again, wherever they sit', () => {
  useLiveGame.getState().begin({ ...setupFor({ roles: DECK, names: [...'ABCDEF'] }), mode: 'scan' });
  useSeating
    .getState()
    .replace(rematchOf(liveGame(), { everyone: true, requiredRoleIds: [] }, setUpCollection(), 1));
  changeTable({ type: 'add', names: ['Late'] });
  useSeating.getState().change((old) => moveSeat(old, 6, 1));
  expect(seating().seats.map((_, seat) => again(seat).steps.join())).toEqual([
    'card',
    'card,face',
    ...Array(5).fill('card'),
  ]);
});
