// Records what it takes to leave the game as it would stand had a mistake never been made.
import { roleOf } from '../../../data/catalog';
import { queueAttack } from '../attacks';
import type { Mending } from '../commands';
import { openContext, contextOf, type GameContext, type GameSnapshot } from '../context';
import type { CardMove, Fact, MendedState } from '../facts';
import { openPrompt } from '../flow';
import { addMark, bearers, pendingRoleNotice } from '../marking';
import { revealedCard } from '../narration/news';
import { isStepOf, tonightsCalls, wakeOrder, wasCalled } from '../night';
import { isAlive, isKnownOut, playerOf, undealt } from '../players';
import type { GameEvent, PlayerId } from '../record';
import { accusationsIn, cardOf, identityOf, type Player } from '../state';
import { isNight, nextNight, now } from '../time';
import { afterMoves, ledgerOf } from './ledger';
import { mistakeOf } from './mistakes';
import { retrace } from './retrace';
import { extend, isSetAside, startTimeline } from './timeline';

const TICKS_A_ROUND = 2;

function differ(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) !== JSON.stringify(b);
}

function standingOf(player: Player): MendedState['players'][number] {
  const { id, dealtRoleId, death } = player;
  return { id, dealtRoleId, death, ...identityOf(player) };
}

/** A replay can differ from a game that older rules made, so a player changes only if the two replays differ. */
function truePlayers(game: GameSnapshot, recorded: GameSnapshot, mended: GameSnapshot): Player[] {
  return mended.state.players.map((player) =>
    differ(standingOf(player), standingOf(playerOf(recorded, player.id)))
      ? player
      : playerOf(game, player.id),
  );
}

/** A wrong role leaves the cast, unless the table would miss its call. */
function trueCast(
  game: GameSnapshot,
  mended: GameSnapshot,
  events: readonly GameEvent[],
  moves: CardMove[],
): string[] {
  const { state, roles, rulebook, setup } = game;
  const held = mended.state.players.flatMap(({ dealtRoleId, roleId }) =>
    dealtRoleId ? [dealtRoleId, roleId] : [],
  );
  const open = openPrompt(openContext(game))?.step;
  const steps = [
    open,
    state.heldCall,
    ...events.map(({ fact }) => (fact.kind === 'answered' ? fact.step : null)),
  ];
  const isMissed = (id: string): boolean =>
    wakeOrder([roleOf(roles, id)], roles, rulebook, setup.rules).some((called) =>
      steps.some((step) => step && isStepOf(called, step)),
    );
  const leaves = (id: string): boolean =>
    moves.some(({ roleId, to }) => roleId === id && to === null) &&
    id !== setup.spareRoleId &&
    undealt(mended).length === 0 &&
    !isMissed(id);
  return [...new Set([...state.cast.filter((id) => !leaves(id)), ...held])];
}

/** Once play has begun, the table's list of cards changes only for one that it is shown. */
function trueDeck(game: GameSnapshot, mended: GameSnapshot): string[] {
  const { round, stage, answered, players } = game.state;
  const begun = round > 1 || stage !== 'calls' || answered.some(({ step }) => step.kind === 'call');
  const deck = [...game.state.deck];
  const recast = players.filter(({ id, dealtRoleId }) => dealtRoleId !== playerOf(mended, id).dealtRoleId);
  const [wrong, swapped] = recast;
  if (!wrong || swapped || wrong.id >= deck.length) return deck;
  const place = deck.indexOf(wrong.dealtRoleId ?? '');
  const trueRoleId = playerOf(mended, wrong.id).dealtRoleId;
  if (place >= 0 && trueRoleId && (!begun || revealedCard(mended, wrong.id).roleId)) deck[place] = trueRoleId;
  return deck;
}

/** A defense goes on if only the accused's death had closed it. A withdrawn verdict leaves the floor open. */
function trueDay(game: GameSnapshot, mended: GameSnapshot): MendedState['today'] {
  const { today } = game.state;
  const { accused, verdicts, eliminations } = mended.state.today;
  const accusations = accusationsIn(mended.state);
  const resumes = accused !== null && !isAlive(game, accused) && verdicts === today.verdicts;
  return { accused: resumes ? accused : today.accused, accusations, verdicts, eliminations };
}

/** The tick until which a late effect holds: its own if that is still to come, or else the next like it. */
function nextChance(game: GameContext, until: number): number {
  const hunted = tonightsCalls(game).some((called) => called.call.sharedAs && wasCalled(game, called));
  const first = now(game) + Number(hunted || game.state.stage === 'dawn' || game.state.stage === 'dusk');
  return until + Math.max(0, Math.ceil((first - until) / TICKS_A_ROUND)) * TICKS_A_ROUND;
}

