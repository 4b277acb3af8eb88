import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Tap } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { openSheet } from '../../../stores/board';
import { colors, fonts } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { Place } from './geometry';
import { Plate } from './Plate';
import { tapTile } from './tapTile';
import { RoleBadge, TileBadges } from './TileBadges';
import { nameFit, type TileDesign } from './tileDesign';
import { tileLabel } from './tileLabel';

interface Props {
  tile: TileView;
  design: TileDesign;
  place: Place | undefined;
  /** Adds a dot to the dimming of a barred seat. */
  flagged: boolean;
}

const Name = memo(function Name(props: { name: string; design: TileDesign; out: boolean }): ReactElement {
  const { lines, ...size } = nameFit(props.name, props.design);
  return (
    <Text numberOfLines={lines} allowFontScaling={false} style={[styles.name, size, props.out && styles.out]}>
      {props.name}
    </Text>
  );
});

export function isDimmed({ barred, life, awake, accused }: TileView): boolean {
  return barred !== null && life === 'alive' && !awake && !accused;
}

/** Two layers. What can change on every tile at once is on the upper, and leaves the plate alone. */
function SeatTile({ tile, design, place, flagged }: Props): ReactElement {
  const { id, seat, name, photoId, role, team } = tile;
  // Until a death is announced its face stays, since the moderator must find it in the circle.
  const life = tile.unannounced ? 'alive' : tile.life;
  const out = life !== 'alive';
  return (
    <>
      <Plate
        {...{ seat, name, photoId, life, design, place }}
        chosen={tile.picked || tile.accused || tile.unannounced}
        tint={tile.awake ? tintOf(team) : null}
      />
      {/* The name is its only word, and so the one for voice control. */}
      <Tap
        aria-label={tileLabel(tile)}
        onPress={() => tapTile(id)}
        onLongPress={() => openSheet({ kind: 'player', player: id })}
        style={[styles.target, design.target, place, isDimmed(tile) && styles.dimmed]}
        pressedStyle={styles.pressed}
      >
        {role && <RoleBadge icon={role.icon} color={tintOf(team)} faded={out} design={design} />}
        <TileBadges tile={tile} design={design} flagged={flagged} />
        <Name name={name} design={design} out={out} />
      </Tap>
    </>
  );
}

/** The dead are barred afresh at every pick, which changes nothing that can be seen. */
function looksSame(a: Props, b: Props): boolean {
  if (a.design !== b.design || a.place !== b.place || a.flagged !== b.flagged) return false;
  return a.tile === b.tile || (a.tile.team === b.tile.team && tileLabel(a.tile) === tileLabel(b.tile));
}

export const Tile = memo(SeatTile, looksSame);

const styles = StyleSheet.create({
  target: { position: 'absolute', userSelect: 'none' },
  dimmed: { backgroundColor: `${colors.night}cc`, opacity: 0.62 },
  pressed: { backgroundColor: colors.orangeWash },
  name: {
    paddingHorizontal: 2,
    fontFamily: fonts.strong,
    color: colors.text,
    textAlign: 'center',
  },
  out: { fontFamily: fonts.regular, color: colors.muted, textDecorationLine: 'line-through' },
});
