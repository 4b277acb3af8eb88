import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Tap } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { openSheet } from '../../../stores/board';
import { colors, fonts } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { Place } from './geometry';
import { Portrait } from './Portrait';
import { tapTile } from './tapTile';
import { TileBadges } from './TileBadges';
import { nameFit, type TileDesign } from './tileDesign';
import { tileLabel } from './tileLabel';

interface Props {
  tile: TileView;
  design: TileDesign;
  place: Place | undefined;
}

/** The washes are about as dark as the plain tile, so the phone's glow gives nothing away. */
function stateStyle(
  { picked, accused, unannounced, awake, team, life, barred }: TileView,
  round: boolean,
): ViewStyle | null {
  if (picked || accused || unannounced) return styles.chosen;
  if (awake) {
    const tint = tintOf(team);
    return { backgroundColor: `${tint}2e`, borderColor: tint, boxShadow: `0 0 0 1px ${tint}` };
  }
  if (round) return styles.bare;
  return life !== 'alive' || barred ? styles.sunken : null;
}

function SeatTile({ tile, design, place }: Props): ReactElement {
  const { seat, name, photoId, role, team } = tile;
  // Until a death is announced its face stays, since the moderator must find it in the circle.
  const life = tile.unannounced ? 'alive' : tile.life;
  const out = life !== 'alive';
  const { lines, ...nameSize } = nameFit(name, design);
  return (
    <View style={[styles.tile, design.box, place, stateStyle(tile, design.round)]}>
      <Portrait {...{ seat, name, photoId, role, team, life, design }} />
      <TileBadges tile={tile} design={design} />
      {/* It covers the tile and holds only the name, so that is the word for voice control. */}
      <Tap
        aria-label={tileLabel(tile)}
        onPress={() => tapTile(seat)}
        onLongPress={() => openSheet({ kind: 'player', seat })}
        style={[styles.target, design.target]}
        pressedStyle={styles.pressed}
      >
        <Text
          numberOfLines={lines}
          allowFontScaling={false}
          style={[
            styles.name,
            nameSize,
            (out || (tile.barred !== null && !tile.awake)) && styles.quiet,
            out && styles.struck,
          ]}
        >
          {name}
        </Text>
      </Tap>
    </View>
  );
}

/** The dead are barred afresh at every pick, which changes nothing that can be seen. */
function looksSame(a: Props, b: Props): boolean {
  if (a.design !== b.design || a.place !== b.place) return false;
  return a.tile === b.tile || (a.tile.team === b.tile.team && tileLabel(a.tile) === tileLabel(b.tile));
}

export const Tile = memo(SeatTile, looksSame);

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  target: { position: 'absolute', inset: -1, alignItems: 'center' },
  pressed: { backgroundColor: colors.orangeWash },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  sunken: { borderColor: colors.line, backgroundColor: colors.secret },
  chosen: {
    borderColor: colors.orange,
    backgroundColor: '#4a2c14',
    boxShadow: `0 0 0 1.5px ${colors.orange}, 0 0 12px rgba(255,140,0,0.5)`,
  },
  name: {
    maxWidth: '100%',
    paddingHorizontal: 2,
    fontFamily: fonts.strong,
    color: colors.text,
    textAlign: 'center',
  },
  quiet: { fontFamily: fonts.regular, color: colors.muted },
  struck: { textDecorationLine: 'line-through' },
});
