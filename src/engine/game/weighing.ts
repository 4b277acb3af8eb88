// Turns the hands that the table saw into votes: each voter's vote is settled first, and then weighed.
import { privately, type LogMessage } from '../messages/message';
import { named, type GameContext, type RoleContext } from './context';
import type { Hands } from './facts';
import { listeners } from './listeners';
import { inSeatOrder, voters } from './players';
import type { VoteCount, VoteRule } from './powers';
import type { PlayerId } from './record';

/** A role at work on today's votes. */
type Influence = VoteRule & { actor: RoleContext };

export interface Weighed {
  /** The roles to thank, when the votes decide otherwise than the hands would have. */
  swungBy: Influence[];
}

function ruleOn(rules: readonly Influence[], kind: VoteRule['kind'], voter: PlayerId): Influence | undefined {
  return rules.find((rule) => rule.kind === kind && 'voter' in rule && rule.voter === voter);
}

/** The holds that lead from this voter to the one whose own vote they all copy. */
function holdsFrom(rules: readonly Influence[], voter: PlayerId): Influence[] {
  const hold = ruleOn(rules, 'copies', voter);
  return hold ? [hold, ...holdsFrom(rules, hold.actor.self)] : [];
}

/** Latest first. A hold gives way to a later one on the same voter, and to later ones that it would close a ring with. */
function influences(game: GameContext): Influence[] {
  const voting = voters(game);
  const rules: Influence[] = [];
  for (const { hook, actor } of listeners(game, 'ballot').reverse()) {
    const rule = hook(actor);
    if (rule && 'voter' in rule) {
      const { kind, voter } = rule;
      const ring =
        kind === 'copies' && holdsFrom(rules, actor.self).some((hold) => hold.actor.self === voter);
      if (ring || ruleOn(rules, kind, voter) || !voting.includes(voter) || !voting.includes(actor.self))
        continue;
    }
    if (rule) rules.push({ ...rule, actor });
  }
  return rules;
}

/** The player whose vote this voter must copy. */
export function leaderOf(game: GameContext, voter: PlayerId): PlayerId | undefined {
  return ruleOn(influences(game), 'copies', voter)?.actor.self;
}

/** The voters whose own hand changes the count. */
export function watchedVoters(game: GameContext, rules = influences(game)): PlayerId[] {
  return inSeatOrder(
    game,
    rules.flatMap((rule) => ('voter' in rule ? [rule.voter, rule.actor.self] : [])),
  );
}

/** The votes against each player who was counted. The counts name at least the watched voters among their hands. */
function weigh(
  game: GameContext,
  rules: Influence[],
  counts: readonly Hands[],
): { votes: Map<PlayerId, number>; felt: Influence[] } {
  const votes = new Map(counts.map(({ accused, hands }) => [accused, hands]));
  const handOf = (voter: PlayerId): PlayerId | undefined =>
    counts.find((count) => count.voters.includes(voter))?.accused;
  const add = (target: PlayerId | undefined, more: number): void => {
    if (target !== undefined) votes.set(target, (votes.get(target) ?? 0) + more);
  };
  const felt: (Influence | undefined)[] = [];
  for (const voter of watchedVoters(game, rules)) {
    const holds = holdsFrom(rules, voter);
    const decider = holds.at(-1)?.actor.self ?? voter;
    const duty = ruleOn(rules, 'spares', decider);
    const vote = duty ? undefined : handOf(decider);
    const doubling = ruleOn(rules, 'doubles', voter);
    add(handOf(voter), -1);
    add(vote, doubling ? 2 : 1);
    felt.push(vote === handOf(voter) ? undefined : (holds[0] ?? duty), doubling);
  }
  return { votes, felt: felt.filter((rule) => rule !== undefined) };
}

/** The vote on an accusation. */
export function countVotes(game: GameContext, count: Hands): VoteCount & Weighed & { eliminates: boolean } {
  const rules = influences(game);
  const howMany = (wanted: VoteRule['kind']): number => rules.filter(({ kind }) => kind === wanted).length;
  const heads = voters(game).length;
  const { votes, felt } = weigh(game, rules, [count]);
  const cast = votes.get(count.accused) ?? 0;
  const votesFor = cast + howMany('addsFor');
  const votesAgainst = heads + howMany('doubles') - cast + howMany('addsAgainst');
  const eliminates = votesFor > votesAgainst;
  const swung = eliminates !== count.hands * 2 > heads;
  const swungBy = swung ? [...felt, ...rules.filter((rule) => !('voter' in rule))] : [];
  return { votesFor, votesAgainst, eliminates, swungBy };
}

function withMost(game: GameContext, votes: ReadonlyMap<PlayerId, number>): PlayerId[] {
  const most = Math.max(...votes.values());
  return game.state.chairs.filter((id) => most > 0 && votes.get(id) === most);
}

/** Who has the most votes when everyone points. */
export function countPointing(game: GameContext, counts: readonly Hands[]): Weighed & { most: PlayerId[] } {
  const { votes, felt } = weigh(game, influences(game), counts);
  const most = withMost(game, votes);
  const seeming = withMost(game, weigh(game, [], counts).votes);
  return { most, swungBy: most.join() === seeming.join() ? [] : felt };
}

/** Why the result is not the one that the table counted; empty when it is. */
export function whySwung({ swungBy }: Weighed): LogMessage[] {
  const reasons = swungBy.map((rule) =>
    rule.kind === 'copies'
      ? privately('log.vote.copies', { ...named(rule.actor), player: rule.voter })
      : privately(`log.vote.${rule.kind}`, named(rule.actor)),
  );
  return reasons.length > 0 ? [privately('log.vote.swung'), ...reasons] : [];
}
