import { chainOf, chainWith } from '../chain';
import type { Fact, FactOf, Harm } from './facts';
import { handedTo, moveOf } from './mending/effects';
import { isPublicStep } from './publicKnowledge';
import type { PlayerId } from './record';
import { NEW_DAY, newPlayer, playerIn, type GameState, type Player } from './state';
import { isNightStage } from './time';

/** The facts that can become news for the table, or a note on the moderator's card. */
const NEWSWORTHY = new Set<Fact['kind']>([
  'announced',
  'banked',
  'converted',
  'died',
  'explained',
  'joined',
  'mended',
  'paced',
  'revived',
  'stopped',
  'verdict',
  'wasted',
]);

/** Spelled out, since spreading this many fields took up to half of a simulated game's time. */
function copyOf(state: GameState): GameState {
  return {
    count: state.count,
    answers: state.answers,
    publicAnswers: state.publicAnswers,
    stage: state.stage,
    round: state.round,
    players: state.players,
    chairs: state.chairs,
    cast: state.cast,
    deck: state.deck,
    marks: state.marks,
    attacks: state.attacks,
    pendingDeaths: state.pendingDeaths,
    tasks: state.tasks,
    answered: state.answered,
    answeredLastNight: state.answeredLastNight,
    unheard: state.unheard,
    heldCall: state.heldCall,
    today: state.today,
    doubleUntil: state.doubleUntil,
    phaseStart: state.phaseStart,
    clocksRunOut: state.clocksRunOut,
    banked: state.banked,
    wins: state.wins,
  };
}

/** Applies one fact. This is bookkeeping only: the rules ran when the fact was recorded. */
export function evolve(state: GameState, fact: Fact): GameState {
  const next = Object.assign(copyOf(state), changesOf(state, fact));
  next.count += 1;
  if (NEWSWORTHY.has(fact.kind)) next.unheard = [...next.unheard, Object.assign({ seq: state.count }, fact)];
  return next;
}

/** Spelled out like `copyOf`, since spreading took half of the time that a long day needs to replay. */
function withToday({ today }: GameState, change: Partial<GameState['today']>): Pick<GameState, 'today'> {
  const { accused, accuser, pointing, accusations, verdicts, eliminations, verdictsAtZero } = today;
  const copy = { accused, accuser, pointing, accusations, verdicts, eliminations, verdictsAtZero };
  return { today: Object.assign(copy, change) };
}

function withPlayer(
  state: GameState,
  id: PlayerId,
  change: Partial<Player>,
): Pick<GameState, 'players' | 'cast'> {
  const players = [...state.players];
  const { roleId } = (players[id] = { ...playerIn(state, id), ...change });
  return { players, cast: change.roleId ? withRole(state, roleId) : state.cast };
}

function withRole({ cast }: GameState, roleId: string): GameState['cast'] {
  return cast.includes(roleId) ? cast : [...cast, roleId];
}

function withoutAttack({ attacks, tasks }: GameState, id: number): Partial<GameState> {
  return {
    attacks: attacks.filter((attack) => attack.id !== id),
    tasks: tasks.filter((task) => task.attackId !== id),
  };
}

export function withChair(state: GameState, { player, after }: FactOf<'joined'>): PlayerId[] {
  const next = state.chairs.indexOf(playerIn(state, after).id) + 1;
  return [...state.chairs.slice(0, next), player, ...state.chairs.slice(next)];
}

function asMended(state: GameState, fact: FactOf<'mended'>): Partial<GameState> {
  const { players, today, ...rest } = fact.state;
  return {
    ...rest,
    players: state.players.map((player) => ({ ...player, ...players.find(({ id }) => id === player.id) })),
    today: { ...state.today, ...today, accusations: chainOf(today.accusations) },
    unheard: state.unheard
      .filter(({ seq }) => !fact.withdrawn.includes(seq) && !fact.setAside.includes(seq))
      .map((unread) => ({ ...handedTo(unread, moveOf(unread, fact.moves)?.to), seq: unread.seq })),
  };
}

const ELIMINATIONS_USED = { eliminated: 1, spared: 0, annulled: -1 };

function phaseStartOf({ count, players, doubleUntil }: GameState): GameState['phaseStart'] {
  return {
    seq: count,
    alive: players.filter(({ life }) => life === 'alive').length,
    doubleUntil,
    putBack: 0,
  };
}

function isByModerator({ kind, cause }: Harm): boolean {
  return kind === 'fate' && cause.roleId === null;
}

/** One player put back and another taken out are a mix-up of the two, which leaves the count as it was. */
function recounted({ phaseStart }: GameState, change: number): GameState['phaseStart'] {
  const putBack = phaseStart.putBack + change;
  const asRecorded = phaseStart.alive - Math.max(0, phaseStart.putBack);
  return { ...phaseStart, alive: asRecorded + Math.max(0, putBack), putBack };
}

function withoutDeath(state: GameState, player: PlayerId): Partial<GameState> {
  const { phaseStart, pendingDeaths } = state;
  const { death } = playerIn(state, player);
  const counts = death && (death.id < phaseStart.seq || isByModerator(death));
  return {
    ...withPlayer(state, player, { life: 'alive', death: null }),
    pendingDeaths: pendingDeaths.filter((id) => id !== player),
    phaseStart: counts ? recounted(state, 1) : phaseStart,
  };
}

