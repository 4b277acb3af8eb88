// What a correction hands on, takes back and makes up for, by the kind of effect.
import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { recapOf, resumeGame } from '../..';
import {
  ANN,
  badgesOn,
  BO,
  callsTonight,
  changeRole,
  CY,
  DI,
  ED,
  FLO,
  join,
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
  texts,
} from '../../__tests__/helpers';

const BANKS = { tannerEndsGame: false };
const hunted = (roles, victim) => gameOf(roles).upTo('werewolf').pick(victim);
const withdrawn = (game) => texts(game.log().filter((line) => line.withdrawn));
const banked = ({ game }) => game.state.banked.flatMap(({ players }) => players);
const taps = (game) => game.secrets.filter((note) => note.startsWith('Tap'));
const tap = (name, what) => `Tap ${name}’s shoulder, and show that they are now ${what}.`;

describe('after a swap at dawn, the moderator’s notes name the true holder', () => {
  test.each([
    [
      'of a kill',
      () => gameOf('werewolf huntress').upTo('huntress').pick('Di'),
      'Cy, the Huntress, shot Di. Di dies.',
    ],
    ['of a wasted kill', () => hunted('werewolf huntress', 'Di').pick('Di'), 'Cy, the Huntress, shot Di.'],
    [
      'of a pick that did nothing',
      () => gameOf('werewolf chupacabra').upTo('chupacabra').pick('Di'),
      'Cy, the Chupacabra, picked Di, to no effect.',
    ],
    [
      'of a guard',
      () => gameOf('werewolf bodyguard').upTo('bodyguard').pick('Di').pick('Di'),
      'The werewolves attacked Di. Cy, the Bodyguard, stood guard. Di lives.',
    ],
  ])('%s', (_, play, note) => {
    expect(playOn(play(), swap(BO, CY)).secrets).toContain(note);
  });
});

describe('what goes with a card:', () => {
  test('a spent use', () => {
    const game = played('werewolf priest', { priest: 'Di' }, swap(BO, CY));
    expect(['Bo', 'Cy', 'Di'].map((name) => badgesOn(game, name))).toEqual([[], ['Spent'], ['Shielded']]);
  });

  test('the wolf that a Mortician has buried', () => {
    const game = played('werewolf mortician villager werewolf', { mortician: 'Di' }, swap(BO, CY), {});
    expect(game.upTo('mortician').secrets[0]).toContain('Cy wakes. They have buried a wolf');
  });

  test('a banked win that its true holder has earned too', () => {
    const game = played('werewolf hoodlum', { hoodlum: 'Di', werewolf: 'Di' }, {}, swap(BO, CY), {
      type: 'endEarly',
    });
    expect(game.board.ending.wins).toMatchObject([
      { players: [CY], reason: 'Cy outlasted every marked player.' },
    ]);
    expect(withdrawn(game)).toEqual([]);
  });

  test('the tap that is due at nightfall', () => {
    expect(taps(played('werewolf cursed', kill('Bo'), swap(BO, CY), {}))).toEqual([tap('Cy', 'a wolf')]);
  });

  test('not a pardon that the table has yet to hear', () => {
    const game = played('werewolf prince', {}, ['eliminate', 'Bo'], swap(BO, CY, { quietly: true }));
    expect([game.out, game.prompt.say.join().includes('Prince')]).toEqual([[], false]);
    const other = played('werewolf prince mayor', {}, ['eliminate', 'Bo'], swap(CY, DI));
    expect(other.prompt.say[0]).toBe('Bo is the Prince, and is pardoned this once.');
  });
});

