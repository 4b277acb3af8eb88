import { inWords } from '../../scripts/inWords';
import { readScenario } from '../../scripts/scenario/format';
import { playPhase } from '../../scripts/scenario/phase';
import { seatScenario } from '../../scripts/scenario/run';
import { ROLES } from '../../src/data/catalog';
import { DAY_OPTIONS, logFor } from '../../src/engine';
import { SCENARIOS } from '../scenarioGames';
import { expectPrintout, isInPrintouts, readPrintout } from '../printouts/printout';

const roleNames = new RegExp(
  `(?:(?:the|a) )?\\b(?:${ROLES.filter(({ id }) => isInPrintouts(id))
    .map(({ name }) => name.replace(/^The /, ''))
    .sort((a, b) => b.length - a.length)
    .join('|')})\\b`,
  'g',
);
const roleIcons = new Set(ROLES.map(({ icon }) => icon));

const drawn = (icon) => (roleIcons.has(icon) ? '' : `[${icon}] `);
const line = ({ icon, text, outcome }) => `${drawn(icon)}${text} ${outcome ?? ''}`;

function wordsOn({ prompt, tiles, ending }) {
  const badges = tiles
    .flatMap((tile) => tile.badges)
    .map(({ icon, label, explanation }) => `badge: ${drawn(icon)}${label}: ${explanation}`);
  if (ending)
    return [
      ...ending.say.map((text) => `aloud: ${text}`),
      ...ending.wins.map(({ icon, team }) => `win: ${drawn(icon)}${ending.winner}, ${team}`),
    ];
  return [
    ...badges,
    `title: ${prompt.kind}: ${drawn(prompt.icon)}${prompt.title}`,
    `button: ${prompt.kind}: ${prompt.confirmLabel}`,
    ...[...prompt.say, prompt.sayAfter]
      .filter((text) => text && !text.includes(', we have '))
      .map((text) => `aloud: ${text}`),
    ...prompt.notes.map((secret) => `private: ${line(secret)}`),
    ...prompt.gestures.map(({ icon, gesture, meaning }) => `signal: ${drawn(icon)}${gesture}: ${meaning}`),
    ...prompt.options.map(
      ({ id, icon, label }) =>
        `option: ${icon ? drawn(icon) : ''}${label}${prompt.kind !== 'opening' && !DAY_OPTIONS.includes(id) ? ' (secret)' : ''}`,
    ),
  ];
}

function wordsOf(input) {
  const scenario = readScenario(input);
  const moderator = seatScenario(scenario);
  for (const plan of scenario.play) playPhase(moderator, plan);
  const name = `\\b(?:${Object.keys(scenario.seats).join('|')})\\b`;
  const players = new RegExp(`${name}(?:(?:, | and )${name})*`, 'g');
  const [all, heard] = ['moderator', 'table'].map((viewer) =>
    inWords(logFor(moderator.game, viewer)).map(line),
  );
  const log = all.map((text) => `${heard.includes(text) ? 'log' : 'private'}: ${text}`);
  return [...new Set([...moderator.seen.flatMap(wordsOn), ...log])].map((text) =>
    text
      .replace(players, (names) => (names.includes(' ') ? 'THEY' : 'P'))
      .replace(roleNames, 'ROLE')
      .replace(/\d+/g, 'N')
      .trim(),
  );
}

const games = SCENARIOS.filter(({ seats }) => Object.values(seats).every(isInPrintouts));
const script = new Set(readPrintout('board.txt').split('\n'));

// With REWRITE=1 the script is made anew from all the scenarios, which also drops lines that none uses.
if (process.env.REWRITE) {
  test('the script is rewritten', () => expectPrintout('board.txt', new Set(games.flatMap(wordsOf).sort())));
} else {
  test.each(games)('$name: its words are in the script', (scenario) => {
    expect(wordsOf(scenario).filter((text) => !script.has(text))).toEqual([]);
  });
}
