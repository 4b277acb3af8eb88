import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { colors, radius } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { Place } from './geometry';
import type { TileDesign } from './tileDesign';

interface Dot {
  icon: string;
  color: string;
}

/** A state gets a dot too, so that color is never its only sign. */
function dotsOf(
  { picked, accused, unannounced, awake, badges }: TileView,
  flagged: boolean,
  most: number,
): Dot[] {
  const dots = [
    ...(unannounced ? [{ icon: 'skull', color: colors.red }] : []),
    ...(picked ? [{ icon: 'check-bold', color: colors.orange }] : []),
    ...(accused ? [{ icon: 'gavel', color: colors.orange }] : []),
    ...badges.map(({ icon, team }) => ({ icon, color: tintOf(team) })),
  ];
  if (dots.length > most)
    return [...dots.slice(0, most - 1), { icon: 'dots-horizontal', color: colors.soft }];
  if (awake) dots.push({ icon: 'eye-outline', color: colors.soft });
  else if (flagged) dots.push({ icon: 'cancel', color: colors.secretLine });
  return dots.slice(0, most);
}

const Badge = memo(function Badge({
  icon,
  color,
  size,
  spot,
}: Dot & { size: number; spot?: Place }): ReactElement {
  return (
    <Icon
      name={icon}
      size={Math.round(size * 0.7)}
      color={colors.night}
      style={[styles.dot, spot, { width: size, lineHeight: size, backgroundColor: color }]}
    />
  );
});

export function TileBadges({
  tile,
  design,
  flagged,
}: {
  tile: TileView;
  design: TileDesign;
  flagged: boolean;
}): ReactElement[] {
  const { badge, badgeSpots } = design;
  return dotsOf(tile, flagged, badgeSpots.length).map((dot, index) => (
    <Badge key={index} {...dot} size={badge} spot={badgeSpots[index]} />
  ));
}

export const RoleBadge = memo(function RoleBadge({
  icon,
  color,
  faded,
  design,
}: Dot & { faded: boolean; design: TileDesign }): ReactElement {
  const inset = design.inset + 1;
  return (
    <Icon
      name={icon}
      size={design.icon}
      color={color}
      style={[
        styles.role,
        { top: inset, right: inset },
        design.round && styles.pinned,
        faded && styles.faded,
      ]}
    />
  );
});

const disc = { borderRadius: radius.round, overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  dot: { ...disc, position: 'absolute', textAlign: 'center' },
  role: { position: 'absolute' },
  pinned: { ...disc, padding: 2, backgroundColor: colors.night },
  faded: { opacity: 0.55 },
});
