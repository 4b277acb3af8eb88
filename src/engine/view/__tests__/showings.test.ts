import { inWords } from '../../../../scripts/inWords';
import { botAnswer } from '../../../../scripts/playtest/bot';
import { randomSetup } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { play, startGame, viewFor } from '../..';
import { seededRandom } from '../../random';
import { ownCardOf, showingsFor } from '../showings';

const shown = (game, viewer = 'moderator') => inWords(showingsFor(game.game, viewer));
const faces = (game) => shown(game).map(({ face }) => face);

function tapping(game, ...players) {
  for (const player of players) game.send({ type: 'tapPlayer', promptId: game.prompt.id, player });
  return game;
}

const BLANK = { cover: 'Turn the screen to the player', face: { title: 'Nothing' } };

test('a false answer is shown exactly as a true one', () => {
  const check = (role) => shown(tapping(gameOf(`werewolf seer ${role}`).upTo('seer'), 2));
  expect(check('werewolf')).toMatchObject([
    { cover: BLANK.cover, face: { lead: 'Is Cy a wolf?', title: 'Yes' } },
  ]);
  expect(check('villager')).toMatchObject([{ face: { title: 'No' } }]);
  expect(check('lycan')).toEqual(check('werewolf'));
  expect(check('wolf-man')).toEqual(check('villager'));
});

test('a pretend call offers a blank card after the same taps as the real one', () => {
  const game = gameOf('werewolf seer witch').night({ werewolf: 'Bo' }).day({ eliminate: 'Cy' });
  expect(shown(tapping(game.upTo('werewolf'), 3))).toEqual([]);
  expect(shown(game.upTo('witch'))).toMatchObject([BLANK]);
  expect(shown(game.upTo('seer'))).toEqual([]);
  expect(shown(tapping(game, 0))).toMatchObject([BLANK]);
});

test('a Witch with no potion left is not shown the victim', () => {
  const game = gameOf('werewolf witch').upTo('werewolf').pick('Cy');
  expect(faces(game)).toMatchObject([{ lead: 'Attacked tonight', players: [{ name: 'Cy', seat: 3 }] }]);
  game.pick('Cy').upTo('day').day().upTo('werewolf').pick('Di');
  expect(shown(game)).toMatchObject([BLANK]);
});

test('several players are shown in turn, and a sleeping one is tapped first', () => {
  expect(shown(tapping(gameOf('werewolf robber').upTo('robber'), 0))).toMatchObject([
    { cover: BLANK.cover, face: { lead: 'Bo, you are now…', role: { id: 'werewolf' }, team: 'werewolf' } },
    { cover: 'Tap Ann’s shoulder', face: { lead: 'Ann, you are now…', role: { id: 'robber' } } },
  ]);
});

test('nightfall offers a card whenever the table knows that someone may have changed', () => {
  const evening = (roles, victim) => gameOf(roles).night({ werewolf: victim }).day();
  expect(shown(evening('werewolf seer apprentice-seer', 'Bo'), 'table')).toMatchObject([
    { cover: 'Tap Cy’s shoulder', face: { role: { id: 'seer' } } },
  ]);
  expect(shown(evening('werewolf seer apprentice-seer', 'Di'), 'table')).toMatchObject([BLANK]);
  expect(shown(evening('werewolf seer', 'Bo'), 'table')).toEqual([]);
});

test('a call offers nothing while secrets are hidden', () => {
  expect(shown(gameOf('werewolf witch').upTo('witch'), 'table')).toEqual([]);
});

test('a long list is spread over cards, and loses nobody', () => {
  const roles = 'illuminati werewolf seer hunter mayor prince lycan tanner';
  const cards = faces(gameOf(roles, { players: 10 }).upTo('illuminati'));
  expect(cards.map(({ players, detail }) => [players.length, detail])).toEqual([
    [4, 'There are more to come.'],
    [3, 'The rest are Villagers.'],
  ]);
  expect(cards.flatMap(({ players }) => players.map(({ role }) => role.id))).toEqual(
    roles.split(' ').slice(1),
  );
});

test('a player’s own card is the one that they know of', () => {
  const game = gameOf('werewolf seer apprentice-seer cursed', { players: 10 }).night({ werewolf: 'Di' });
  const own = (player) => inWords(ownCardOf(game.game, player)).face;
  game.day({ eliminate: 'Bo' });
  expect([own(2).role.id, own(3).team]).toEqual(['apprentice-seer', 'village']);
  game.night();
  expect([own(2).role.id, own(3).team, own(3).detail]).toEqual([
    'seer',
    'werewolf',
    'You have become a wolf.',
  ]);
});

test('in bot games, every signal but a noise has a card, and a pretend call has only blank ones', () => {
  const kinds = new Set();
  for (let seed = 1; seed <= 12; seed++) {
    const random = seededRandom(seed);
    let game = startGame(randomSetup(seed, random));
    while (game.state.stage !== 'over' && game.state.round < 7) {
      const { promptId, optionId = null, players = [] } = botAnswer(game, random);
      const taps = players.map((player) => ({ type: 'tapPlayer', player }));
      for (const tap of [{ type: 'chooseOption', optionId }, ...taps])
        game = play(game, { ...tap, promptId }, PLAYED_AT).game;
      const { signals, decoy } = viewFor(game, 'moderator').prompt;
      const cards = inWords(showingsFor(game, 'moderator'));
      expect(cards.length).toBeGreaterThanOrEqual(
        signals.filter(({ signal }) => signal.kind !== 'noise').length,
      );
      expect(JSON.stringify(cards.map(({ face }) => [face.lead, face.detail]))).not.toMatch(/seem/);
      if (decoy) expect(cards).toMatchObject(cards.map(() => BLANK));
      for (const { face } of cards) kinds.add(face.kind);
      game = play(game, { type: 'answer', promptId }, PLAYED_AT).game;
    }
  }
  expect([...kinds].sort()).toEqual(['answer', 'numbers', 'own', 'players']);
}, 60_000);