function happenNow(game: GameContext, fact: Fact): void {
  const id = game.state.count;
  if (fact.kind === 'attacked') {
    const { attack } = fact;
    if (isAlive(game, attack.target)) queueAttack(game, { ...attack, night: attack.night && isNight(game) });
  } else if (fact.kind === 'marked') {
    const { until } = fact.mark;
    game.record({ ...fact, mark: { ...fact.mark, id, until: until && nextChance(game, until) } });
  } else if (fact.kind === 'asked') {
    game.record({ ...fact, task: { ...fact.task, id } });
  } else {
    game.record(fact.kind === 'converted' ? { ...fact, told: false } : fact);
  }
}

/** Has a player tapped at nightfall if they are not what their card, or an earlier tap, has told them. */
function noticeChange(game: GameContext, before: GameSnapshot, player: Player): void {
  const { id, roleId, dealtRoleId, wolf, gained, life } = player;
  if (life !== 'alive' || !dealtRoleId || bearers(game, pendingRoleNotice).includes(id)) return;
  const was = playerOf(before, id);
  const card = { ...cardOf(roleOf(game.roles, dealtRoleId)), gained: [] };
  const knowsOnlyCard = was.dealtRoleId !== dealtRoleId || bearers(before, pendingRoleNotice).includes(id);
  if (!differ(identityOf(player), knowsOnlyCard ? card : identityOf(was))) return;
  const changes = {
    card: roleId !== card.roleId,
    wolf: wolf !== card.wolf,
    team: player.team !== card.team,
    abilities: gained.length > 0,
  };
  const value = Object.entries(changes).find(([, changed]) => changed)?.[0] ?? 'card';
  const holder = contextOf(game, { by: id, roleId: dealtRoleId, death: null });
  const beforeNightfall = game.state.stage === 'calls' && game.state.answered.length === 0;
  addMark(holder, pendingRoleNotice, id, { value, until: beforeNightfall ? now(game) : nextNight(game) });
}

export function mend(game: GameContext, events: readonly GameEvent[], correction: Mending): void {
  const ledger = ledgerOf(events);
  const mistake = mistakeOf(game, events, ledger, correction);
  const before: GameSnapshot = { ...game };
  const { moves, heardUpTo } = mistake;
  const { recorded, withdrawn, overdue } = retrace(game, ledger, mistake);
  const kept = ledger.filter(({ seq }) => !withdrawn.has(seq)).map((entry) => afterMoves(entry, moves));
  const mended = startTimeline(game, mistake.trueDeal);
  for (const entry of kept) if (!isSetAside(game, entry)) extend(mended, entry.fact);
  mended.state = { ...mended.state, players: truePlayers(before, recorded, mended) };

  const misnamed: PlayerId[] = [];
  for (const { id: player, dealtRoleId, roleId, death } of before.state.players) {
    const trueRoleId = mistake.trueDeal[player];
    if (trueRoleId && (trueRoleId !== dealtRoleId || player === mistake.reset)) {
      const wrongRoleId = player === mistake.reset ? roleId : (dealtRoleId ?? roleId);
      const card = cardOf(roleOf(game.roles, trueRoleId));
      game.record(
        dealtRoleId ? { kind: 'corrected', player, card, wrongRoleId } : { kind: 'dealt', player, card },
      );
    }
    if (!death) continue;
    const announced = death.id < heardUpTo && isKnownOut(before, playerOf(before, player));
    if (isAlive(mended, player)) game.record({ kind: 'revived', player, announced });
    else if (announced && differ(revealedCard(before, player), revealedCard(mended, player)))
      misnamed.push(player);
  }

  const { players, marks, attacks, tasks, banked } = mended.state;
  game.record({
    kind: 'mended',
    moves,
    withdrawn: [...withdrawn].sort((a, b) => a - b),
    setAside: kept.filter((entry) => isSetAside(game, entry)).map(({ seq }) => seq),
    misnamed,
    state: {
      players: players.map(standingOf).filter((own) => differ(own, standingOf(playerOf(game, own.id)))),
      cast: trueCast(before, mended, events, moves),
      deck: trueDeck(before, mended),
      marks,
      attacks,
      tasks,
      banked,
      today: trueDay(before, mended),
    },
  });
  for (const fact of overdue) happenNow(game, fact);
  for (const player of game.state.players) noticeChange(game, before, player);
}
