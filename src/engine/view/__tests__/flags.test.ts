// The board's small facts, which the screens draw without a second thought.
import { gameOf } from '../../../../test/games';
import { accountsForTheLiving, cueOf, isOver, viewFor } from '../..';
import {
  accuser,
  BO,
  CY,
  DI,
  ED,
  join,
  kill,
  out,
  played,
  playedUnder,
  playOn,
  remove,
  revive,
  sendHome,
} from '../../__tests__/helpers';
import { inWords } from '../../../../scripts/inWords';
import { showingsFor } from '../showings';

test('a secret step is a card with nothing on it for the table', () => {
  const filled = Object.entries(gameOf('werewolf').upTo('werewolf').tableBoard.prompt).filter(
    ([, value]) => value !== null && value !== false && value.length !== 0,
  );
  expect(Object.fromEntries(filled)).toEqual({
    id: 'withheld',
    kind: 'withheld',
    icon: 'lock',
    title: 'Secrets are hidden',
    confirmLabel: 'Show this step',
  });
});

test('eyes are closed from the first call until words wake the table', () => {
  const steps = (id) =>
    played(`werewolf ${id}`, kill('Bo'), {}).seen.map(
      ({ prompt, eyesClosed }) => `${prompt.kind} ${eyesClosed}`,
    );
  const night = ['opening false', 'nightfall false', 'call true'];
  expect([...new Set(steps('grave-robber'))]).toEqual([...night, 'trigger true', 'dawn false', 'day false']);
  expect([...new Set(steps('reanimator'))]).toEqual([...night, 'trigger false', 'dawn false', 'day false']);
  expect(played('werewolf martyr', {}, ['eliminate', 'Cy']).board.eyesClosed).toBe(false);
  expect(gameOf('werewolf').upTo('werewolf').tableBoard.eyesClosed).toBe(false);
});

test('the ending, and the votes that are left, are the moderator’s to announce', () => {
  const game = played('werewolf', {});
  expect([game.board.day.eliminationsLeft, game.tableBoard.day.eliminationsLeft]).toEqual([1, null]);
  expect([game.board.ending, isOver(game.game)]).toEqual([null, false]);
  game.day(out('Ann'));
  expect([game.board.ending.winner, game.tableBoard.ending, isOver(game.game)]).toEqual([
    'village',
    null,
    true,
  ]);
});

test('a game that ends in the night wakes the table, unless it is awake', () => {
  const wakes = (game) =>
    playOn(game, { type: 'endEarly' }).board.ending.say[0] === 'Everyone, open your eyes.';
  expect(wakes(gameOf('werewolf').upTo('werewolf'))).toBe(true);
  expect(wakes(gameOf('werewolf reanimator').upTo('werewolf').pick('Cy').pick())).toBe(false);
  expect(wakes(played('werewolf', {}))).toBe(false);
});

test('the accused and the accuser are marked until the verdict, or until the accused leaves', () => {
  const marked = ({ board }) => [
    board.tiles.filter(({ accused }) => accused).map(({ seat }) => seat),
    board.day.accuser,
  ];
  const onTrial = () => played('werewolf', {}, ['accuse', 'Cy'], accuser(DI));
  expect(marked(onTrial())).toEqual([[3], DI]);
  expect(marked(playOn(onTrial(), ['spare']))).toEqual([[], null]);
  expect(marked(playOn(onTrial(), remove(CY)))).toEqual([[], null]);
  expect(marked(playOn(onTrial(), remove(CY), revive(CY)))).toEqual([[3], DI]);
  expect(marked(playOn(onTrial(), ['eliminate'], revive(CY)))).toEqual([[], null]);
});

describe('Undo', () => {
  const UNDO = { type: 'undo', publicOnly: true };
  const SECRET = 'Show secrets first, to see what Undo takes back.';

  test.each([
    [[], false, false, 'There is nothing to undo in this phase.'],
    [[['accuse', 'Cy'], accuser(DI)], true, true, null],
    [[{ type: 'rename', player: CY, name: 'Cyrus' }], true, true, null],
    [[{ type: 'changeChairs', player: CY, other: ED }], true, true, null],
    [[{ type: 'setPace', doubleUntil: 4 }], true, true, null],
    [[{ type: 'endEarly' }], true, true, null],
    [[{ type: 'note', player: null, text: 'Hm' }], true, false, SECRET],
    [[['assassin@1', 'Cy']], true, false, SECRET],
  ])(
    'after %j is offered to the moderator (%s) and with secrets hidden (%s)',
    (steps, shown, hidden, refusal) => {
      const game = played('werewolf assassin', {}, ...steps);
      expect([game.board.canUndo, game.tableBoard.canUndo, game.refusalOf(UNDO)]).toEqual([
        shown,
        hidden,
        refusal,
      ]);
    },
  );

  test('takes back a tap, but not one that is hidden', () => {
    const day = played('werewolf', {});
    day.choose('accuse');
    expect([day.board.canUndo, day.tableBoard.canUndo]).toEqual([true, true]);
    const night = gameOf('werewolf').upTo('werewolf');
    night.tap('Cy');
    expect(night.refusalOf(UNDO)).toBe(SECRET);
  });
});

