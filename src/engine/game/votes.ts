import { publicly } from '../messages/message';
import { queueAttack } from './attacks';
import type { GameContext, GameSnapshot } from './context';
import { NO_CARD } from './facts';
import { amountOf, listeners, runPlayerMoment } from './listeners';
import { inSeatOrder, voters } from './players';
import type { VoteCount } from './powers';
import type { Draft, PlayerId } from './record';

export function votesNeeded(game: GameSnapshot): number {
  return Math.floor(voters(game).length / 2) + 1;
}

export function eliminationsLeft(game: GameContext): number {
  return Math.max(0, amountOf(game, 'eliminations', 1) - game.state.today.eliminations);
}

/** The voters whose own hand changes the count. */
export function watchedVoters(game: GameContext): PlayerId[] {
  const watched = listeners(game, 'ballot').flatMap(({ hook, actor }) => hook.watch(actor));
  return voters(game).filter((id) => watched.includes(id));
}

/** Turns the hands that the moderator saw into votes. The draft names at least the watched voters among them. */
export function countVotes(
  game: GameContext,
  { hands, players }: Draft,
): VoteCount & { eliminates: boolean } {
  const voting = voters(game);
  let votesFor = hands;
  let votesAgainst = voting.length - hands;
  for (const { hook, actor } of listeners(game, 'ballot')) {
    if (!hook.watch(actor).every((id) => voting.includes(id))) continue;
    const change = hook.recount(actor, players);
    votesFor += change.votesFor;
    votesAgainst += change.votesAgainst;
  }
  return { votesFor, votesAgainst, eliminates: votesFor > votesAgainst };
}

export function accuse(game: GameContext, player: PlayerId, accuser: PlayerId | null): void {
  game.record({ kind: 'accused', player, accuser });
  runPlayerMoment(game, 'accusation', player);
}

export function spare(game: GameContext, player: PlayerId): void {
  game.record({ kind: 'verdict', player, verdict: 'spared' });
  runPlayerMoment(game, 'spared', player);
}

export function voteOut(game: GameContext, target: PlayerId): void {
  game.record({ kind: 'verdict', player: target, verdict: 'eliminated' });
  const deed = publicly('log.votedOut', { target });
  queueAttack(game, { target, kind: 'vote', cause: NO_CARD, blame: 'village', night: false, deed });
}

export function holdBallot(game: GameContext, accused: PlayerId, draft: Draft): void {
  const { votesFor, votesAgainst, eliminates } = countVotes(game, draft);
  const ballot = {
    accused,
    hands: draft.hands,
    voters: inSeatOrder(game, draft.players),
    votesFor,
    votesAgainst,
  };
  game.record({ kind: 'ballot', ballot });
  (eliminates ? voteOut : spare)(game, accused);
}
