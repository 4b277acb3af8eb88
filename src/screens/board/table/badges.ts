import { EMBLEMS } from '../../../data/emblems';
import type { Badge, TileView } from '../../../engine';
import { colors } from '../../../theme';

/** A drop is a danger, a shield a defense, a square a ban, and a leaf a disguise. */
export type BadgeShape = 'disc' | 'drop' | 'shield' | 'square' | 'leaf';

export interface BadgeLook {
  /** An icon's name, or a number to show. */
  sign: string | number;
  shape: BadgeShape;
  color: string;
}

const MARKS: Record<string, [BadgeShape, color: string]> = {
  targeted: ['drop', colors.red],
  wounded: ['drop', '#ffb38a'],
  doomed: ['drop', '#e0e4f5'],
  bitten: ['drop', colors.purple],
  enraged: ['drop', colors.orange],
  sickened: ['drop', '#c3dd5a'],
  hated: ['drop', colors.gold],
  marked: ['drop', colors.pink],
  protected: ['shield', '#7cc0ff'],
  rescued: ['shield', colors.green],
  shielded: ['shield', '#fff0b8'],
  exchanged: ['shield', '#6cf0d2'],
  lover: ['disc', colors.pink],
  bound: ['disc', '#7cc0ff'],
  companion: ['disc', colors.green],
  tethered: ['disc', '#ffb38a'],
  chosen: ['disc', '#6cf0d2'],
  recruited: ['disc', colors.gold],
  absorbed: ['disc', '#c3dd5a'],
  bride: ['disc', colors.purple],
  silenced: ['square', '#e0e4f5'],
  banished: ['square', '#ffb38a'],
  mindless: ['square', '#c3dd5a'],
  swayed: ['square', '#7cc0ff'],
  hexed: ['square', colors.purple],
  impatient: ['square', colors.orange],
  exposed: ['leaf', colors.gold],
  framed: ['leaf', colors.red],
  veiled: ['leaf', colors.purple],
  deluding: ['leaf', colors.pink],
  dazzling: ['leaf', '#fff0b8'],
  blinding: ['leaf', '#e0e4f5'],
};

function markLook({ kind, icon }: Badge): BadgeLook {
  const [shape, color] = MARKS[kind] ?? ['square', colors.muted];
  return { sign: icon, shape, color };
}

const disc = (sign: BadgeLook['sign'], color: string): BadgeLook => ({ sign, shape: 'disc', color });

export type Rim = 'chosen' | 'raised' | 'dying' | 'lit' | 'dimmed' | 'plain';

/** With eyes open nobody is lit, as that would give away a Martyr who has not spoken up. */
export function rimOn(tile: TileView, secrets: boolean): Rim {
  if (tile.picked || tile.accused) return 'chosen';
  if (tile.handUp) return 'raised';
  if (tile.unannounced) return 'dying';
  if (secrets && (tile.awake || tile.pointedAt)) return 'lit';
  return tile.barred && tile.life === 'alive' ? 'dimmed' : 'plain';
}

/** The most pressing first. A state has one too, so that color is never its only sign. */
export function badgesOn(tile: TileView, secrets: boolean, most: number): BadgeLook[] {
  const all = [
    tile.unannounced && disc('skull', colors.red),
    tile.picked && disc('check-bold', colors.orange),
    tile.handUp && disc(EMBLEMS.hand, colors.cream),
    secrets && tile.pointedAt && disc('hand-pointing-left', colors.text),
    !!tile.votes && disc(tile.votes, colors.orange),
    (tile.accused || (tile.accusedToday && tile.life === 'alive')) &&
      disc('gavel', tile.accused ? colors.orange : colors.muted),
    ...tile.badges.filter(({ team }) => secrets || team === null).map(markLook),
  ].filter((badge) => badge !== false);
  return all.length > most ? [...all.slice(0, most - 1), disc('dots-horizontal', colors.soft)] : all;
}