describe('a card that leaves the game', () => {
  test('takes along the side that it turned to, and brings it back', () => {
    const game = played('werewolf cursed', kill('Bo'), changeRole(BO, 'mayor'));
    expect([game.tile('Bo').wolf, withdrawn(game)]).toEqual([false, ['Bo, the Cursed, is now a wolf.']]);
    playOn(game, changeRole(DI, 'lycan'), swap(DI, ED));
    expect(game.board.tiles.filter(({ wolf }) => wolf)).toHaveLength(1);
    game.send(changeRole(CY, 'cursed'));
    expect([game.tile('Cy').wolf, withdrawn(game)]).toEqual([true, []]);
  });

  test('leaves another player as it made them', () => {
    const bite = { werewolf: 'Di', 'alpha-wolf': 'Di' };
    const game = played('werewolf alpha-wolf', {}, out('Ann'), bite, changeRole(BO, 'werewolf'));
    expect(game.tile('Di').role.id).toBe('werewolf');
  });

  test('takes its open question along', () => {
    const game = played('werewolf magistrate', {}, ['accuse', 'Di'], ['spare'], changeRole(BO, 'mayor'));
    expect(game.prompt.kind).toBe('day');
  });

  test('is still called if the table has heard one of its calls', () => {
    const calls = (roles, ...steps) => callsTonight(played(`werewolf ${roles}`, ...steps));
    expect(calls('seer', changeRole(BO, 'mayor'))).toEqual(['Werewolves']);
    expect(calls('seer', {}, changeRole(BO, 'mayor'), {})).toEqual(['Werewolves', 'Seer']);
    const cupid = playOn(gameOf('werewolf cupid').upTo('cupid'), changeRole(BO, 'mayor'));
    expect(cupid.pick().prompt.title).toBe('Lovers');
  });

  test('is still called if it is also the spare card', () => {
    const game = playOn(gameOf('werewolf seer drunk', { spareRoleId: 'seer' }), changeRole(BO, 'mayor'));
    expect(callsTonight(game)).toContain('Seer');
  });

  test('hands its spent use to nobody who was only given a copy of their own', () => {
    const spent = (game) =>
      game.board.tiles.filter(({ name }) => badgesOn(game, name).includes('Spent')).map(({ name }) => name);
    const game = played('werewolf priest priest', { priest: ['Flo', 'Gus'] });
    playOn(game, changeRole(BO, 'villager'), changeRole(DI, 'priest'));
    expect(spent(game)).toEqual(['Cy', 'Di']);
    playOn(game, changeRole(CY, 'villager'), changeRole(ED, 'priest'));
    expect(spent(game)).toEqual(['Di', 'Ed']);
  });

  test('hands nothing to a player who no longer holds the copy that they were given', () => {
    const game = played(
      'werewolf priest',
      { priest: 'Flo' },
      changeRole(CY, 'priest'),
      swap(CY, DI),
      changeRole(BO, 'mayor'),
    );
    expect(badgesOn(game, 'Cy')).toEqual([]);
  });
});

describe('the table’s list of cards', () => {
  const listed = (game) => game.tableBoard.rolesInPlay.map(({ role }) => role.id).join(' ');

  test('follows a correction before play, and then gives none away', () => {
    expect(listed(played('seer werewolf', changeRole(ANN, 'mayor')))).toBe('mayor villager werewolf');
    expect(listed(played('seer werewolf', {}, {}, changeRole(ANN, 'mayor')))).toBe('seer villager werewolf');
  });

  test('never held a latecomer’s card', () => {
    const game = played('seer werewolf', {}, join('seer'), out('Zed'), changeRole(8, 'mayor'));
    expect(listed(game)).toBe('seer villager werewolf');
  });
});

