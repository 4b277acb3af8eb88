import type { Game } from '../game/history';
import type { GameSummary } from '../game/record';
import { PHASE_OF } from '../game/state';
import { headlineOf } from '../game/winning';
import { winnerOf } from './ending';

export function summarize({ state, events, rulebook }: Game): GameSummary {
  const over = state.stage === 'over';
  const statuses = Object.entries({
    targeted: state.attacks.map((attack) => attack.target),
    protected: state.marks.filter((mark) => rulebook.marks.get(mark.kind)?.protects).map((mark) => mark.seat),
    accused: [state.today.accused],
  });
  return {
    phase: PHASE_OF[state.stage],
    round: state.round,
    stepIndex: state.answers,
    winner: winnerOf(state),
    headline: over ? headlineOf(state.wins) : null,
    endedAt: over ? (events.at(-1)?.createdAt ?? null) : null,
    players: state.seats.map((player, seat) => ({
      name: player.name,
      roleId: player.dealtRoleId && player.roleId,
      alive: player.life === 'alive',
      statuses: statuses.filter(([, seats]) => seats.includes(seat)).map(([status]) => status),
    })),
  };
}
