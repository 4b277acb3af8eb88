import type { Fact } from './facts';
import { holderKey, NEW_DAY, seatIn, type GameState, type Seat } from './state';

/** Applies one fact. This is bookkeeping only: the rules ran when the fact was recorded. */
export function evolve(state: GameState, fact: Fact): GameState {
  const next = Object.assign({ ...state }, changesOf(state, fact));
  next.count += 1;
  if (fact.say) next.news = [...next.news, fact.say];
  if (fact.aside && fact.text) next.asides = [...next.asides, { ...fact, text: fact.text }];
  return next;
}

function withSeat(state: GameState, seat: number, change: Partial<Seat>): Seat[] {
  const seats = [...state.seats];
  seats[seat] = { ...seatIn(state, seat), ...change };
  return seats;
}

function changesOf(state: GameState, fact: Fact): Partial<GameState> {
  const { today } = state;
  switch (fact.kind) {
    case 'stage':
      return {
        stage: fact.stage,
        round: fact.round,
        steps: [],
        woken: [],
        today: fact.round === state.round ? { ...today, accused: null } : NEW_DAY,
      };
    case 'answered':
      return {
        answers: state.answers + 1,
        steps: [...state.steps, ...fact.steps],
        woken: [...state.woken, ...fact.awake],
        ...(fact.heard && { news: [], asides: [] }),
      };
    case 'remark':
    case 'note':
    case 'told':
      return {};
    case 'marked':
      return { marks: [...state.marks, fact.mark] };
    case 'unmarked':
      return { marks: state.marks.filter((mark) => !fact.ids.includes(mark.id)) };
    case 'attacked':
      return { attacks: [...state.attacks, fact.attack] };
    case 'settled':
      return {
        attacks: state.attacks.filter((attack) => attack.id !== fact.id),
        tasks: state.tasks.filter((task) => task.attackId !== fact.id),
      };
    case 'died':
      return {
        seats: withSeat(state, fact.seat, { life: fact.life, death: fact.death }),
        fallen: fact.quietly ? state.fallen : [...state.fallen, fact.seat],
        today: today.accused === fact.seat ? { ...today, accused: null } : today,
      };
    case 'mourned':
      return { fallen: state.fallen.filter((seat) => seat !== fact.seat) };
    case 'revived':
      return { seats: withSeat(state, fact.seat, { life: 'alive', death: null }) };
    case 'changed': {
      const { roleId } = fact.to;
      return {
        seats: withSeat(state, fact.seat, fact.to),
        cast: !roleId || state.cast.includes(roleId) ? state.cast : [...state.cast, roleId],
      };
    }
    case 'asked': {
      const { task } = fact;
      return {
        tasks: [...state.tasks, task],
        attacks: state.attacks.map((attack) =>
          attack.id === task.attackId
            ? { ...attack, asked: [...attack.asked, holderKey(task.roleId, task.seat)] }
            : attack,
        ),
      };
    }
    case 'dismissed':
      return { tasks: state.tasks.filter((task) => task.id !== fact.id) };
    case 'accused': {
      const accusations = today.accusations.slice();
      accusations[fact.seat] = (accusations[fact.seat] ?? 0) + 1;
      return { today: { ...today, accused: fact.seat, accusations } };
    }
    case 'verdict':
      return {
        today: {
          ...today,
          accused: null,
          verdicts: today.verdicts + 1,
          eliminations: today.eliminations + fact.eliminations,
        },
      };
    case 'clock':
      return { clocksRunOut: state.clocksRunOut + 1, today: { ...today, verdictsAtZero: today.verdicts } };
    case 'banked':
      return { banked: fact.wins };
    case 'ended':
      return { stage: 'over', wins: fact.wins };
    default:
      throw new Error(`Unknown event: ${JSON.stringify(fact satisfies never)}`);
  }
}