describe('badges', () => {
  const kinds = (board, player) => board.tiles[player].badges.map(({ kind }) => kind);

  test('reach the table only if they were announced, in an order of their own, and only on the living', () => {
    const night = { priest: 'Flo', spellcaster: 'Flo', 'old-woman': 'Flo', zombie: 'Flo' };
    const game = played('werewolf spellcaster old-woman zombie priest', night);
    expect(kinds(game.board, 5)).toEqual(['shielded', 'silenced', 'banished', 'mindless']);
    expect(kinds(game.tableBoard, 5)).toEqual(['banished', 'mindless', 'silenced']);
    expect(game.tile('Flo').badges.map(({ team }) => team)).toEqual(['village', null, null, null]);
    expect(kinds(playOn(game, remove(5)).tableBoard, 5)).toEqual([]);
  });

  test('and notices say once what two roles did alike, and notices go by seat', () => {
    const night = {
      magician: { silence: 'Hal' },
      spellcaster: 'Hal',
      'old-woman': 'Hal',
      zombie: 'Ann',
      werewolf: 'Flo',
    };
    const game = played('werewolf magician spellcaster old-woman zombie innocent', night);
    expect(game.tile('Hal').badges[0].explanation).toBe('Hal may not speak, accuse or vote today.');
    expect(game.tableBoard.day.notices).toEqual([
      'Today the voting goes on until someone on the werewolves’ side is out.',
      'Ann has no vote for the rest of the game.',
      'Hal is away today, and can’t speak, vote or be accused.',
      'Hal may not speak, accuse or vote today.',
    ]);
  });
});

test('no tile is barred or shows a former card at a step with no pick', () => {
  expect(
    gameOf('werewolf')
      .upTo('dawn')
      .board.tiles.filter((tile) => tile.barred ?? tile.dealtRole),
  ).toEqual([]);
});

test('a day stays on the table’s board where a Mayor may be alive, until hands are counted', () => {
  const game = played('werewolf mayor', {}, ['accuse', 'Cy']);
  expect(game.tableBoard.prompt.kind).toBe('defense');
  game.choose('tally');
  expect(game.tableBoard.prompt.kind).toBe('withheld');
});

test.each([
  ['at the start', {}, [], true],
  ['once a card is shown', {}, [kill('Bo')], true],
  ['but not once one stays hidden', { reveal: 'team' }, [kill('Bo')], false],
  ['nor with a latecomer', {}, [{}, join('seer')], false],
  ['even where the numbers agree', { reveal: 'team' }, [kill('Bo'), join('seer')], false],
  ['until the latecomer’s card is shown', {}, [{}, join('seer'), out('Zed')], true],
])('the roles in play are the cards of the living %s', (_, rules, steps, sure) => {
  expect(accountsForTheLiving(viewFor(playedUnder(rules, 'werewolf seer', ...steps).game, 'table'))).toBe(
    sure,
  );
});

test('a vote has its sound, and a ruling that overturns it has none', () => {
  const game = played('werewolf magistrate', {}, ['eliminate', 'Cy']);
  expect(cueOf(game.game).kind).toBe('verdict');
  expect(cueOf(playOn(game, ['overturn']).game)).toBeNull();
});

describe('what is held up', () => {
  const faces = ({ game }, viewer = 'moderator') =>
    inWords(showingsFor(game, viewer)).map(({ face }) => face);

  test('says when more cards are to come', () => {
    const game = gameOf('werewolf elusive-seer', { players: 10 }).upTo('elusive-seer');
    expect(faces(game).map(({ players, detail }) => [players.length, detail])).toEqual([
      [4, 'There are more to come.'],
      [4, undefined],
    ]);
  });

  test('tells the Den Mother that there is no answer', () => {
    expect(faces(played('werewolf seer den-mother', kill('Bo'), {}).upTo('den-mother'))).toMatchObject([
      { kind: 'answer', lead: 'The Seer is dead.', title: 'No answer' },
    ]);
  });

  test('for an absent role is a blank card, only after a choice that would have had an answer', () => {
    const game = played('werewolf magician', sendHome(BO)).upTo('magician');
    game.tap('Cy');
    game.choose('check');
    expect(faces(game)).toMatchObject([{ kind: 'answer', title: 'Nothing' }]);
    game.choose('guard');
    expect(faces(game)).toEqual([]);
  });

  test('is nothing by day, or once the game is over', () => {
    const game = played('werewolf vampire', {});
    expect([faces(game), faces(playOn(game, { type: 'endEarly' }))]).toEqual([[], []]);
  });
});

test('a player knows of a new role from the nightfall on, and a latecomer knows their card', () => {
  const known = ({ game }, player) => viewFor(game, { player }).identity.roleId;
  const game = played('werewolf seer apprentice-seer', kill('Bo'), join('mayor'), {});
  expect([known(game, CY), known(game, 8)]).toEqual(['apprentice-seer', 'mayor']);
  expect(game.prompt.signals).toMatchObject([{ to: CY, signal: { kind: 'youAre' } }]);
  expect(known(game.pick(), CY)).toBe('seer');
});
