// What a game shows, in the form in which it was noted down when the games of format 1 were saved.
import { inWords } from '../../../scripts/inWords';
import { botAnswer } from '../../../scripts/playtest/bot';
import { PLAYED_AT } from '../../../scripts/tableSetup';
import { logFor, play, recapOf, viewFor } from '../../../src/engine';
import { seededRandom } from '../../../src/engine/random';

const lineText = ({ text, outcome }) => (outcome ? `${text} ${outcome}` : text);

/** The board without its words, which may be improved. */
export function boardOf(game) {
  const { phase, round, alive, tiles, prompt, day, ending } = viewFor(game, 'moderator');
  return {
    phase,
    round,
    alive,
    tiles: tiles.map(
      ({ name, photoId, role, team, life, unannounced, accused, awake, picked, barred, badges }) => [
        ...[
          name,
          photoId,
          role?.id ?? null,
          team,
          life,
          unannounced,
          accused,
          awake,
          picked,
          barred !== null && !prompt?.tally,
        ],
        badges.map(({ kind }) => kind),
      ],
    ),
    prompt: prompt && {
      kind: prompt.kind,
      role: prompt.role?.id ?? null,
      pick: prompt.pick,
      decoy: prompt.decoy,
      // Format 1 offered no draw.
      options: prompt.options
        .filter(({ id }) => id !== 'draw')
        .map(({ id, chosen, barred }) => [id, chosen, barred !== null]),
      tally: prompt.tally && [prompt.tally.hands, prompt.tally.votesFor, prompt.tally.votesAgainst],
    },
    day: day && [day.votesNeeded, day.eliminations, day.eliminationsLeft, day.clockLimitMs],
    winners: ending && [ending.winner, ending.wins.map(({ players }) => players)],
  };
}

/** The table's own lines for deaths whose causes are secret. Format 1 had none. */
const HEARD_DEATHS = ['dawn.deaths', 'news.out'];

/** Each line of the log, with whether the table is shown it. */
export function logOf(game) {
  const [all, open] = ['moderator', 'table'].map((viewer) =>
    inWords(logFor(game, viewer).filter(({ heading, text }) => !heading && !HEARD_DEATHS.includes(text.key))),
  );
  const isSame = (a, b) => a.round === b?.round && a.phase === b.phase && lineText(a) === lineText(b);
  return all.map((entry) => {
    const audience = isSame(entry, open[0]) && open.shift() ? 'public' : 'secret';
    return `${entry.phase} ${entry.round} ${audience}: ${lineText(entry)}`;
  });
}

export const recapLinesOf = (game) => inWords(recapOf(game)).map(({ lines }) => lines.map(lineText));

export function playedToEnd(start) {
  const random = seededRandom(1);
  let game = start;
  while (game.state.stage !== 'over') {
    const played = play(game, botAnswer(game, random), PLAYED_AT);
    if (played.refusal) throw new Error(played.refusal.key);
    game = played.game;
  }
  return game;
}
