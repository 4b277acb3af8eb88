import { roleOf } from '../../data/catalog';
import { pickingOffers, tapSeat } from '../game/drafting';
import type { Game } from '../game/history';
import { withNames } from '../game/phrases';
import type { Table } from '../game/powers';
import { diedTonight } from '../game/prompts/dawn';
import type { Prompt } from '../game/prompts/prompt';
import type { GameSetup } from '../game/record';
import { now } from '../game/time';
import type { Badge, TileView } from './types';

function badgesBySeat(table: Table): Badge[][] {
  const { state, roles, rulebook } = table;
  const badges = state.seats.map((): Badge[] => []);
  for (const { target, text, night } of state.attacks) {
    const explanation = withNames(state, text);
    if (night)
      badges[target]?.push({
        kind: 'targeted',
        icon: 'crosshairs',
        team: 'werewolf',
        label: 'Targeted',
        explanation,
        secret: true,
      });
  }
  for (const mark of state.marks) {
    const badge = rulebook.marks.get(mark.kind)?.badge;
    if (!badge) continue;
    const role = roleOf(roles, mark.roleId);
    badges[mark.seat]?.push({
      kind: mark.kind,
      icon: badge.icon ?? role.icon,
      team: badge.open ? null : role.team,
      label: badge.label,
      explanation: withNames(state, badge.explain({ table, self: mark.by, role, mark })),
      // Even a public mark is a secret until the dawn that announces it.
      secret: !badge.open || mark.made === now(table),
    });
  }
  return badges.map(mergeAlike);
}

/** One badge of each kind, which explains all of them. */
function mergeAlike(badges: Badge[]): Badge[] {
  if (badges.length < 2) return badges;
  const byKind = new Map<string, Badge>();
  for (const badge of badges) {
    const first = byKind.get(badge.kind);
    byKind.set(
      badge.kind,
      first ? { ...first, explanation: `${first.explanation} ${badge.explanation}` } : badge,
    );
  }
  return [...byKind.values()];
}

function isSameBadge(a: Badge, b: Badge | undefined): boolean {
  return a.explanation === b?.explanation && a.secret === b.secret;
}

function isSameTile(a: TileView, b: TileView): boolean {
  const sameBadges =
    a.badges.length === b.badges.length &&
    a.badges.every((badge, index) => isSameBadge(badge, b.badges[index]));
  return (
    sameBadges && (Object.keys(a) as (keyof TileView)[]).every((key) => key === 'badges' || a[key] === b[key])
  );
}

const lastTiles = new WeakMap<GameSetup, TileView[]>();

export function tileViews(game: Game, table: Table, prompt: Prompt | null): TileView[] {
  const { state, setup, draft } = game;
  const badges = badgesBySeat(table);
  const unannounced = diedTonight(table);
  const picking = prompt && pickingOffers(prompt, draft).some((offer) => !offer.countsHands) ? prompt : null;
  const previous = lastTiles.get(setup);
  const tiles = state.seats.map((player, seat) => {
    const known = player.dealtRoleId !== null;
    const tapped = picking && tapSeat(picking, draft, seat);
    const tile: TileView = {
      seat,
      name: player.name,
      photoId: setup.seats[seat]?.photoId ?? null,
      role: known ? roleOf(game.roles, player.roleId) : null,
      team: known ? player.team : null,
      life: player.life,
      unannounced: unannounced.includes(seat),
      badges: badges[seat] ?? [],
      accused: state.today.accused === seat,
      awake: prompt?.awake?.includes(seat) === true,
      picked: picking !== null && draft.seats.includes(seat),
      barred: typeof tapped === 'string' ? withNames(state, tapped) : null,
    };
    const old = previous?.[seat];
    return old && isSameTile(old, tile) ? old : tile;
  });
  lastTiles.set(setup, tiles);
  return tiles;
}
