import { roleOf } from '../../data/catalog';
import { isAlike } from '../alike';
import { markContext, type GameContext, type GameSnapshot } from '../game/context';
import { chosenOffer, isRefusal, pickingOffers, tapPlayer } from '../game/drafting';
import { phraseOf } from '../game/naming';
import { diedTonight, playerOf } from '../game/players';
import type { GameSetup, PlayerId } from '../game/record';
import { accusationsIn, type Player } from '../game/state';
import { now } from '../game/time';
import { standingCounts } from '../game/votes';
import type { Message, PlainKey } from '../messages/message';
import { paragraph } from '../messages/phrase';
import { mayKnow, type Viewer } from './audience';
import type { ShownStep } from './prompt';
import type { Badge, BoardView, SignalView, TileView } from './types';

interface BadgeSource extends Omit<Badge, 'label' | 'explanation'> {
  bearer: PlayerId;
  label: PlainKey;
  explanation: Message;
}

function badgeSources(game: GameContext, viewer: Viewer): BadgeSource[] {
  const { attacks, marks } = game.state;
  const targeted = attacks
    .filter(({ night }) => night)
    .map(({ target, deed }): BadgeSource => ({
      kind: 'targeted',
      bearer: target,
      icon: 'crosshairs',
      team: 'werewolf',
      label: 'mark.targeted',
      explanation: deed,
    }));
  const marked = marks.flatMap((mark): BadgeSource | [] => {
    const badge = game.rulebook.marks.get(mark.kind)?.badge;
    // Even a public mark is a secret until the dawn that announces it.
    if (!badge || (viewer !== 'moderator' && mark.made === now(game))) return [];
    const maker = markContext(game, mark);
    const explanation = badge.explain(maker);
    const team = mayKnow('table', explanation) ? null : maker.role.team;
    return {
      kind: mark.kind,
      bearer: mark.bearer,
      icon: badge.icon ?? maker.role.icon,
      team,
      label: badge.label,
      explanation,
    };
  });
  return [...targeted, ...marked].filter(({ explanation }) => mayKnow(viewer, explanation));
}

/** One badge of each kind, which explains all of them. */
function badgesOf(game: GameSnapshot, sources: readonly BadgeSource[]): Badge[] {
  return sources
    .filter((source) => source === sources.find(({ kind }) => kind === source.kind))
    .map(({ kind, icon, team, label }) => {
      const reasons = sources.filter((source) => source.kind === kind).map(({ explanation }) => explanation);
      const distinct = reasons.filter((reason) => reason === reasons.find((other) => isAlike(reason, other)));
      return {
        kind,
        icon,
        team,
        label: { key: label },
        explanation: paragraph(distinct.map((reason) => phraseOf(game, reason))),
      };
    });
}

/** The dead were never announced with their marks, and the order of marks would tell who made them. */
function asAnnounced(sources: BadgeSource[], life: Player['life']): BadgeSource[] {
  return life === 'alive' ? sources.sort((a, b) => (a.kind < b.kind ? -1 : 1)) : [];
}

type HeldCard = Pick<TileView, 'role' | 'team' | 'wolf' | 'dealtRole' | 'gainedRoles'>;

const FACE_DOWN: HeldCard = { role: null, team: null, wolf: false, dealtRole: null, gainedRoles: [] };

function faceUp({ roles }: GameSnapshot, { roleId, dealtRoleId, team, wolf, gained }: Player): HeldCard {
  if (dealtRoleId === null) return FACE_DOWN;
  const dealtRole = dealtRoleId === roleId ? null : roleOf(roles, dealtRoleId);
  return {
    role: roleOf(roles, roleId),
    team,
    wolf,
    dealtRole,
    gainedRoles: gained.map((id) => roleOf(roles, id)),
  };
}

function pointedAtBy({ to, signal }: SignalView): readonly PlayerId[] {
  if (signal.kind === 'players') return signal.players;
  if (signal.kind === 'everyRole') return signal.cards.map(({ player }) => player);
  if (signal.kind === 'follow') return [to, signal.leader];
  return signal.kind === 'youAre' ? [to] : [];
}

const lastTiles = {
  moderator: new WeakMap<GameSetup, TileView[]>(),
  table: new WeakMap<GameSetup, TileView[]>(),
};

export function tileViews(
  game: GameContext,
  viewer: BoardView['viewer'],
  step: ShownStep | null,
  signals: readonly SignalView[],
): TileView[] {
  const { state, setup } = game;
  const seesAll = viewer === 'moderator';
  const sources = badgeSources(game, viewer);
  const picking =
    step && (state.today.pointing || pickingOffers(step.prompt, step.draft).length > 0) ? step : null;
  const tallying = step !== null && chosenOffer(step.prompt, step.draft)?.countsHands !== undefined;
  const accusations = accusationsIn(state);
  const counts = standingCounts(game);
  const pointedAt = signals.flatMap(pointedAtBy);
  const previous = lastTiles[viewer].get(setup);
  const tiles = state.chairs.map((id, chair) => {
    const player = playerOf(game, id);
    const unannounced = diedTonight(game, player);
    const life = unannounced && !seesAll ? 'alive' : player.life;
    const own = sources.filter(({ bearer }) => bearer === id);
    const tapped = picking && tapPlayer(picking.prompt, picking.draft, id);
    const inDraft = picking?.draft.players.includes(id) === true;
    const tile: TileView = {
      id,
      seat: chair + 1,
      name: player.name,
      photoId: player.photoId,
      ...(seesAll ? faceUp(game, player) : FACE_DOWN),
      life,
      unannounced: unannounced && seesAll,
      badges: badgesOf(game, seesAll ? own : asAnnounced(own, life)),
      accused: state.today.accused === id,
      accusedToday: accusations.includes(id),
      handUp: inDraft && tallying,
      votes: counts.find(({ accused }) => accused === id)?.hands ?? null,
      awake: step?.prompt.awake?.includes(id) === true,
      pointedAt: pointedAt.includes(id),
      picked: inDraft && !tallying,
      barred: tapped && isRefusal(tapped) && mayKnow(viewer, tapped) ? phraseOf(game, tapped) : null,
    };
    const old = previous?.[chair];
    return old && isAlike(old, tile) ? old : tile;
  });
  lastTiles[viewer].set(setup, tiles);
  return tiles;
}
