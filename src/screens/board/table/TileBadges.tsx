import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { colors, radius } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { TileDesign } from './tileDesign';

interface Dot {
  icon: string;
  color: string;
}

/** A state gets a dot too, so that color is never its only sign. */
function dotsOf(
  { picked, accused, unannounced, awake, barred, life, badges }: TileView,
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
  else if (barred && life === 'alive') dots.push({ icon: 'cancel', color: colors.secretLine });
  return dots.slice(0, most);
}

export function TileBadges({ tile, design }: { tile: TileView; design: TileDesign }): ReactElement[] {
  const { badge, badgeSpots } = design;
  return dotsOf(tile, badgeSpots.length).map(({ icon, color }, index) => (
    <Icon
      key={index}
      name={icon}
      size={Math.round(badge * 0.7)}
      color={colors.night}
      style={[styles.dot, badgeSpots[index], { width: badge, lineHeight: badge, backgroundColor: color }]}
    />
  ));
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', textAlign: 'center', borderRadius: radius.round, overflow: 'hidden' },
});
