// What a game keeps for the lists, the standings and its own reopening.
import { gameOf } from '../../../../test/games';
import { isClockEvent, isUnannouncedVictim, resumeGame, summarize } from '../..';
import {
  accuser,
  ANN,
  BO,
  CY,
  DI,
  ED,
  kill,
  out,
  played,
  playedBy,
  playedUnder,
  playOn,
  remove,
  revive,
  sendHome,
  swap,
} from '../../__tests__/helpers';
import { evolve } from '../evolve';
import { standingEvents } from '../history';

describe('a finished game’s results', () => {
  const those = ({ game }, field) =>
    summarize(game).players.flatMap(({ name, result }) => (result[field] ? name : []));

  test.each([
    ['the first to be voted out', [{}, out('Flo'), kill('Di')], ['Flo']],
    ['all who died in that night', [{ werewolf: 'Flo', huntress: 'Di' }], ['Di', 'Flo']],
    ['not the second of a day', [{}, { eliminate: 'Cy', hunter: 'Bo' }, {}], ['Cy']],
    ['not a player who went home', [{}, sendHome(DI), out('Flo'), {}], ['Flo']],
  ])('have as first to die %s', (_, steps, names) => {
    expect(those(played('werewolf huntress hunter', ...steps, out('Ann')), 'diedFirst')).toEqual(names);
  });

  test('count a banked win, and a side as it was at the end', () => {
    const game = gameOf('werewolf cursed tanner', { players: 5, rules: { tannerEndsGame: false } });
    playOn(game, kill('Bo'), out('Cy'));
    expect(those(game, 'won')).toEqual(['Ann', 'Bo', 'Cy']);
    expect(summarize(game.game).players[BO].result).toEqual({
      team: 'werewolf',
      dealtRoleId: 'cursed',
      won: true,
      diedFirst: false,
    });
  });
});

test('an event names who acted on whom', () => {
  const { events } = played(
    'werewolf cursed seer',
    { werewolf: 'Bo', seer: 'Di' },
    ['accuse', 'Cy'],
    accuser(ED),
  ).game;
  const headings = ['told', 'converted', 'accuserNamed'].map((kind) =>
    events.findLast(({ fact }) => fact.kind === kind),
  );
  expect(headings).toMatchObject([
    { type: 'inspect', actor: CY, target: DI },
    { type: 'ability', actor: BO, target: BO },
    { type: 'target', actor: ED, target: CY },
  ]);
});

test('the clock’s event is told from the moderator’s, and naming the same accuser again records nothing', () => {
  const game = played('werewolf', {}, { type: 'dayClockRanOut' }, ['accuse', 'Cy'], accuser(ED));
  const { events } = game.game;
  expect(events.filter(isClockEvent).map(({ fact }) => fact)).toEqual([{ kind: 'clock' }]);
  expect(playOn(game, accuser(ED)).game.events).toEqual(events);
});

test('of a game that ended twice, only the last ending stands', () => {
  const game = played('werewolf minion', {}, out('Ann'), swap(BO, CY));
  const endings = () => standingEvents(game.game.events).filter(({ fact }) => fact.kind === 'ended');
  expect(endings()).toEqual([game.game.events.at(-1)]);
  expect(game.refusalOf(remove(DI))).toBe('The game is over.');
  game.send(revive(ANN));
  expect(endings()).toEqual([]);
});

describe('a game that is reopened', () => {
  test.each([{ team: 'neutral' }, { wolf: true }])('goes by its own deal, where a Mayor had %j', (then) => {
    const { game } = gameOf('werewolf mayor');
    const deal = game.setup.deal.map((card) => (card.roleId === 'mayor' ? { ...card, ...then } : card));
    const reopened = resumeGame({ ...game, setup: { ...game.setup, deal } });
    expect([reopened.roles.get('mayor'), reopened.state.players[BO]]).toMatchObject([then, then]);
  });

  test('knows the cards that other cards can hand out', () => {
    const ids = gameOf('alpha-wolf apprentice-seer').game.setup.deal.map(({ roleId }) => roleId);
    expect(ids.sort()).toEqual(['alpha-wolf', 'apprentice-seer', 'seer', 'villager', 'werewolf']);
  });

  test('keeps a count of hands, unless there are more than voters', () => {
    const { game } = played('werewolf', {}, ['accuse', 'Cy']);
    const kept = (hands) =>
      resumeGame({ ...game, draft: { optionId: 'tally', players: [], hands } }).draft.hands;
    expect([8, 9].map(kept)).toEqual([8, 0]);
  });

  test('takes back one player’s banked win, as format 1 did', () => {
    const { state } = playedUnder(
      { tannerEndsGame: false },
      'werewolf tanner tanner',
      kill('Bo'),
      out('Cy'),
    ).game;
    expect(evolve(state, { kind: 'unbanked', player: BO }).banked).toMatchObject([{ players: [CY] }]);
  });

  test('is refused when a fact can’t follow those before it', () => {
    const { state } = gameOf('werewolf').game;
    const newcomer = { name: 'Zed' };
    expect(() => evolve(state, { kind: 'pointedAt', count: {} })).toThrow('Nobody is pointing');
    expect(() => evolve(state, { kind: 'joined', player: 9, newcomer, card: {}, after: ANN })).toThrow(
      'out of turn',
    );
  });
});

