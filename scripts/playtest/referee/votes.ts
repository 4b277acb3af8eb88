// Each vote is counted again, voter by voter, and so are a day's votes and a night's victims.
import type { Hands } from '../../../src/engine/game/facts';
import { insist, marked, ofKind, rewritesRecord, since, survivors, tickOf, who } from './step';
import type { GameState, Player, Step } from './step';

const VOTELESS = ['silenced', 'banished', 'mindless'];

function electorate(state: GameState): Player[] {
  return survivors(state).filter(({ id }) => !VOTELESS.some((kind) => marked(state, kind, id)));
}

function can({ roleId, gained }: Player, ability: string): boolean {
  return roleId === ability || gained.includes(ability);
}

function weightOf(voter: Player): number {
  return can(voter, 'mayor') ? 2 : 1;
}

function sum(numbers: number[]): number {
  return numbers.reduce((a, b) => a + b, 0);
}

/** The votes behind each count. Null when holds form a ring, which scenarios cover. */
function recount(state: GameState, counts: readonly Hands[]): number[] | null {
  const voting = electorate(state).map(({ id }) => id);
  const holds = state.marks.filter(({ kind, cause }) => kind === 'swayed' && voting.includes(cause.by));
  const votes = counts.map(({ hands, voters }) => hands - voters.length);
  for (const voter of voting) {
    let decider = voter;
    for (let hops = 0; holds.some(({ bearer }) => bearer === decider); hops++) {
      if (hops > holds.length) return null;
      decider = holds.findLast(({ bearer }) => bearer === decider)?.cause.by ?? decider;
    }
    const mustSpare =
      who(state, decider).roleId === 'furry' &&
      state.today.verdictsAtZero === 0 &&
      !marked(state, 'pending-role-notice', decider);
    const index = counts.findIndex(({ voters }) => voters.includes(decider));
    if (index >= 0 && !mustSpare) votes[index] = Number(votes[index]) + weightOf(who(state, voter));
  }
  return votes;
}

function verdictsOf({ entries }: Step): string {
  return ofKind(entries, 'verdict')
    .map(({ fact }) => `${fact.player} ${fact.verdict}`)
    .join();
}

export function checkBallots(step: Step): void {
  for (const { fact, state } of step.entries) {
    const hands = fact.kind === 'ballot' ? fact.ballot : fact.kind === 'pointedAt' ? fact.count : null;
    if (!hands) continue;
    const voting = electorate(state);
    insist(
      hands.voters.every((id) => voting.includes(who(state, id))),
      'a player with no vote has voted',
    );
    const [cast] = recount(state, [hands]) ?? [];
    if (fact.kind !== 'ballot' || cast === undefined) continue;
    const influencers = (life: string): number =>
      state.players.filter((player) => player.life === life && can(player, 'influencer')).length;
    const carried = cast + influencers('alive') > sum(voting.map(weightOf)) - cast + influencers('dead');
    insist(
      verdictsOf(step) === `${hands.accused} ${carried ? 'eliminated' : 'spared'}`,
      'a vote had the wrong result',
    );
  }
  for (const { fact } of ofKind(step.entries, 'verdict')) {
    const attacked = ofKind(step.entries, 'attacked').some(
      ({ fact: { attack } }) => attack.kind === 'vote' && attack.target === fact.player,
    );
    if (!rewritesRecord(step))
      insist(attacked === (fact.verdict === 'eliminated'), 'a verdict was not carried out');
  }
}

export function checkPointing(step: Step): void {
  const { command, before, after, cardBefore } = step;
  const { pointing } = before.today;
  if (!pointing || cardBefore?.step.kind !== 'day' || command.type !== 'answer' || command.optionId) return;
  const counts = pointing.counts.filter(({ accused }) => who(before, accused).life === 'alive');
  const votes = recount(before, counts);
  if (!votes) return;
  const top = Math.max(0, ...votes);
  if (top === 0) return insist(!verdictsOf(step).includes('eliminated'), 'a player went out with no votes');
  const most = before.chairs.filter((id) => votes[counts.findIndex(({ accused }) => accused === id)] === top);
  const isRunoffDue = most.length > 1 && pointing.runoff.length === 0;
  const verdicts = isRunoffDue ? [] : most.map((id) => `${id} ${most.length > 1 ? 'spared' : 'eliminated'}`);
  insist(verdictsOf(step) === verdicts.join(), 'pointing had the wrong result');
  if (isRunoffDue)
    insist(after.today.pointing?.runoff.join() === most.join(), 'a tie did not go to a runoff');
}

/** What the quick pace adds to this night or day. Null once the record of it has been corrected. */
function paceOf({ history, rules, after }: Step): number | null {
  const phase = since(history, ({ fact }) => fact.kind === 'stage' && ['calls', 'talk'].includes(fact.stage));
  if (phase.some(rewritesRecord)) return null;
  const start = phase[0]?.state ?? after;
  const { doubleUntil } = ofKind(history.slice(0, start.count), 'paced').at(-1)?.fact ?? rules;
  return survivors(start).length > (doubleUntil ?? Infinity) ? 1 : 0;
}

function isDoubled(state: GameState, kind: string): boolean {
  return (
    marked(state, 'impatient') ||
    state.marks.some((mark) => mark.kind === kind && mark.until === tickOf(state))
  );
}

export function checkPace(step: Step): void {
  const { cardAfter: card, after } = step;
  const hunt = card?.step.kind === 'call' && card.step.roleId === 'werewolf' && card.options[0];
  const discussion = card?.step.kind === 'day' && !after.today.pointing && !marked(after, 'outraged');
  const pace = hunt || discussion ? paceOf(step) : null;
  if (!card || pace === null) return;
  if (hunt) {
    const beside = survivors(after).some(({ roleId }) => roleId === 'big-bad-wolf') ? 1 : 0;
    const victims = (isDoubled(after, 'enraged') ? 2 : 1) + pace + beside;
    insist(hunt.picks === victims, `the pack may take ${hunt.picks} victims, not ${victims}`);
  } else {
    const left = (isDoubled(after, 'stirred') ? 2 : 1) + pace - after.today.eliminations;
    insist(
      card.options.some(({ id }) => id === 'eliminate') === left > 0,
      'the day has the wrong number of votes',
    );
  }
}

export function checkDraw({ cardAfter: card, after }: Step): void {
  if (card?.step.kind !== 'day' || after.today.pointing) return;
  const quietTicks = tickOf(after) - Math.max(1, ...after.players.map(({ death }) => death?.tick ?? 0));
  const offered = card.options.some(({ id }) => id === 'draw');
  // Two whole rounds are four ticks, and today is not over.
  insist(offered || quietTicks < 6, 'a stalled game offers no draw');
  const died = after.players.some(
    ({ life, death }) => life === 'dead' && tickOf(after) - Number(death?.tick) < 4,
  );
  insist(!offered || !died, 'a draw is offered too soon');
}
