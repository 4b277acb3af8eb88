// Accusations and verdicts. `weighing.ts` does the counting.
import { publicly, type Message } from '../messages/message';
import { phrase, type Phrase } from '../messages/phrase';
import { queueAttack } from './attacks';
import { causeOf, type GameContext, type GameSnapshot } from './context';
import { NO_CARD, type Hands } from './facts';
import { amountOf, runPlayerMoment } from './listeners';
import { phraseOf } from './naming';
import { paceBonus } from './pace';
import { inSeatOrder, isAlive, voters } from './players';
import type { Draft, PlayerId } from './record';
import { countVotes, whySwung, type Weighed } from './weighing';

export function votesNeeded(game: GameSnapshot): number {
  return Math.floor(voters(game).length / 2) + 1;
}

export function eliminationsLeft(game: GameContext): number {
  return Math.max(0, amountOf(game, 'eliminations', 1) + paceBonus(game) - game.state.today.eliminations);
}

/** Whether a role has bound the village to go on voting today. */
export function isVoteOwed(game: GameContext): boolean {
  return amountOf(game, 'votesOwed', 0) > 0;
}

export function accuse(game: GameContext, player: PlayerId): void {
  game.record({ kind: 'accused', player });
  runPlayerMoment(game, 'accusation', player);
}

function whyNoAccuser(game: GameSnapshot, player: PlayerId): Message | null {
  if (!isAlive(game, player)) return publicly('barred.out', { player });
  if (player === game.state.today.accused) return publicly('barred.self', { player });
  return voters(game).includes(player) ? null : publicly('barred.noVote', { player });
}

/** Records who made the open accusation, or says why not. */
export function nameAccuser(game: GameContext, accuser: PlayerId | null): Phrase | null {
  const { today } = game.state;
  if (today.accused === null) return phrase('refusal.noAccusation');
  const problem = accuser === null ? null : whyNoAccuser(game, accuser);
  if (problem) return phraseOf(game, problem);
  if (accuser !== today.accuser) game.record({ kind: 'accuserNamed', player: today.accused, accuser });
  return null;
}

export function spare(game: GameContext, player: PlayerId): void {
  game.record({ kind: 'verdict', player, verdict: 'spared' });
  runPlayerMoment(game, 'spared', player);
}

/** The verdict alone, as when a vote to spare is overturned. */
export function condemn(game: GameContext, target: PlayerId): void {
  game.record({ kind: 'verdict', player: target, verdict: 'eliminated' });
  const deed = publicly('log.votedOut', { target });
  queueAttack(game, { target, kind: 'vote', cause: NO_CARD, blame: 'village', night: false, deed });
}

/** A vote counts as an accusation too, unless it closes one. */
export function voteOut(game: GameContext, target: PlayerId): void {
  const wasAccused = game.state.today.accused === target;
  condemn(game, target);
  if (!wasAccused) runPlayerMoment(game, 'accusation', target);
}

export function handsIn(game: GameSnapshot, accused: PlayerId, { hands, players }: Draft): Hands {
  return { accused, hands, voters: inSeatOrder(game, players) };
}

export function explainSwing(game: GameContext, result: Weighed): void {
  const [first] = result.swungBy;
  if (first) game.record({ kind: 'explained', cause: causeOf(first.actor), text: whySwung(result) });
}

export function holdBallot(game: GameContext, count: Hands): void {
  const result = countVotes(game, count);
  const { votesFor, votesAgainst, eliminates } = result;
  game.record({ kind: 'ballot', ballot: { ...count, votesFor, votesAgainst } });
  explainSwing(game, result);
  (eliminates ? voteOut : spare)(game, count.accused);
}

/** What has been counted while everyone points, less any player or voter who has dropped out since. */
export function standingCounts(game: GameSnapshot): Hands[] {
  return (game.state.today.pointing?.counts ?? [])
    .map(({ accused, hands, voters: named }) => {
      const left = named.filter((id) => isAlive(game, id));
      return { accused, hands: hands - named.length + left.length, voters: left };
    })
    .filter(({ accused, hands }) => hands > 0 && isAlive(game, accused));
}