test('a victim is unannounced only at the dawn of their death', () => {
  const game = playOn(gameOf('werewolf').upTo('werewolf'), remove(DI), sendHome(ED));
  const unannounced = () => [BO, CY, DI, ED].filter((player) => isUnannouncedVictim(game.game, player));
  expect(unannounced()).toEqual([]);
  game.pick('Cy');
  expect(unannounced()).toEqual([CY, DI]);
  game.pick();
  expect(unannounced()).toEqual([]);
});

describe('a count of hands', () => {
  const counting = (roles, night = {}) => {
    const game = playedBy(9, roles, night, ['accuse', 'Ida']);
    game.choose('tally');
    return game;
  };

  test('falls with a lowered hand if it was made by name, and stays if it was a number', () => {
    const handsAfter = (number) => {
      const game = counting('werewolf');
      game.countHands(number);
      for (const name of ['Bo', 'Cy', 'Bo']) game.tap(name);
      return game.prompt.tally.hands;
    };
    expect([0, 5].map(handsAfter)).toEqual([1, 5]);
  });

  test('is explained by the roles that changed its result, and by no other', () => {
    const why = (game, ...names) => {
      for (const name of names) game.tap(name);
      return game.prompt.tally.why;
    };
    expect(
      why(
        counting('werewolf mummer the-mummy', { mummer: 'Di', 'the-mummy': 'Ed' }),
        'Bo',
        'Cy',
        'Ed',
        'Flo',
      ),
    ).toBe('Hidden roles change the result. Di votes as Bo, the Mummer, does.');
    expect(why(counting('werewolf influencer', kill('Hal')), 'Bo', 'Cy', 'Ed', 'Flo')).toBe(
      'Hidden roles change the result. Bo, the Influencer, adds a vote to eliminate.',
    );
  });

  test('watches the later of two holds on one voter', () => {
    const game = counting('werewolf mummer the-mummy', { 'the-mummy': 'Di', mummer: 'Di' });
    expect(game.prompt.tally.watched.map(({ id }) => id)).toEqual([BO, DI]);
  });
});

test('a vote counts as an accusation unless it closes one', () => {
  const accused = (...steps) => played('werewolf', {}, ...steps).board.day.accusations;
  expect(accused(['accuse', 'Cy'], ['spare'], ['eliminate', 'Di'])).toEqual([CY, DI]);
  expect(accused(['accuse', 'Cy'], ['eliminate'])).toEqual([CY]);
});

test('a correction keeps the day’s accusations in order, and stores them as a plain list', () => {
  const steps = [['accuse', 'Di'], ['spare'], ['accuse', 'Cy'], ['spare'], ['eliminate', 'Bo']];
  const { game, board } = played('werewolf', {}, ...steps, { type: 'revive', player: BO });
  expect(board.day.accusations).toEqual([DI, CY]);
  expect(game.events.at(-1).fact.state.today.accusations).toEqual([DI, CY]);
});

test('an accusation copies no list that grows with the day', () => {
  const day = played('werewolf', {}, ['accuse', 'Cy'], ['spare']);
  const before = day.game.state;
  day.answer('accuse', 'Di');
  expect(day.game.state.today.accusations.earlier).toBe(before.today.accusations);
  expect(day.game.state.answered).toBe(before.answered);
});

test('a new pace leaves the other news to be read', () => {
  const game = played('werewolf', {}, sendHome(CY), { type: 'setPace', doubleUntil: 4 });
  expect(game.prompt.say[0]).toBe('Cy has gone home.');
});
