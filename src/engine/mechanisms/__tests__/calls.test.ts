// What each role is told at its call, and whom it may pick.
import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { houseRulesFor, roleScript } from '../..';
import { BO, CY, kill, knight, out, played, playedUnder, sendHome } from '../../__tests__/helpers';

const guideTo = (role) => inWords(roleScript(BUNDLED_ROLES.get(role) ?? role)).calls;
const wordsTo = (role) =>
  guideTo(role)
    .map(({ say }) => say)
    .join(' ');

describe('the guide', () => {
  test('has a night call’s words, with its signs, and what the moderator does', () => {
    expect(guideTo('seer')).toEqual([
      {
        say: 'Seer, open your eyes. Point to the player you want to know about. Thumbs up from me means a wolf; thumbs down means not a wolf.',
        signal: 'Tap their pick. Thumbs up means wolf.',
      },
    ]);
    expect(guideTo('mad-destroyer')[0].signal).toContain('Tap the way they point.');
  });

  test.each([
    [
      'Thumbs up from me means yes',
      'aura-seer empath gladys insomniac mentalist mountain-wolf paranormal-investigator soothsayer',
    ],
    ['Thumbs up from me means a wolf', 'one-eyed-seer reactive-seer'],
    ['No sign means no answer', 'one-eyed-seer reactive-seer'],
    ['means you are right', 'sorceress prairie-wolf sorcerer-wolf'],
    ['their card on my screen', 'mystic-seer oracle oracle-wolf'],
    ['there is nobody to show', 'beholder devotee elusive-seer minion spy wise-old-man'],
    ['where the halves meet', 'the-count count-lycanthrope'],
    ['To pass, shake your head', 'leprechaun mortician revealer reviler savant starving-wolf'],
    [
      'It works once a game',
      'alpha-wolf exposer huntress oracle paranormal-investigator priest troublemaker warlock',
    ],
    ['Agree without a word', 'werewolf red-wolf vampire'],
    [
      'Whenever I beckon',
      'auracabra cult-leader hoodlum matchmaker mountain-wolf nosferatu savant vanillacabra',
    ],
    ['Someone new each night', 'count-dracula spellcaster the-mummy zombie'],
    ['twice in a row', 'bodyguard'],
    ['the wolves did it', 'bloody-mary'],
    ['not yet', 'cursed'],
    ['crossed arms', 'den-mother'],
    ['you join the village', 'investigator'],
    ['Each works once', 'magician'],
    ['Just once', 'witch'],
  ])('says “%s” to: %s', (sign, ids) => {
    expect(ids.split(' ').filter((id) => !wordsTo(id).includes(sign))).toEqual([]);
  });

  test.each([
    ['protect', /you will protect\. Never the same player twice/],
    ['inspect', /to check\. Thumbs up from me means a wolf/],
    ['mark', /to mark\. Someone new each night/],
    ['revenge', /Let me see who you are\.$/],
  ])('has the usual words and signs for a custom role that can %s', (power, words) => {
    expect(guideTo(knight({ power, wakes: 'every-night' }))[0].say).toMatch(words);
  });
});

test.each([
  ['minion', 'werewolf', { firstNightKill: false }, 'Whoever I point to now is your helper.'],
  ['wise-old-man seer', 'seer', {}, 'Whenever I beckon, point to one more.'],
  ['vampire', 'vampire', {}, 'Vampires, open your eyes.'],
  ['red-wolf', 'red-wolf', {}, 'Red Wolves, open your eyes.'],
  ['vampire', 'vampire', { firstNightKill: false }, 'Look around, and know your kin.'],
  ['nosferatu', 'nosferatu', { firstNightKill: false }, 'You harm nobody tonight.'],
  ['warlock', 'warlock', { firstNightKill: false }, 'You harm nobody tonight.'],
])('with a %s, the %s under %j hears “%s”', (roles, called, rules, line) => {
  expect(playedUnder(rules, `werewolf ${roles}`).upTo(called).prompt.say).toContain(line);
});

test.each([
  ['bodyguard', 'guardSelf'],
  ['tanner', 'tannerEndsGame'],
  ['witch', 'witchUses'],
])('a deck with the %s is offered the house rule %s', (id, rule) => {
  expect(houseRulesFor([BUNDLED_ROLES.get(id)])).toContain(rule);
});

describe('picking oneself', () => {
  test.each(
    'spellcaster exposer cupid illusion-artist investigator matchmaker necromancer paranormal-investigator red-wolf vampire own'.split(
      ' ',
    ),
  )('is open to the %s', (id) => {
    const game = gameOf(`werewolf ${id}`, { customRoles: [knight({ power: 'mark' })] }).upTo(id);
    game.tap('Bo');
    expect(game.tile('Bo').picked).toBe(true);
  });

  test.each([
    ['witch', {}, { werewolf: 'Bo', witch: { save: 'Bo' } }, []],
    ['witch', { witchSeesVictim: false }, { werewolf: 'Bo', witch: { save: 'Bo' } }, []],
    ['warlock', {}, { werewolf: 'Bo', warlock: ['Bo', 'Di'] }, ['Di']],
    ['leprechaun', {}, { werewolf: 'Cy', leprechaun: 'Bo' }, ['Bo']],
    ['werewolf', {}, kill('Ann'), ['Ann']],
  ])('works for the %s under %j', (id, rules, night, dead) => {
    expect(playedUnder(rules, `werewolf ${id}`, night).out).toEqual(dead);
  });

  test('dooms a Mason who speaks of the Masons, once', () => {
    const game = played('werewolf mason mason', {}, ['mason', 'Cy']);
    game.choose('mason');
    expect([game.tile('Bo').barred, game.tile('Cy').barred]).toEqual([null, 'Cy has been picked already.']);
  });
});

