// Which line is read at which moment. The words themselves are held by test/printouts/board.txt.
import { gameOf } from '../../../../test/games';

const awake = (game) => game.board.tiles.filter((tile) => tile.awake).map(({ name }) => name);

describe('the evening', () => {
  test('the opening offers to be skipped, and mentions no spare card when there is none', () => {
    const game = gameOf('werewolf');
    expect(game.prompt).toMatchObject({ notes: [], options: [{ id: 'skip', label: 'Skip opening' }] });
    expect(game.pick().prompt.say).toEqual([
      'On the village’s side, we have 7 Villagers.',
      'Against the village, we have a Werewolf.',
    ]);
    expect(game.pick().prompt.kind).toBe('nightfall');
  });

  test('the roles in play are read team by team', () => {
    expect(gameOf('werewolf minion tanner witch').pick().prompt.say).toEqual([
      'On the village’s side, we have 4 Villagers and the Witch.',
      'Against the village, we have a Werewolf and the Minion.',
      'And with other plans entirely, we have the Tanner.',
    ]);
  });

  test.each([
    ['cursed', ['If I tap your shoulder, look at me for a moment.']],
    ['seer', []],
  ])('with the %s in play, nightfall adds %j', (id, added) => {
    const game = gameOf(`werewolf ${id}`).upTo('nightfall');
    expect(game.prompt.say).toEqual([
      'Night falls. Everyone, close your eyes.',
      expect.stringMatching(/^Keep them closed/),
      ...added,
    ]);
    expect(game.night().day().prompt.say.slice(1)).toEqual(added);
  });

  test('nobody is tapped about a change once they are dead', () => {
    expect(gameOf('werewolf cursed').night({ werewolf: 'Bo' }).day({ eliminate: 'Bo' }).secrets).toEqual([]);
  });

  test('a death at dusk is read at nightfall, and not again at dawn', () => {
    const game = gameOf('werewolf wise-old-man').night().day().night().day();
    expect(game.prompt.say.slice(0, 2).join(' ')).toBe('Bo is out of the game. Bo was the Wise Old Man.');
    expect(game.upTo('dawn').prompt.say.slice(1)).toEqual(['Nobody died in the night.']);
  });
});

