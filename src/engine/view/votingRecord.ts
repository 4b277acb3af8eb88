import type { Game } from '../game/history';
import { inSeatOrder } from '../game/players';
import type { PlayerId } from '../game/record';
import type { Viewer } from './audience';
import { finalEvents } from './story';

/** One player's part in one day's votes. */
export interface VotingDay {
  round: number;
  votedAgainst: PlayerId[];
  votesFrom: PlayerId[];
}

/** The days on which this player's hand, or a hand against them, was recorded by name. */
export function votingRecord(game: Game, viewer: Viewer, player: PlayerId): VotingDay[] {
  const ballots = finalEvents(game)
    .flatMap(({ fact, round }) => {
      if (fact.kind === 'pointedAt') return { ...fact.count, round };
      return fact.kind === 'ballot' ? { ...fact.ballot, round } : [];
    })
    // A bare count names only the hands that hidden roles make special.
    .filter(({ hands, voters }) => viewer === 'moderator' || hands === voters.length);
  return [...new Set(ballots.map(({ round }) => round))]
    .map((round) => {
      const held = ballots.filter((ballot) => ballot.round === round);
      const against = held.flatMap(({ accused, voters }) => (voters.includes(player) ? accused : []));
      const from = held.flatMap(({ accused, voters }) => (accused === player ? voters : []));
      return { round, votedAgainst: [...new Set(against)], votesFrom: inSeatOrder(game, from) };
    })
    .filter(({ votedAgainst, votesFrom }) => votedAgainst.length + votesFrom.length > 0);
}
