// The Story style goes through a topic's lines in the game's own order, and skips none that the table has not heard.
import { gameOf } from '../../../../test/games';
import { viewFor } from '../..';
import { playOn, remove, revive, sendHome } from '../../__tests__/helpers';
import { tellerFor } from '../narration/teller';

const keysIn = ({ key, args }) => (args.parts ? args.parts.flatMap(keysIn) : key);
const firstLines = (topic, count, seed = 1) => {
  const tell = tellerFor(seed);
  return Array.from({ length: count }, () => tell(topic).key);
};
const ways = (topic, seed) =>
  firstLines(topic, 16, seed)
    .map((key) => key.at(-1))
    .join('');

test('each topic of each game has an order of its own, which then begins again', () => {
  const order = ways('verdict');
  expect([[...order.slice(0, 8)].sort().join(''), order.slice(8)]).toEqual(['12345678', order.slice(0, 8)]);
  expect(new Set([order, ways('verdict', 2), ways('sunrise')]).size).toBe(3);
});

test('a long game hears each topic’s lines in that order', () => {
  const game = gameOf('werewolf mortician', { players: 20 });
  const heard = [];
  const send = game.send.bind(game);
  game.send = (command) => {
    const { story } = viewFor(game.game, 'moderator').prompt;
    expect(story.filter(({ aloud }) => !aloud)).toEqual([]);
    if (command.type === 'answer') heard.push(...story.flatMap(keysIn));
    send(command);
  };
  const id = (name) => game.idOf(name);

  playOn(game, {}, { accuse: ['Cy', 'Di'], eliminate: 'Cy' });
  playOn(game, { werewolf: 'Di', mortician: 'Ed' }, sendHome(id('Flo')), remove(id('Gus')));
  playOn(game, ['eliminate', 'Hal'], revive(id('Hal')), { accuse: 'Hal' });
  playOn(game, {}, { eliminate: 'Hal' }, remove(id('Ida')));
  playOn(game, { werewolf: 'Jo', mortician: 'Kit' }, remove(id('Lea')), { accuse: 'Bo', eliminate: 'Bo' });
  playOn(game, { werewolf: 'Seat 13' }, remove(id('Seat 14')), {});

  const times = {
    nightfall: 5,
    sunrise: 5,
    quiet: 2,
    discovery: 3,
    further: 3,
    sudden: 3,
    farewell: 9,
    verdict: 3,
    reveal: 12,
    spared: 4,
    accused: 4,
  };
  for (const [topic, count] of Object.entries(times))
    expect(heard.filter((key) => key.startsWith(`story.${topic}.`))).toEqual(firstLines(topic, count));
});