test.each([
  ['cupid', 'Pick 1 more player.'],
  ['necromancer', 'Pick 1 more player.'],
  ['mentalist', 'Pick 1 more player.'],
  ['hoodlum', 'Pick 1 more player.'],
  ['investigator', 'Pick 2 more players.'],
  ['matchmaker', null],
])('after the %s’s first pick, what is missing is: %s', (id, unfinished) => {
  const game = gameOf(`werewolf werewolf ${id}`).upTo(id);
  game.tap('Di');
  expect(game.prompt.unfinished).toBe(unfinished);
});

test('the Warlock names a victim first, and then must name who dies instead', () => {
  const game = gameOf('werewolf warlock').upTo('werewolf').pick('Di');
  expect(game.tile('Ed').barred).toBe('Ed was not attacked tonight.');
  game.tap('Di');
  expect([game.tile('Ed').barred, game.prompt.unfinished]).toEqual([null, 'Pick 1 more player.']);
});

test('a bride is not courted twice, and a Bodyguard guards someone else', () => {
  const game = played('werewolf count-dracula bodyguard', { 'count-dracula': 'Di' }, {});
  expect(game.upTo('bodyguard').tile('Cy').barred).toBe('Cy must guard someone else.');
  expect(game.upTo('count-dracula').tile('Di').barred).toBe('Di has been picked already.');
});

describe('what is shown', () => {
  const meanings = (game) => game.prompt.gestures.map(({ meaning }) => meaning);

  test('to the Leprechaun is the pack’s victim, and nobody else who is about to die', () => {
    const game = played('werewolf leprechaun').upTo('werewolf').pick('Di');
    expect(meanings(game)).toEqual(['The pack’s victim: Di.']);
    const grieving = gameOf('werewolf leprechaun villager cupid reanimator').upTo('cupid').pick('Cy', 'Gus');
    grieving.upTo('werewolf').send(sendHome(CY));
    expect(meanings(grieving.pick('Flo'))).toEqual(['The pack’s victim: Flo.']);
  });

  test('to Bloody Mary is the side that put her out, and nothing while she lives', () => {
    const called = (...steps) => played('werewolf bloody-mary', ...steps).upTo('bloody-mary');
    expect(meanings(called(kill('Bo'), {}))).toEqual(['The werewolves’ side is to blame.']);
    expect(meanings(called({}, out('Bo')))).toEqual(['The village’s side is to blame.']);
    expect(called().secrets[0]).toContain('They have no power until they are out.');
    expect(called({}, sendHome(BO), {}).prompt.pretend).toBe(true);
  });

  test('to the Devotee is one wolf a night', () => {
    const game = gameOf('werewolf werewolf devotee').upTo('devotee');
    const first = meanings(game);
    const second = meanings(game.night().day().upTo('devotee'));
    expect([...first, ...second].sort()).toEqual(['Ann is a wolf.', 'Bo is a wolf.']);
  });

  test('to the Spy is never an empty chair', () => {
    const game = gameOf('werewolf seer villager spy').upTo('seer').pick('Cy');
    game.send(sendHome(CY));
    expect(meanings(game)).toEqual(['The Seer checked nobody.']);
  });
});

test.each([
  ['big-bad-wolf', [], 'werewolf', /lets the pack add a neighbor/],
  ['bogeyman', [], 'werewolf', /If the pack is slow/],
  ['dreamwolf', [{}, out('Ann')], 'werewolf', /hunts now/],
  ['fang-face', [{}, out('Ann')], 'werewolf', /is the last wolf/],
  ['teenage-werewolf', [{}], 'day', /must say “wolf”/],
  ['assassin', [{}], 'day', /Watch Bo/],
  ['mayor', [{}, ['accuse', 'Di']], 'defense', /counts twice/],
  ['furry', [{}, { type: 'dayClockRanOut' }, ['accuse', 'Di']], 'defense', /must vote to spare/],
  ['troublemaker', [{ troublemaker: true }], 'day', /two eliminations/],
])('the moderator is reminded of the %s', (id, steps, step, reminder) => {
  expect(
    played(`werewolf ${id}`, ...steps)
      .upTo(step)
      .secrets.join(),
  ).toMatch(reminder);
});

test('nobody is told to watch an Assassin who is away, nor to add an Influencer’s vote to fingers', () => {
  expect(played('werewolf assassin old-woman', { 'old-woman': 'Bo' }).secrets).toEqual([]);
  expect(playedUnder({ voting: 'plurality' }, 'werewolf influencer', {}, ['point']).secrets).toEqual([]);
});
