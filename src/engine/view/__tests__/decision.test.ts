import { gameOf } from '../../../../test/games';

/** What to tap, how to pass, what would be recorded, and the main button. */
const guidance = ({ prompt: { decision, records, confirmLabel } }) =>
  [decision?.ask, decision?.pass, records, confirmLabel].map((words) => words ?? '-').join(' | ');
const tilesWith = (game, field) => game.board.tiles.filter((tile) => tile[field]).map(({ name }) => name);

test.each([
  ['werewolf', [], 'Tap the victim | No choice | - | No choice'],
  ['werewolf', ['Cy'], '- | - | Attack: Cy | Next'],
  ['seer', [], 'Tap a player | No choice | - | No choice'],
  ['cupid', [], 'Tap 2 players | No choice | - | No choice'],
  ['cupid', ['Cy'], 'Tap 1 more | - | '],
  ['matchmaker', ['Cy'], 'Tap 1 more | No more | '],
  ['mentalist', ['Cy', 'Di'], '- | - | Check: Cy and Di | Next'],
  ['troublemaker', [], 'Choose above | No choice | - | No choice'],
  ['minion', [], '- | - | - | Next'],
])('the %s’s call, after taps on %j', (roleId, taps, expected) => {
  const game = gameOf(`werewolf ${roleId}`).upTo(roleId);
  for (const name of taps) game.tap(name);
  expect(guidance(game)).toContain(expected);
  expect([tilesWith(game, 'picked'), tilesWith(game, 'handUp')]).toEqual([taps, []]);
  expect(game.prompt.lastPicked).toBe(taps.length > 0 ? game.idOf(taps.at(-1)) : null);
});

test('a nod is recorded by its label, and a dead role’s pick not at all', () => {
  const game = gameOf('werewolf troublemaker seer').upTo('troublemaker');
  game.choose('stir');
  expect(guidance(game)).toBe('- | - | They nod | Next');
  const dead = gameOf('werewolf seer').night({ werewolf: 'Bo' }).day();
  dead.upTo('seer').tap('Ann');
  expect(guidance(dead)).toBe('- | - | Nothing is recorded | Next');
});

test('an accusation, a defense and a count of hands', () => {
  const game = gameOf('werewolf').night();
  expect(guidance(game)).toBe('- | - | - | End day');
  expect(game.prompt).toMatchObject({ title: 'Discussion', covered: false, dayAhead: [], seconds: null });
  game.choose('accuse');
  expect(guidance(game)).toMatch(/^Tap the accused .* Accuse$/);
  game.tap('Bo');
  expect(guidance(game)).toBe('- | - | - | Accuse Bo');
  game.answer();
  expect(game.prompt).toMatchObject({
    title: 'Bo is accused',
    say: ['Bo, make your defense.'],
    sayAfter: 'Hands up to eliminate. It takes 5 votes.',
  });
  expect(tilesWith(game, 'accused')).toEqual(['Bo']);

  game.choose('tally');
  expect(game.prompt.options.map(({ label, needsInput, chosen }) => [label, needsInput, chosen])).toEqual([
    ['Spare', false, false],
    ['Eliminate', false, false],
    ['Count votes', true, true],
    ['End day', false, false],
  ]);
  expect(guidance(game)).toMatch(/^Tap each hand .* Spare Bo$/);
  game.countHands(5);
  expect(guidance(game)).toBe('- | - | - | Eliminate Bo');
  game.countHands(4);
  game.answer();
  expect([tilesWith(game, 'accused'), tilesWith(game, 'accusedToday')]).toEqual([[], ['Bo']]);
});

test('while everyone points, more counts are asked for until the lead is safe', () => {
  const game = gameOf('werewolf', { rules: { voting: 'plurality' } }).night();
  function count(name, hands) {
    game.tap(name);
    game.countHands(hands);
    expect(game.prompt.confirmLabel).toBe(`Count ${hands} for ${name}`);
    expect(game.prompt.tally).toMatchObject({
      title: `Who points at ${name}?`,
      votesFor: hands,
      eliminates: false,
    });
    return guidance(game.pick());
  }
  game.answer('point');
  expect(game.prompt).toMatchObject({
    title: 'Everyone points',
    decision: { ask: 'Tap a player', pass: null },
  });
  expect(count('Bo', 4)).toBe('Tap a player | Close the vote | - | Eliminate Bo');
  expect(game.prompt.say).toEqual(['Keep pointing while I count.']);
  expect(count('Cy', 1)).toBe('- | - | - | Eliminate Bo');
  expect(count('Cy', 4)).toBe('- | - | - | Hold a runoff');
  expect(game.pick().prompt).toMatchObject({
    title: 'Runoff',
    say: [expect.stringMatching(/^Bo and Cy are tied/)],
  });
  count('Bo', 1);
  expect(count('Cy', 1)).toBe('- | - | - | Spare them');
});

test.each([
  ['pacifist', 'Bo, the Pacifist, must vote to spare.', true],
  ['village-idiot', 'Bo, the Village Idiot, must vote to eliminate.', true],
  ['mayor', 'Bo, the Mayor, counts twice', true],
  ['influencer', 'Bo, the Influencer, adds one vote to eliminate.', true],
  ['tanner', 'Bo, the Tanner, wins if voted out.', false],
  ['prince', 'Bo, the Prince, survives one vote.', false],
])('the moderator is reminded of the %s at a vote, and not during talk', (roleId, words, atDawnToo) => {
  const game = gameOf(`werewolf ${roleId}`).upTo('dawn');
  const reminder = [expect.stringContaining(words)];
  expect(game.prompt.dayAhead.map(({ text }) => text)).toEqual(atDawnToo ? reminder : []);
  expect(game.secrets).toEqual(['Nobody was attacked.']);
  expect(game.pick().secrets).toEqual([]);
  game.choose('eliminate');
  game.tap('Bo');
  expect(game.secrets).toEqual(reminder);
  game.choose(null);
  game.answer('accuse', 'Bo');
  expect(game.secrets).toEqual(reminder);
});

test.each([
  ['minion', 'werewolf', /serves the pack/, [true, false]],
  ['big-bad-wolf', 'werewolf', /add a neighbor/, [true, true]],
  ['bogeyman', 'werewolf', /If the pack is slow/, [true, true]],
  ['dreamwolf', 'werewolf', /hunts now/, [false, false]],
  ['fang-face', 'werewolf', /last wolf/, [false, false]],
  ['ghost', 'day', /one letter/, [true, true]],
  ['father-time', 'day', /timed days/, [true, true]],
  ['teenage-werewolf', 'day', /must say/, [true, true]],
])('the reminder of the %s, at the first two %s steps', (roleId, step, words, shown) => {
  const game = gameOf(`werewolf ${roleId}`);
  for (const isShown of shown) {
    expect(words.test(game.upTo(step).secrets.join())).toBe(isShown);
    game.pick();
  }
});