function changesOf(state: GameState, fact: Fact): Partial<GameState> | null {
  const { today, chairs } = state;
  switch (fact.kind) {
    case 'stage':
      return {
        stage: fact.stage,
        round: fact.round,
        answered: [],
        answeredLastNight: state.stage === 'calls' ? state.answered : state.answeredLastNight,
        heldCall: null,
        today: fact.round === state.round ? { ...today, accused: null, pointing: null } : NEW_DAY,
        phaseStart: fact.stage === 'dawn' || fact.stage === 'dusk' ? state.phaseStart : phaseStartOf(state),
      };
    case 'answered':
      return {
        answers: state.answers + 1,
        publicAnswers: state.publicAnswers + Number(isPublicStep(fact.step)),
        answered: isNightStage(state.stage) ? [...state.answered, fact] : state.answered,
        unheard: fact.heard ? [] : state.unheard,
      };
    case 'announced':
    case 'ballot':
    case 'explained':
    case 'nobodyDied':
    case 'note':
    case 'told':
      return null;
    case 'marked':
      return { marks: [...state.marks, fact.mark] };
    case 'unmarked':
      return { marks: state.marks.filter((mark) => !fact.ids.includes(mark.id)) };
    case 'converted':
      return withPlayer(state, fact.player, fact.conversion.to);
    case 'asked': {
      const { task } = fact;
      return {
        tasks: [...state.tasks, task],
        attacks: state.attacks.map((attack) =>
          attack.id === task.attackId ? { ...attack, asked: [...attack.asked, task.cause] } : attack,
        ),
      };
    }
    case 'dismissed':
      return { tasks: state.tasks.filter((task) => task.id !== fact.id) };
    case 'attacked':
      return { attacks: [...state.attacks, fact.attack] };
    case 'settled':
      return withoutAttack(state, fact.id);
    case 'stopped':
    case 'wasted':
      return withoutAttack(state, fact.attack.id);
    case 'died':
      return {
        players: withPlayer(state, fact.player, { life: fact.life, death: fact.death }).players,
        pendingDeaths: fact.quietly ? state.pendingDeaths : [...state.pendingDeaths, fact.player],
        today: today.accused === fact.player ? { ...today, accused: null } : today,
        phaseStart: isByModerator(fact.death) ? recounted(state, -1) : state.phaseStart,
      };
    case 'deathResolved':
      return { pendingDeaths: state.pendingDeaths.filter((id) => id !== fact.player) };
    case 'accused': {
      const accusations = chainWith(today.accusations, fact.player);
      return withToday(state, { accused: fact.player, accuser: null, accusations });
    }
    case 'accuserNamed':
      return withToday(state, { accuser: fact.accuser });
    case 'pointing':
      return withToday(state, { pointing: { runoff: fact.runoff, counts: [] } });
    case 'pointedAt': {
      if (!today.pointing) throw new Error('Nobody is pointing');
      const others = today.pointing.counts.filter(({ accused }) => accused !== fact.count.accused);
      return withToday(state, { pointing: { ...today.pointing, counts: [...others, fact.count] } });
    }
    case 'verdict': {
      const unaccused = fact.verdict === 'eliminated' && today.accused !== fact.player;
      return withToday(state, {
        accused: null,
        pointing: null,
        accusations: unaccused ? chainWith(today.accusations, fact.player) : today.accusations,
        verdicts: today.verdicts + 1,
        eliminations: today.eliminations + ELIMINATIONS_USED[fact.verdict],
      });
    }
    case 'paced':
      return { doubleUntil: fact.doubleUntil, unheard: state.unheard.filter(({ kind }) => kind !== 'paced') };
    case 'clock':
      return { clocksRunOut: state.clocksRunOut + 1, today: { ...today, verdictsAtZero: today.verdicts } };
    case 'banked':
      return { banked: [...state.banked, fact.win] };
    case 'unbanked':
      return { banked: state.banked.filter((win) => !win.players.includes(fact.player)) };
    case 'ended':
      return { stage: 'over', wins: fact.wins, banked: fact.reason ? [] : state.banked };
    case 'dealt':
    case 'corrected':
      return withPlayer(state, fact.player, { ...fact.card, dealtRoleId: fact.card.roleId, gained: [] });
    case 'revived':
      return withoutDeath(state, fact.player);
    case 'mended':
      return asMended(state, fact);
    case 'reopened':
      return { stage: fact.stage, wins: null };
    case 'callHeld':
      return { heldCall: fact.step };
    case 'renamed':
      return withPlayer(state, fact.player, { name: fact.name, personId: fact.personId });
    case 'joined': {
      const { player, newcomer, card } = fact;
      if (player !== state.players.length) throw new Error(`Player ${player} joins out of turn`);
      return {
        players: [...state.players, newPlayer(player, { ...newcomer, roleId: card.roleId }, card)],
        chairs: withChair(state, fact),
        cast: withRole(state, card.roleId),
      };
    }
    case 'changedChairs': {
      const [one, other] = [playerIn(state, fact.player).id, playerIn(state, fact.other).id];
      return { chairs: chairs.map((id) => (id === one ? other : id === other ? one : id)) };
    }
    default:
      throw new Error(`Unknown event: ${JSON.stringify(fact satisfies never)}`);
  }
}
