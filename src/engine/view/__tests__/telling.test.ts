import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { recapOf } from '../..';
import { cueOf } from '../cue';
import { ownCardOf } from '../showings';

const tale = ({ game }, style = 'story') =>
  inWords(recapOf(game, style)).flatMap(({ lines }) => lines.map(({ text }) => text));

test('the Story style adds a line of its own before each instruction, and retells a quiet night and a spare', () => {
  const game = gameOf('werewolf');
  const own = expect.any(String);
  expect(game.upTo('nightfall').prompt.story).toEqual([
    own,
    'Everyone, close your eyes.',
    game.prompt.say[1],
  ]);
  expect(game.pick().prompt.story).toEqual(game.prompt.say);
  expect(game.pick().prompt.story).toEqual([own, 'Everyone, open your eyes.', own]);
  expect(game.prompt.story).not.toContain('Nobody died in the night.');
  game.pick().answer('accuse', 'Bo');
  expect(game.prompt.story).toEqual([own, 'Bo, make your defense.']);
  game.answer('spare');
  expect(game.prompt.story).toEqual([expect.stringContaining('Bo'), 'The floor is open again.']);
  expect(game.prompt.story).not.toContain('Bo is spared.');
  game.send({ type: 'sendHome', player: 2, quietly: true });
  expect(game.prompt.story.slice(1, 3)).toEqual(['Cy has gone home.', 'Cy was a Villager.']);
});

test.each([
  ['villager', { seer: 'Bo' }, 'Cy, the Seer, looked at Bo, and saw no wolf.'],
  ['sorceress', { sorceress: 'Di' }, 'Bo, the Sorceress, looked at Di, but did not find the Seer.'],
  ['aura-seer', { 'aura-seer': 'Cy' }, 'Bo, the Aura Seer, was told, “Cy has a special role.”'],
  ['minion', {}, 'Bo, the Minion, was told, “The wolf is Ann.”'],
  ['apprentice-seer', { werewolf: 'Cy' }, 'Bo became the Seer.'],
  ['frankensteins-monster', { werewolf: 'Cy' }, 'Bo now had the powers of the Seer.'],
  ['flipper', { flipper: 'village' }, 'Bo took the side of the village.'],
  ['bodyguard', { bodyguard: 'Cy' }, 'Bo, the Bodyguard, guarded Cy.'],
  ['vampire', {}, 'Nobody knew that Bo was a vampire.'],
])('the tale of a night with a %s', (roleId, night, line) => {
  const told = tale(gameOf(`werewolf ${roleId} seer`).night(night));
  expect(told).toContain(line);
  expect(told.join()).not.toMatch(/deceiving|woke at/);
});

test('the tale leaves out the bookkeeping that the plain recap and the table’s log keep', () => {
  const game = gameOf('werewolf witch cursed leprechaun').night({ werewolf: 'Hal' });
  game.send({ type: 'changeChairs', player: 4, other: 5 });
  game.send({ type: 'rename', player: 6, name: 'Guy' });
  game.send({ type: 'setPace', doubleUntil: 8 });
  game.day({ vote: { on: 'Ann', hands: ['Bo'] } });
  const heard = game.log('table').map(({ text }) => text);
  const keptBy = (words) =>
    [tale(game), tale(game, 'plain'), heard].map((lines) => lines.join().includes(words));
  for (const words of ['changed chairs', 'now called', 'pace is about', 'Ann was accused', 'Bo voted'])
    expect([words, keptBy(words)]).toEqual([words, [false, true, true]]);
  expect(keptBy('was told')).toEqual([false, true, false]);
  expect(keptBy('The vote on Ann was 1 to 6.')).toEqual([true, true, false]);
  expect(recapOf(game.game, 'story').map(({ round, phase }) => `${phase} ${round}`)).toEqual([
    'day 0',
    'night 1',
    'day 1',
    'night 3',
  ]);
  expect(tale(gameOf('werewolf'))).toEqual([]);
});

test('only the moderator’s log has a role’s emblem and color', () => {
  const game = gameOf('werewolf').night();
  const waking = (viewer) => game.log(viewer).find(({ text }) => text === 'Ann woke at the Werewolves call.');
  expect(waking('moderator')).toMatchObject({
    team: 'werewolf',
    icon: game.tile('Ann').role.icon,
    heading: false,
  });
  expect(waking({ player: 0 })).toMatchObject({ team: null, icon: 'note-text', actionId: null });
});

test.each([
  ['hunter', 'Cy', undefined],
  ['wolf-cub', 'Cy', undefined],
  ['cursed', 'Bo', 'You have become a wolf.'],
  ['frankensteins-monster', 'Cy', 'You can also act as the Seer.'],
])('the %s’s own card, after an attack on %s, adds %j', (roleId, werewolf, detail) => {
  const { game } = gameOf(`werewolf ${roleId} seer`).night({ werewolf }).day().night();
  expect(inWords(ownCardOf(game, 1))).toMatchObject({
    cover: 'Turn the screen to Bo',
    face: { kind: 'own', lead: 'Bo, this is your card', role: { id: roleId }, detail },
  });
});

test('graves are listed in the order of their deaths, each with its night or day', () => {
  const game = gameOf('werewolf')
    .night({ werewolf: 'Hal' })
    .day({ eliminate: 'Bo' })
    .night({ werewolf: 'Di' });
  expect(
    game.tableBoard.graveyard.map(({ name, phase, round, team }) => [name, phase, round, team].join(' ')),
  ).toEqual(['Hal night 1 village', 'Bo day 1 village', 'Di night 2 village']);
});

test('nightfall, sunrise and each verdict have a cue of their own', () => {
  const game = gameOf('werewolf');
  const cues = ['nightfall', 'werewolf', 'dawn', 'day'].map((step) => cueOf(game.upTo(step).game));
  for (const answer of [['accuse', 'Bo'], ['spare'], ['eliminate', 'Cy'], ['end-day']]) {
    game.answer(...answer);
    cues.push(cueOf(game.game));
  }
  expect(cues.map((cue) => cue?.kind ?? '-').join(' ')).toBe(
    'nightfall - sunrise - - verdict verdict nightfall',
  );
  expect(new Set(cues.flatMap((cue) => cue?.id ?? [])).size).toBe(5);
});