describe('a call', () => {
  test('it names who wakes, and says how many picks there are only when they are several', () => {
    const game = gameOf('werewolf wolf-cub').upTo('werewolf');
    expect(game.secrets).toEqual(['Ann and Bo wake. Tap the victim once all agree.']);
    expect(game.night().day({ eliminate: 'Bo' }).upTo('werewolf').secrets).toEqual([
      'Ann wakes. Tap the victim once all agree. Up to 2 tonight: beckon for each further pick.',
    ]);
  });

  test('it counts a pack of more than four, whose names stay in the log', () => {
    const packOf = (size) => gameOf(Array(size).fill('werewolf').join(' '), { players: 12 }).upTo('werewolf');
    expect(packOf(4).secrets[0]).toMatch(/^Ann, Bo, Cy and Di wake\./);
    expect(packOf(5).secrets[0]).toMatch(/^5 players wake\./);
    expect(packOf(5).pick().log()[1].text).toBe('Ann, Bo, Cy, Di and Ed woke at the Werewolves call.');
  });

  test('the pack’s reminders show at its call alone', () => {
    const game = gameOf('werewolf minion seer');
    expect([game.upTo('werewolf').secrets.length, game.upTo('seer').secrets.length]).toEqual([2, 1]);
  });

  test('a Witch with two potions opens and closes her eyes once', () => {
    const game = gameOf('werewolf witch', { rules: { witchUses: 'one-each' } }).upTo('witch');
    expect([game.prompt, game.pick().prompt]).toMatchObject([
      { say: ['Witch, open your eyes.', expect.any(String), expect.any(String)], sayAfter: null },
      {
        say: ['To use your poison, point to its victim.', expect.any(String)],
        sayAfter: 'Witch, close your eyes.',
      },
    ]);
  });

  test('a pretend call pauses for 3 to 8 seconds, and takes taps that change nothing', () => {
    const afterHuntress = (seed) =>
      gameOf('werewolf huntress', { seed }).night({ werewolf: 'Bo' }).day().upTo('huntress');
    const pauses = Array.from({ length: 20 }, (_, seed) => afterHuntress(seed).secrets[0].match(/-?\d+/)[0]);
    expect([Math.min(...pauses), Math.max(...pauses)]).toEqual([3, 8]);

    const game = afterHuntress(1);
    expect(game.prompt).toMatchObject({ pretend: true, decoy: true, pick: { count: 1 } });
    expect(game.secrets[0]).toMatch(/^Pretend: nobody will wake\. .*, and tap as if they had chosen\.$/);
    expect(game.pick('Cy').upTo('day').out).toEqual(['Bo']);
  });

  test('a pretend call with no choice needs only Next', () => {
    const game = gameOf('werewolf insomniac').night({ werewolf: 'Bo' }).day().upTo('insomniac');
    expect([game.prompt.confirmLabel, game.secrets]).toEqual(['Next', [expect.stringMatching(/seconds\.$/)]]);
  });

  test('a spent Witch still wakes, and the moderator is told why nothing counts', () => {
    const game = gameOf('werewolf witch')
      .night({ witch: { kill: 'Cy' } })
      .day()
      .upTo('witch');
    expect(game.prompt).toMatchObject({ pretend: false, decoy: true });
    expect(game.secrets[0]).toMatch(/^Bo wakes\. The potion is spent\./);
  });

  test('a pick that comes to nothing is explained at dawn', () => {
    expect(gameOf('fruit-brute').upTo('werewolf').pick('Bo').secrets).toEqual([
      'The Werewolves chose Bo in vain. The Fruit Brute does not kill alone.',
    ]);
    const hexed = gameOf('werewolf outcast troublemaker')
      .night({ werewolf: 'Bo' })
      .day()
      .upTo('troublemaker');
    hexed.answer('stir');
    expect(hexed.secrets).toEqual(['The Troublemaker acted in vain. No village power works tonight.']);
  });

  test('on a first night without killing, attackers only meet and no trick kills', () => {
    const game = gameOf('werewolf huntress magician', { rules: { firstNightKill: false } }).upTo('werewolf');
    expect([game.prompt.say[1], game.prompt.pick, game.secrets]).toEqual([
      'Look around, and know your pack.',
      null,
      ['Ann wakes. Nobody attacks tonight.'],
    ]);
    expect(game.upTo('huntress').prompt.say[1]).toBe('You harm nobody tonight.');
    expect(() => game.upTo('magician').choose('kill')).toThrow('Nobody attacks on the first night.');
  });
});

describe('a question', () => {
  test('by day it carries the news, which is then not read again', () => {
    const game = gameOf('werewolf hunter').night();
    game.answer('eliminate', 'Bo');
    expect([game.prompt.say.slice(0, 2).join(' '), game.secrets[0], awake(game)]).toEqual([
      'Bo is out of the game. Bo was the Hunter.',
      'Bo, the Hunter, chooses now. Tap the player they point to.',
      ['Bo'],
    ]);
    expect(game.pick().prompt.say).toEqual(['The village has spoken, and the day is done.']);
  });

  test('by day it tells the moderator what led to it', () => {
    const game = gameOf('werewolf hunter cupid').night({ cupid: ['Bo', 'Di'] });
    game.answer('eliminate', 'Di');
    expect(game.secrets[0]).toBe('Bo could not live without Di. Bo dies.');
  });

  test('one that is asked aloud at dawn wakes the table, once', () => {
    const game = gameOf('werewolf reanimator').upTo('werewolf').pick('Cy');
    expect(game.prompt.say[0]).toBe('The sun rises. Everyone, open your eyes.');
    expect(game.prompt.confirmLabel).toBe('Nobody speaks');
    expect(game.pick().prompt.say[0]).toBe('Cy did not live through the night.');
  });

  test('one that is asked in silence leaves the sunrise and the night’s notes to dawn', () => {
    const game = gameOf('werewolf grave-robber huntress').upTo('werewolf').pick('Di').pick('Bo');
    expect([game.prompt.say, game.secrets.length]).toEqual([[], 1]);
    expect([game.pick().prompt.say[0], game.secrets[0]]).toEqual([
      'The sun rises. Everyone, open your eyes.',
      'The werewolves attacked Di. Di dies.',
    ]);
  });
});

