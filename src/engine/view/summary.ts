import type { Role } from '../../data/types';
import type { Game } from '../game/history';
import { headlineOf, winnerOf } from '../game/narration/endings';
import { playerOf } from '../game/players';
import type { GameSummary, Winner } from '../game/record';
import { resultsOf } from '../game/results';
import { PHASE_OF } from '../game/state';
import { soloRoleOf } from '../game/winning';
import { memoized } from '../memo';
import type { Phrase } from '../messages/phrase';

const summaries = new WeakMap<Game, GameSummary>();

export function summarize(game: Game): GameSummary {
  return memoized(summaries, game, () => summaryOf(game));
}

function summaryOf(game: Game): GameSummary {
  const { state, events, rulebook } = game;
  const statuses = Object.entries({
    targeted: state.attacks.map((attack) => attack.target),
    protected: state.marks
      .filter((mark) => rulebook.marks.get(mark.kind)?.protects)
      .map((mark) => mark.bearer),
    accused: [state.today.accused],
  });
  const results = resultsOf(state);
  return {
    phase: PHASE_OF[state.stage],
    round: state.round,
    stepIndex: state.answers,
    winner: winnerOf(state.wins),
    winnerRoleId: soloRoleOf(state.wins?.[0]),
    endedAt: state.stage === 'over' ? (events.at(-1)?.createdAt ?? null) : null,
    players: state.chairs.map((id) => {
      const { name, photoId, cardCode, personId, dealtRoleId, roleId, life } = playerOf(game, id);
      return {
        id,
        name,
        photoId,
        cardCode,
        personId,
        roleId: dealtRoleId && roleId,
        alive: life === 'alive',
        statuses: statuses.filter(([, players]) => players.includes(id)).map(([status]) => status),
        result: results?.[id] ?? null,
      };
    }),
  };
}

/** "The village wins", for a list that holds no more of a finished game than this. */
export function listedHeadline(winner: Winner | null, soloRole: Role | undefined): Phrase {
  return { key: headlineOf(winner, soloRole).key, ...(soloRole && { args: { role: soloRole } }) };
}
