import { gameOf } from '../../../test/games';
import { BUNDLED_ROLES, ROLES } from '../../data/catalog';
import { flawOf, suggestedCards } from '../latecomer';
import { rematchOf } from '../seating/rematch';

const owning = (box = {}) => ({ index: BUNDLED_ROLES, offered: ROLES, box });
const join = (name, roleId, after = 0) => ({
  type: 'join',
  seat: { name, roleId, photoId: null, cardCode: null },
  after,
});
const suggested = ({ game }, box) => suggestedCards(game, owning(box));

/** All that is read to closed eyes in the next two nights. */
function heardNext(game) {
  const from = game.seen.length;
  game.day().night().day().night();
  return game.seen.slice(from).flatMap(({ phase, prompt }) => (phase === 'night' ? prompt.say : []));
}

test('a Villager is suggested first, unless My box has none to spare', () => {
  const game = gameOf('werewolf seer').night();
  expect(suggested(game)[0].id).toBe('villager');
  const others = suggested(game, { villager: { suggest: true, owned: 6 } });
  expect(others.map(({ id, weight }) => id !== 'villager' && Math.abs(weight) <= 2)).toEqual([
    true,
    true,
    true,
  ]);
  expect(suggested(game, { [others[0].id]: { suggest: false, owned: null } })).not.toContain(others[0]);
});

test('after several Villagers, the next card leans the other way', () => {
  const game = gameOf('werewolf seer').night();
  for (const name of ['W', 'X', 'Y', 'Z']) game.send(join(name, 'villager'));
  expect(suggested(game)[0].id).toBe('werewolf');
});

test.each([
  ['seer', null],
  ['hunter', null],
  ['wolf-cub', null],
  ['witch', 'showsItself'],
  ['drunk', 'showsItself'],
  ['martyr', 'showsItself'],
  ['cupid', 'missesCall'],
])('the flaw of a late %s is %s', (roleId, flaw) => {
  expect(flawOf(gameOf('werewolf seer').night().game, BUNDLED_ROLES.get(roleId))).toBe(flaw);
});

test('a card gives itself away by bringing back a call that had stopped', () => {
  const { game } = gameOf('werewolf seer', { rules: { callDeadRoles: false } }).night({ werewolf: 'Bo' });
  expect(flawOf(game, BUNDLED_ROLES.get('seer'))).toBe('showsItself');
});

test('any card that is not warned of sounds to the table like a Villager', () => {
  const heardWith = (roleId) => {
    const game = gameOf('werewolf seer').night();
    game.send(join('Zed', roleId));
    return heardNext(game).join(' ');
  };
  const { game } = gameOf('werewolf seer').night();
  const usual = heardWith('villager');
  expect(
    ROLES.filter((role) => !flawOf(game, role) && heardWith(role.id) !== usual).map(({ id }) => id),
  ).toEqual([]);
});

test('a latecomer is one unknown card to the table, alive or dead', () => {
  const game = gameOf('werewolf seer').night();
  const { rolesInPlay } = game.tableBoard;
  game.send(join('Zed', 'seer'));
  expect(game.prompt.say[0]).toBe('Zed joins the game, with one unknown card.');
  expect(game.day({ eliminate: 'Zed' }).tableBoard.rolesInPlay).toEqual(rolesInPlay);
});

test('a latecomer misses the calls that are over, and the open one goes on', () => {
  const game = gameOf('werewolf').upTo('werewolf');
  game.tap('Bo');
  game.send(join('Zed', 'cupid'));
  expect([game.prompt.title, game.pick().prompt.kind, game.out]).toEqual(['Werewolves', 'dawn', ['Bo']]);
});

test('a wolf who would end the game is foreseen, by day and by night', () => {
  const game = gameOf('werewolf werewolf', { players: 5 }).night();
  expect(game.forecast(join('Zed', 'werewolf')).ending).toBe('The werewolves win');
  expect(game.day().upTo('werewolf').forecast(join('Zed', 'werewolf')).ending).toBe('The werewolves win');
});

test('Play again keeps the final seating, and the latecomer’s card', () => {
  const game = gameOf('werewolf', { players: 5 }).night();
  game.send(join('Zed', 'lycan', 1));
  game.send({ type: 'changeChairs', player: 0, other: 4 });
  const { seats, roleIds } = rematchOf(game.game, { everyone: true, requiredRoleIds: [] }, owning(), 1);
  expect(seats.map(({ name }) => name)).toEqual(['Ed', 'Bo', 'Zed', 'Cy', 'Di', 'Ann']);
  expect(roleIds).toContain('lycan');
});

test.each([
  ['cupid', 'cupid', 'opening', null],
  ['cupid', 'cupid', 'werewolf', 'missesCall'],
  ['cupid', 'seer', 'opening', 'showsItself'],
  ['drunk', 'drunk', 'day', null],
  ['martyr', 'martyr', 'day', null],
  ['mayor', 'seer', 'day', 'showsItself'],
  ['mayor', 'influencer', 'day', null],
  ['sasquatch', 'seer', 'day', 'showsItself'],
  ['sasquatch', 'cursed', 'day', null],
])('a late %s, beside a %s at the %s step, has the flaw %s', (roleId, dealt, step, flaw) => {
  expect(flawOf(gameOf(`werewolf ${dealt}`).upTo(step).game, BUNDLED_ROLES.get(roleId))).toBe(flaw);
});

test('of cards that keep the balance, easy ones come first, then the nearest, and no wolf who would win', () => {
  const offered = ['tanner', 'werewolf', 'hunter', 'mayor', 'outcast', 'lycan', 'pacifist'].map((id) =>
    BUNDLED_ROLES.get(id),
  );
  const game = gameOf('werewolf seer').night();
  for (const name of ['Y', 'Z']) game.send(join(name, 'villager'));
  const ids = (played, cards) =>
    suggestedCards(played.game, { ...owning(), offered: cards }).map(({ id }) => id);
  expect(ids(game, offered)).toEqual(['pacifist', 'lycan', 'outcast']);
  const tables = [5, 6].map((players) => gameOf('werewolf werewolf', { players }).night());
  expect(tables.map((table) => ids(table, offered.slice(0, 2)))).toEqual([[], ['werewolf']]);
});

test.each([
  ['before its call tonight', 'cupid minion', (game) => game.upTo('cupid'), 'minion', null],
  ['at its call', 'cupid', (game) => game.upTo('cupid'), 'cupid', 'missesCall'],
  ['at nightfall, though its call is the first', 'cupid', (game) => game.upTo('nightfall'), 'cupid', null],
  [
    'with one of its nights to come',
    'mystery-wolf',
    (game) => game.night().day().night(),
    'mystery-wolf',
    null,
  ],
  ['beside another role with the same call', 'empath', (game) => game.night(), 'evil-empath', 'showsItself'],
])('a card that comes %s', (_, dealt, play, roleId, flaw) => {
  expect(flawOf(play(gameOf(`werewolf ${dealt}`)).game, BUNDLED_ROLES.get(roleId))).toBe(flaw);
});

test('no card is suggested that has a flaw, or needs a card that the table lacks', () => {
  const offered = ['lycan', 'spellcaster', 'pacifist'].map((id) => BUNDLED_ROLES.get(id));
  expect(suggestedCards(gameOf('werewolf').night().game, { ...owning(), offered })).toEqual(offered.slice(2));
});