describe('what should have happened, happens now:', () => {
  test('a death that was due at a night’s end, which no guard of tonight holds off', () => {
    expect(played('werewolf', {}, changeRole(BO, 'ghost')).out).toEqual(['Bo']);
    expect(played('werewolf', {}, changeRole(BO, 'ghost', { quietly: true })).out).toEqual([]);
    const atNight = played('werewolf', {}, {}, changeRole(BO, 'ghost'));
    expect([atNight.out, atNight.night().out]).toEqual([[], ['Bo']]);
  });

  test('a turning that was due at dusk, once however many have passed', () => {
    const game = played('werewolf', {}, {}, {}, {}, {});
    expect(texts(game.forecast(changeRole(BO, 'sasquatch')).lines)).toEqual([
      'Bo, the Sasquatch, is now a wolf.',
    ]);
    expect(taps(playOn(game, changeRole(BO, 'sasquatch'), out('Flo')))).toEqual([tap('Bo', 'a wolf')]);
  });

  test('an Old Man’s death, once however many nights he has outstayed', () => {
    const game = played('werewolf', {}, {}, {}, {}, {}, {});
    expect(texts(game.forecast(changeRole(BO, 'old-man')).lines)).toEqual([
      'Bo, the Old Man, ran out of days.',
    ]);
  });

  test('a question from this dusk, and none from an earlier one', () => {
    expect(played('werewolf werewolf', {}, {}, {}, changeRole(BO, 'teenage-werewolf')).prompt.kind).toBe(
      'day',
    );
    const game = played('teenage-werewolf werewolf', {}, ['end-day'], changeRole(BO, 'teenage-werewolf'));
    expect([game.tile('Ann').awake, game.pick().tile('Bo').awake]).toEqual([true, true]);
  });

  test('an explosion, beside those who are still there', () => {
    const game = played('werewolf', kill('Di'), out('Ed'), {});
    expect(texts(game.forecast(changeRole(DI, 'mad-bomber')).lines)).toEqual([
      'Di, the Mad Bomber, blew up beside Cy.',
    ]);
    expect(played('werewolf', kill('Di'), {}, changeRole(DI, 'mad-bomber')).out).toEqual(['Cy', 'Di', 'Ed']);
  });

  test('what a check should have set off', () => {
    const game = played('werewolf seer', { seer: 'Cy' }, changeRole(CY, 'illusionist'));
    expect(badgesOn(game, 'Cy')).toEqual(['Illusion']);
  });

  test('each ability that a Monster has missed', () => {
    const game = played(
      'werewolf villager seer mayor',
      kill('Cy'),
      out('Di'),
      {},
      changeRole(BO, 'frankensteins-monster'),
    );
    expect(taps(game.day())).toEqual([tap('Bo', 'able to act as the Seer and the Mayor')]);
  });

  test('an inheritance, but only for an heir who outlives what that death sets off', () => {
    const heir = (night) =>
      played(
        'werewolf priest doppelganger',
        { doppelganger: 'Di', werewolf: 'Di', ...night },
        changeRole(DI, 'mad-bomber'),
      ).tile('Cy');
    expect(heir({})).toMatchObject({ life: 'dead', role: { id: 'doppelganger' } });
    expect(heir({ priest: 'Cy' })).toMatchObject({ life: 'alive', role: { id: 'mad-bomber' } });
  });

  test('a promotion, shown at this nightfall if that is still to come, and otherwise at the next', () => {
    const early = played('werewolf seer', kill('Bo'), {}, changeRole(CY, 'apprentice-seer'));
    expect([taps(early), taps(early.night().day())]).toEqual([[tap('Cy', 'the Seer')], []]);
    const late = played('werewolf seer', kill('Bo'), {}, [], changeRole(CY, 'apprentice-seer'));
    expect(taps(late.night().day())).toEqual([tap('Cy', 'the Seer')]);
  });

  test('nothing, in a game that was drawn or ended early', () => {
    const games = [[{ type: 'endEarly' }], [{}, {}, {}, {}, ['draw']]].map((ending) =>
      played('werewolf', kill('Di'), ...ending, changeRole(DI, 'time-bandit')),
    );
    expect(games.map((game) => texts(game.log()).join().includes('stole time'))).toEqual([false, false]);
  });
});

describe('what should not have happened is taken back:', () => {
  test('a wrong Ghost’s death, while it is unread', () => {
    expect(playOn(gameOf('werewolf ghost').upTo('dawn'), changeRole(BO, 'mayor')).out).toEqual([]);
  });

  test('a wrong Sasquatch’s turning', () => {
    const game = played('werewolf sasquatch', {}, {}, {}, swap(BO, CY));
    expect([game.tile('Bo').wolf, game.tile('Cy').wolf]).toEqual([false, true]);
  });

  test('what an heir did with a card that was never theirs', () => {
    const [first, second] = [{ doppelganger: 'Cy', werewolf: 'Cy' }, { priest: 'Di' }];
    const game = played('werewolf doppelganger priest', first, {}, second, revive(CY));
    expect([game.tile('Bo').role.id, badgesOn(game, 'Di')]).toEqual(['doppelganger', []]);
    const monster = played('werewolf frankensteins-monster priest', kill('Cy'), {}, second, revive(CY));
    expect(badgesOn(monster, 'Di')).toEqual([]);
  });

  test('but not the pack’s kill, whoever woke for it', () => {
    const game = played(
      'doppelganger werewolf werewolf',
      { doppelganger: 'Bo' },
      out('Bo'),
      kill('Di'),
      revive(BO),
    );
    expect(game.out).toEqual(['Di']);
  });

  test('a departure that called an attack off, which is back on only in its own night', () => {
    const leaving = () => playOn(hunted('werewolf seer', 'Di'), sendHome(DI));
    expect(playOn(leaving(), revive(DI), {}).out).toEqual(['Di']);
    expect(playOn(leaving(), {}, revive(DI)).out).toEqual([]);
  });

  test('a win that a death gave, and no other', () => {
    const game = playedUnder(BANKS, 'werewolf tanner tanner', kill('Bo'), out('Cy'), {});
    expect(banked(playOn(game, revive(BO)))).toEqual([CY]);
    expect(withdrawn(game).join()).not.toContain('Cy');
  });

  test('a death in the place of the condemned, with no other choice of that game', () => {
    const game = played(
      'werewolf martyr priest',
      { priest: 'Flo' },
      ['eliminate', 'Di'],
      ['volunteer'],
      revive(BO),
    );
    expect([game.out, badgesOn(game, 'Bo'), badgesOn(game, 'Flo')]).toEqual([[], [], ['Shielded']]);
  });

  test('one of two victims, and not the shot that was spent on one', () => {
    expect(playedUnder({ doubleUntil: 4 }, 'werewolf', kill(['Di', 'Ed']), revive(DI)).out).toEqual(['Ed']);
    expect(badgesOn(played('werewolf huntress', { huntress: 'Di' }, revive(DI)), 'Bo')).toEqual(['Spent']);
  });
});