describe('the day', () => {
  test('its invitation follows what the village has done', () => {
    const game = gameOf('werewolf troublemaker').night({ troublemaker: true });
    expect(game.prompt.say).toEqual([
      expect.stringMatching(/^Talk it over, but stay silent if you are out\./),
    ]);
    game.answer('accuse', 'Cy');
    expect(game.prompt).toMatchObject({
      say: ['Cy, make your defense.'],
      sayAfter: 'Hands up to eliminate. It takes 5 votes.',
    });
    game.answer('spare');
    expect(game.prompt.say).toEqual(['Cy is spared.', 'The floor is open again.']);
    game.answer('eliminate', 'Di');
    expect(game.prompt.say.at(-1)).toBe('The village may vote out another player today.');
    expect(game.day().night().prompt.say).toEqual(['Talk it over. Who do you suspect today?']);
  });

  test('its main button ends it', () => {
    const game = gameOf('werewolf').night();
    expect(game.pick().prompt.kind).toBe('nightfall');
    game.night().choose('end-day');
    expect(game.prompt.confirmLabel).toBe('End day');
  });

  test('a death during a defense is read once, and the trial goes on', () => {
    const game = gameOf('werewolf').night();
    game.answer('accuse', 'Cy');
    game.send({ type: 'eliminate', player: 3, quietly: false });
    expect(game.prompt.say).toEqual([
      'Di is out of the game.',
      'Di was a Villager.',
      'Cy, make your defense.',
    ]);
    game.answer('spare');
    expect(game.prompt.say[0]).toBe('Cy is spared.');
  });

  test('the verdict Eliminate puts the accused out', () => {
    const game = gameOf('werewolf').night();
    game.answer('accuse', 'Cy');
    game.answer('eliminate');
    expect([game.out, game.prompt.kind]).toEqual([['Cy'], 'day']);
  });

  test('during a defense a tile does not pick for a day power that was not chosen', () => {
    const game = gameOf('werewolf assassin').night();
    game.answer('accuse', 'Ed');
    expect(() => game.tap('Cy')).toThrow('Nobody needs picking now.');
  });

  test('a trial ends when the accused goes home', () => {
    const game = gameOf('werewolf').night();
    game.answer('accuse', 'Cy');
    game.send({ type: 'sendHome', player: 2, quietly: true });
    expect(game.prompt.kind).toBe('day');
  });

  test('the table hears when a vote fails to kill, and never when a night attack does', () => {
    const game = gameOf('werewolf priest bodyguard').upTo('bodyguard').pick('Ed');
    expect(game.upTo('werewolf').pick('Ed').upTo('dawn').prompt.say).toHaveLength(2);
    game.pick().day().night({ priest: 'Di' }).answer('eliminate', 'Di');
    expect(game.prompt.say[0]).toBe('Di stays in the game.');
  });

  test.each([
    ['dead', { werewolf: 'Bo' }],
    ['away', { 'old-woman': 'Bo' }],
  ])('an Assassin who is %s has no deadly look', (_, night) => {
    expect(gameOf('werewolf assassin old-woman').night(night).offerIds()).toHaveLength(3);
  });

  test('a used power leaves the card, and the Masons’ rule is on it once, with none of them there', () => {
    const game = gameOf('werewolf assassin mason mason old-woman').night({ 'old-woman': 'Di' });
    game.answer('assassin@1', 'Cy');
    expect(game.prompt.options.slice(3)).toMatchObject([{ label: 'Masons mentioned' }]);
  });

  test('a player saved from two attacks is said to live only after the second', () => {
    const game = gameOf('werewolf bodyguard huntress').upTo('bodyguard').pick('Di').pick('Di').pick('Di');
    expect(game.prompt.notes.map(({ outcome }) => outcome)).toEqual([null, 'Di lives.']);
  });

  test('a banked win is told to the moderator, once', () => {
    const game = gameOf('werewolf tanner', { rules: { tannerEndsGame: false } }).night();
    game.answer('eliminate', 'Bo');
    expect(game.prompt.notes).toMatchObject([{ outcome: 'The Tanner wins.' }]);
    expect(game.day().secrets).toEqual([]);
  });
});
