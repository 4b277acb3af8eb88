import { gameOf } from '../../../../test/games';

const factsOf = (game, kind) => game.game.events.map(({ fact }) => fact).filter((fact) => fact.kind === kind);
const cause = (by, roleId, death = null) => ({ by, roleId, death });

describe('an effect records the card and the death that made it', () => {
  test('along a chain of deaths', () => {
    const game = gameOf('werewolf cupid hunter wolf-cub', { players: 10 }).night({
      cupid: ['Cy', 'Ed'],
      werewolf: 'Ed',
      hunter: 'Di',
    });
    expect(factsOf(game, 'died').map(({ death }) => death.cause)).toEqual([
      cause(0, 'werewolf'),
      cause(1, 'cupid', 4),
      cause(2, 'hunter', 2),
    ]);
    expect(factsOf(game, 'asked')[0].task.cause).toEqual(cause(2, 'hunter', 2));
    expect(game.game.state.marks.map((mark) => mark.cause)).toEqual([
      cause(1, 'cupid'),
      cause(1, 'cupid'),
      cause(3, 'wolf-cub', 3),
    ]);
  });

  test('for an heir, and the notice that waits for them', () => {
    const game = gameOf('werewolf seer apprentice-seer').night({ werewolf: 'Bo' });
    const promotion = cause(2, 'apprentice-seer', 1);
    expect([factsOf(game, 'converted')[0].cause, game.game.state.marks[0].cause]).toEqual([
      promotion,
      promotion,
    ]);
  });

  test('for banked wins', () => {
    const game = gameOf('werewolf tanner hoodlum', { rules: { tannerEndsGame: false } }).night({
      hoodlum: 'Bo',
      werewolf: 'Bo',
    });
    expect(game.game.state.banked.map((win) => win.cause)).toEqual([
      cause(1, 'tanner', 1),
      cause(2, 'hoodlum', 1),
    ]);
  });

  test('but a bite owes nothing to its maker’s later death', () => {
    const game = gameOf('werewolf vampire huntress')
      .night({ vampire: 'Di', huntress: 'Bo' })
      .day({ accuse: ['Ed', 'Ed'] });
    expect(factsOf(game, 'died')[1].death.cause).toEqual(cause(1, 'vampire'));
  });
});

test('a ballot names its voters, or only counts them', () => {
  const game = gameOf('werewolf spellcaster').night({ spellcaster: 'Cy' });
  game.answer('accuse', 'Bo');
  game.choose('tally');
  expect(() => game.tap('Cy')).toThrow('Cy has no vote today.');
  game.answer('tally', 'Ed', 'Ann');
  game.answer('accuse', 'Di');
  game.choose('tally');
  game.countHands(4);
  expect(factsOf(game.pick(), 'ballot').map(({ ballot }) => ballot)).toEqual([
    { accused: 1, hands: 2, voters: [0, 4], votesFor: 2, votesAgainst: 5 },
    { accused: 3, hands: 4, voters: [], votesFor: 4, votesAgainst: 3 },
  ]);
});