describe('what the table has heard stands:', () => {
  test.each([
    ['a victim who was the Tough Guy', 'villager', kill('Bo'), changeRole(BO, 'tough-guy'), ['Bo']],
    ['a wolf who was none', 'revealer werewolf', { revealer: 'Cy' }, changeRole(CY, 'mayor'), ['Cy']],
    ['a Revealer who was none', 'revealer', { revealer: 'Di' }, swap(BO, CY), ['Bo']],
  ])('%s', (_, roles, night, correction, dead) => {
    expect(played(`werewolf ${roles}`, night, correction).out).toEqual(dead);
  });

  test('a revival kills nobody who would have sat beside a bomb', () => {
    const game = played(
      'werewolf villager villager mad-bomber',
      kill('Ed'),
      out('Di'),
      {},
      revive(ED, { othersToo: false }),
    );
    expect(game.out).toEqual(['Cy', 'Di', 'Flo']);
  });
});

test('a correction of other players leaves an unread shot, a theft and a turning as they are', () => {
  const night = { robber: 'Di', werewolf: 'Gus' };
  const game = playedBy(10, 'werewolf hunter robber mayor lycan villager cursed', night, [
    'eliminate',
    'Bo',
  ]).pick('Hal');
  const before = inWords(recapOf(game.game));
  expect(game.forecast(swap(ED, FLO))).toMatchObject({ withdrawn: [], lines: [], revived: [] });
  expect(inWords(recapOf(playOn(game, swap(ED, FLO)).game))[0]).toEqual(before[0]);
});

describe('giving a player their own card again', () => {
  test('undoes their changes alone, for good, and tells the log what they had been', () => {
    const night = { doppelganger: 'Di', priest: 'Bo', werewolf: 'Di' };
    const game = played('werewolf doppelganger cursed mayor priest', night, {}, kill('Cy'));
    game.send(changeRole(BO, 'doppelganger'));
    expect(texts(game.log()).at(-1)).toBe('Corrected: Bo is the Doppelgänger, not the Mayor.');
    expect([game.tile('Bo').role.id, badgesOn(game, 'Bo'), game.tile('Cy').wolf]).toEqual([
      'doppelganger',
      ['Shielded'],
      true,
    ]);
  });

  test('drops the tap that would have told them of the change', () => {
    expect(taps(played('werewolf cursed', kill('Bo'), changeRole(BO, 'cursed'), {}))).toEqual([]);
  });

  test('differs from making the card that they have become the one that they were dealt', () => {
    const game = played('werewolf seer apprentice-seer', kill('Bo'), changeRole(CY, 'seer'));
    expect(texts(game.log()).at(-1)).toBe('Corrected: Cy is the Seer, not the Apprentice Seer.');
    expect(game.refusalOf(changeRole(CY, 'seer'))).toBe('Cy is already the Seer.');
  });
});

test('an heir who is found late stands in line behind an explosion that was found late too', () => {
  const found = [changeRole(DI, 'mad-bomber', { quietly: true }), changeRole(ED, 'frankensteins-monster')];
  const game = played('werewolf priest', { priest: 'Ed', werewolf: 'Di' }, ...found);
  expect(game.tile('Ed').gainedRoles).toMatchObject([{ id: 'mad-bomber' }]);
});

test('each attack is judged by its own target’s card, whichever came first', () => {
  const game = hunted('werewolf outsider-wolf', 'Di').pick('Ed');
  expect(playOn(game, changeRole(ED, 'tough-guy')).out).toEqual(['Di']);
});

