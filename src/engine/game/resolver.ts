// The one place where attacks land and players die.
import { ask, DEFENSE_RANK, stopAttack } from './attacks';
import { isOwn, type GameContext } from './context';
import type { Attack, FactOf, Harm } from './facts';
import { listeners, runPlayerMoment, thwartsOf, type Listener } from './listeners';
import { isAlive, playerOf } from './players';
import type { PlayerId } from './record';
import { settleSuccessions } from './succession';
import { now } from './time';

type Departure = Pick<FactOf<'died'>, 'life' | 'deed' | 'quietly'>;

/** Takes a player out, past all defenses. */
export function takeOut(
  game: GameContext,
  player: PlayerId,
  { kind, cause, blame }: Harm,
  how: Departure,
): void {
  const { count, stage } = game.state;
  const death = { id: count, kind, cause, blame, tick: now(game), stage, team: playerOf(game, player).team };
  game.record({ kind: 'died', player, death, ...how });
}

type Defender = Listener<'defense'>;

export function defenderOf(game: GameContext, attack: Attack): Defender | undefined {
  return listeners(game, 'defense')
    .filter(
      ({ hook, actor, power }) =>
        (attack.kind !== 'fate' || hook.rank >= DEFENSE_RANK.substitute) &&
        !attack.asked.some((asked) => isOwn(actor, asked)) &&
        hook.applies(actor, attack) &&
        (!power || power.innate || thwartsOf(actor).length === 0),
    )
    .sort((a, b) => a.hook.rank - b.hook.rank)[0];
}

interface Clash {
  attack: Attack;
  defender?: Defender;
}

function isAskedAloud({ attack, defender }: Clash): boolean {
  return Boolean(
    defender && !defender.hook.stop && defender.power?.question?.say?.(defender.actor, attack.target),
  );
}

/**
 * Attacks are taken in the order in which they were made. That order must not be heard, nor a secret question
 * follow the words that wake the table, so those that call for a question aloud go last, by seat.
 */
function nextClash(game: GameContext): Clash | undefined {
  const { attacks, stage, chairs } = game.state;
  const spoken: Clash[] = [];
  for (const attack of attacks) {
    if ((attack.night && stage === 'calls') || spoken.some((held) => held.attack.target === attack.target))
      continue;
    if (!isAlive(game, attack.target)) return { attack };
    const clash = { attack, defender: defenderOf(game, attack) };
    // A correction can set an attack off during the calls, but no question may break into them.
    if (stage === 'calls' && clash.defender && !clash.defender.hook.stop) continue;
    if (!isAskedAloud(clash)) return clash;
    spoken.push(clash);
  }
  return spoken.sort((a, b) => chairs.indexOf(a.attack.target) - chairs.indexOf(b.attack.target))[0];
}

function resolve(game: GameContext, { attack, defender }: Clash): void {
  const { id, target, deed } = attack;
  if (!isAlive(game, target)) return game.record({ kind: 'wasted', attack });
  if (defender?.hook.stop)
    return stopAttack(defender.actor, attack, defender.hook.stop(defender.actor, attack));
  if (defender) return ask(defender.actor, target, id);
  game.record({ kind: 'settled', id });
  takeOut(game, target, attack, { life: 'dead', deed, quietly: false });
}

/** Runs what a death sets off. */
export function resolveDeath(game: GameContext, player: PlayerId): void {
  runPlayerMoment(game, 'death', player);
  game.record({ kind: 'deathResolved', player });
}

function awaitsDefender(game: GameContext): boolean {
  return game.state.tasks.some(({ attackId, subject }) => attackId !== null && isAlive(game, subject));
}

/**
 * Lands the waiting attacks together, then runs what each death sets off, and last the successions.
 * False when it had to stop for a defender's answer.
 */
export function settleAttacks(game: GameContext): boolean {
  while (!awaitsDefender(game)) {
    const clash = nextClash(game);
    const [player] = game.state.pendingDeaths;
    if (clash) {
      resolve(game, clash);
    } else if (player !== undefined) {
      resolveDeath(game, player);
    } else {
      settleSuccessions(game);
      return true;
    }
  }
  return false;
}
