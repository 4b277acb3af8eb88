// Who has won, and that a game ends exactly when someone has.
import type { Win } from '../../../src/engine/game/facts';
import { insist, marked, ofKind, survivors, who } from './step';
import type { GameState, Player, PlayerId, Step } from './step';

/** No team wins while one of these lives. */
const LONERS = ['auracabra', 'chupacabra', 'matchmaker', 'nosferatu'];

function lives(state: GameState, roleId: string): boolean {
  return survivors(state).some((player) => player.roleId === roleId);
}

function sideOf({ team, roleId }: Player): string {
  return team === 'neutral' ? roleId : team;
}

function lovesAcrossTeams(state: GameState, player: Player): boolean {
  const hearts = state.marks.filter(({ kind }) => kind === 'lover');
  return hearts
    .filter(({ value }) => hearts.some((own) => own.bearer === player.id && own.value === value))
    .map(({ bearer }) => who(state, bearer))
    .some((other) => sideOf(other) !== sideOf(player) && other.death?.tick === player.death?.tick);
}

function membersOf(state: GameState, team: string): PlayerId[] {
  return state.players
    .filter((player) => player.team === team && !lovesAcrossTeams(state, player))
    .filter(({ roleId, life }) => roleId !== 'flipper' || life === 'dead')
    .map(({ id }) => id);
}

/** By the numbers alone. */
function teamAhead(state: GameState): string | null {
  const alive = survivors(state);
  const wolves = alive.filter(({ wolf }) => wolf).length;
  const vampires = alive.filter(({ team }) => team === 'vampire').length;
  if (alive.length === 0 || LONERS.some((id) => lives(state, id))) return null;
  if (wolves + vampires === 0) return 'village';
  if (vampires === 0 && wolves >= alive.length - wolves && !lives(state, 'red-wolf')) return 'werewolf';
  return wolves === 0 && vampires >= alive.length - vampires ? 'vampire' : null;
}

/** A living Infected hands the village's win to the teams that had killers. */
function winningTeams(state: GameState, ahead: string | null): string[] {
  if (ahead !== 'village' || !lives(state, 'infected')) return ahead ? [ahead] : [];
  return ['werewolf', 'vampire'].filter((side) =>
    state.players.some(({ team, wolf }) => team === side && (wolf || side === 'vampire')),
  );
}

function leader(state: GameState): string | null {
  const alive = survivors(state);
  const faceToFace = alive.length === 2 && alive.filter(({ wolf }) => wolf).length === 1;
  return faceToFace && lives(state, 'tough-girl') && state.stage === 'morning' ? 'village' : teamAhead(state);
}

type Feat = (state: GameState, winner: Player) => boolean;

const others = (state: GameState, { id }: Player): Player[] =>
  survivors(state).filter((other) => other.id !== id);
const amongLast =
  (count: number): Feat =>
  (state, { life }) =>
    life === 'alive' && survivors(state).length <= count;
const claimedAll =
  (mark: string): Feat =>
  (state, winner) =>
    others(state, winner).every(({ id }) => marked(state, mark, id));
const bearing = (state: GameState, mark: string): number =>
  survivors(state).filter(({ id }) => marked(state, mark, id)).length;

const FEATS: Record<string, Feat> = {
  ...Object.fromEntries(LONERS.map((id) => [id, amongLast(2)])),
  tanner: (_, { life }) => life === 'dead',
  'master-tanner': (_, { life }) => life === 'dead',
  illuminati: amongLast(3),
  'cult-leader': claimedAll('recruited'),
  'the-blob': claimedAll('absorbed'),
  zombie: claimedAll('mindless'),
  hoodlum: (state, { life }) => life === 'alive' && marked(state, 'hated') && bearing(state, 'hated') === 0,
  'count-dracula': (state, { life }) => life === 'alive' && bearing(state, 'bride') >= 3,
  'father-time': ({ clocksRunOut }) => clocksRunOut >= 3,
  'lone-wolf': (state, winner) => winner.life === 'alive' && !others(state, winner).some(({ wolf }) => wolf),
  spoiler: (_, { life }) => life === 'alive',
};

function checkWin(state: GameState, { winner, cause, players }: Win): void {
  if (winner === 'lovers') {
    const alive = survivors(state);
    const pair = alive.every((player) => players.includes(player.id) && lovesAcrossTeams(state, player));
    insist(alive.length === 2 && pair, 'lovers won who are not the last two');
  } else if (winner === 'solo') {
    const fallsToLoneWolves = leader(state) === 'village' && winningTeams(state, 'village').length === 0;
    for (const player of players.map((id) => who(state, id))) {
      const earned =
        player.roleId === cause.roleId &&
        (FEATS[player.roleId]?.(state, player) !== false || (player.wolf && fallsToLoneWolves));
      insist(earned, `the ${cause.roleId} won without having earned it`);
    }
  } else {
    insist(
      winningTeams(state, leader(state)).includes(winner),
      `the ${winner} team won without having earned it`,
    );
    const members = membersOf(state, winner);
    const same = members.length === players.length && members.every((id) => players.includes(id));
    insist(same, `the ${winner} team’s win went to the wrong players`);
  }
}

export function checkWinners({ entries, rules }: Step): void {
  for (const { fact, state } of ofKind(entries, 'banked')) checkWin(state, fact.win);
  for (const { fact, state } of ofKind(entries, 'ended')) {
    // A banked win was checked when it was earned.
    for (const win of fact.wins ?? []) if (!state.banked.includes(win)) checkWin(state, win);
    if (
      rules.tannerEndsGame &&
      state.players.some(({ roleId, life }) => roleId === 'tanner' && life === 'dead')
    ) {
      const winners = new Set(fact.wins?.map(({ cause }) => cause.roleId));
      insist(winners.size === 1 && winners.has('tanner'), 'a dead Tanner did not win alone');
    }
  }
}

export function checkPlaysOn({ after, cardAfter }: Step): void {
  if (cardAfter?.step.kind !== 'day') return;
  const ahead = teamAhead(after);
  insist(
    winningTeams(after, ahead).every((team) => membersOf(after, team).length === 0),
    `play goes on after the ${ahead} team has won`,
  );
  insist(survivors(after).length > 1, 'play goes on with nobody to play against');
  for (const { id, roleId, life } of after.players) {
    if (roleId === 'tanner' && life === 'dead')
      insist(
        after.banked.some(({ players }) => players.includes(id)),
        'a dead Tanner has not won',
      );
  }
}