test('a guard from an earlier night does not stand in for a Tough Guy’s strength', () => {
  const game = played('werewolf bodyguard', { bodyguard: 'Di' }, {}).upTo('werewolf').pick('Di');
  expect(playOn(game, changeRole(DI, 'tough-guy')).out).toEqual([]);
});

test('a third victim goes with a wrong Big Bad Wolf, and the second stays with the pace', () => {
  const game = gameOf('werewolf big-bad-wolf', { players: 12, rules: { doubleUntil: 4 } });
  game.upTo('werewolf').pick('Di', 'Hal', 'Ed');
  expect(playOn(game, changeRole(BO, 'werewolf')).out).toEqual(['Di', 'Hal']);
});

test('a revival alone leaves out a lover whose death is still unread', () => {
  const game = gameOf('werewolf cupid').upTo('cupid').pick('Di', 'Ed').upTo('werewolf').pick('Di');
  expect(playOn(game, revive(DI, { othersToo: false })).out).toEqual(['Ed']);
});

test('a revived Reanimator does not hand back the victim of the night', () => {
  const game = played('werewolf reanimator', { werewolf: 'Di', reanimator: true }, revive(BO));
  expect([game.out, badgesOn(game, 'Bo')]).toEqual([[], ['Spent']]);
});

test('the dead are tapped for no change, and of two changes the first is shown if the second is taken back', () => {
  const night = { doppelganger: 'Cy', werewolf: 'Cy' };
  const game = played(
    'werewolf doppelganger apprentice-seer seer',
    night,
    ['eliminate', 'Di'],
    revive(DI),
    {},
  );
  expect(taps(game)).toEqual([tap('Bo', 'the Apprentice Seer')]);
  expect(taps(playOn(game, remove(BO), revive(CY)))).toEqual([]);
});

describe('a banked win is laid to', () => {
  const laidTo = ({ game }) => game.state.banked.map(({ cause }) => cause.death);

  test('the last death of its night, or else to the winner’s own', () => {
    expect(
      laidTo(played('werewolf hoodlum huntress', { hoodlum: 'Ed', werewolf: 'Di', huntress: 'Ed' })),
    ).toEqual([ED]);
    expect(
      laidTo(playedUnder(BANKS, 'werewolf tanner huntress', { werewolf: 'Bo', huntress: 'Ed' })),
    ).toEqual([BO]);
  });

  test('no death at all, when the clock gave it', () => {
    const clock = { clock: true };
    expect(laidTo(played('werewolf father-time', {}, clock, {}, clock, kill('Di'), clock))).toEqual([null]);
  });
});

test('a card that format 1 corrected can be corrected again', () => {
  const game = played('werewolf', {}, changeRole(BO, 'mayor'));
  game.game = resumeGame({ ...game.game, events: game.game.events.slice(0, -1) });
  expect(game.game.events.at(-1).fact.kind).toBe('corrected');
  playOn(game, swap(BO, CY));
  expect(['Bo', 'Cy'].map((name) => game.tile(name).role.id)).toEqual(['villager', 'mayor']);
});

describe('the preview of a correction at night', () => {
  test('foresees no ending while a shot is owed, or cards are still to be found', () => {
    expect(hunted('werewolf hunter', 'Bo').forecast(remove(ANN)).ending).toBeNull();
    expect(hunted('werewolf mayor', 'Bo').forecast(remove(ANN)).ending).toBe('The village wins');
    const calling = gameOf('werewolf hunter', { mode: 'rollCall' }).upTo('rollCall').pick('Bo');
    expect(calling.forecast(swap(BO, CY)).ending).toBeNull();
  });

  test('tells an attack that lands at once by its result alone, though another still waits', () => {
    const game = gameOf('werewolf cupid seer').upTo('cupid').pick('Di', 'Ed').upTo('werewolf').pick('Flo');
    expect(texts(game.forecast(sendHome(DI)).lines)).toEqual([
      'Di went home.',
      'Ed could not live without Di.',
    ]);
  });
});

test('a revival behind an open question leaves another death to set off what it does', () => {
  const game = playOn(
    hunted('werewolf reanimator villager mad-bomber', 'Hal'),
    remove(DI),
    remove(FLO),
    revive(FLO),
  );
  expect(game.upTo('dawn').out).toEqual(['Cy', 'Di', 'Ed', 'Hal']);
});
