import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Icon, Tap } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import type { TileView } from '../../../engine/view/types';
import { openSheet } from '../../../stores/board';
import { colors, fonts, radius } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { Place } from './geometry';
import { tapTile } from './tapTile';
import { TileBadges } from './TileBadges';
import { nameFit, type TileDesign } from './tileDesign';
import { tileLabel } from './tileLabel';

interface Props {
  tile: TileView;
  design: TileDesign;
  /** Left out for a tile in a row of its own. */
  place?: Place;
}

/** The washes are about as dark as the plain tile, so the phone's glow gives nothing away. */
function stateStyle(
  { picked, accused, awake, team, life, barred }: TileView,
  round: boolean,
): ViewStyle | null {
  if (picked || accused) return styles.chosen;
  if (awake) {
    const tint = tintOf(team);
    return { backgroundColor: `${tint}2e`, borderColor: tint, boxShadow: `0 0 0 1px ${tint}` };
  }
  if (round) return styles.bare;
  return life !== 'alive' || barred ? styles.sunken : null;
}

function SeatTile({ tile, design, place }: Props): ReactElement {
  const { seat, name, role, life } = tile;
  const { face, icon, inset, round } = design;
  const out = life !== 'alive';
  // A dense tile has room for a photo only in the corner of the seat's number.
  const cornerPhoto = face === 0 && tile.photoId !== null && !out;
  const { lines, ...nameSize } = nameFit(name, design);
  return (
    <View style={[styles.tile, design.box, place && styles.placed, place, stateStyle(tile, round)]}>
      {face > 0 && !out && <Face name={name} seat={seat} photoId={tile.photoId} size={face} />}
      {face > 0 && out && (
        <Icon
          name={life === 'dead' ? 'skull' : 'exit-run'}
          size={face * 0.55}
          color={colors.secretLine}
          style={[styles.grave, { width: face, lineHeight: face }]}
        />
      )}
      {cornerPhoto && <CornerPhoto tile={tile} />}
      {!round && !cornerPhoto && (
        <Text aria-hidden allowFontScaling={false} style={[styles.seat, { top: inset - 1, left: inset + 1 }]}>
          {seat + 1}
        </Text>
      )}
      {role && (
        <Icon
          name={role.icon}
          size={icon}
          color={tintOf(tile.team)}
          style={[styles.placed, { top: inset, right: inset }, round && styles.pinned, out && styles.faded]}
        />
      )}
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
          maxFontSizeMultiplier={1.15}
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

function CornerPhoto({ tile }: { tile: TileView }): ReactElement {
  return (
    <View style={styles.corner}>
      <Face name={tile.name} seat={tile.seat} photoId={tile.photoId} size={22} />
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
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  target: { position: 'absolute', inset: -1, alignItems: 'center' },
  pressed: { backgroundColor: colors.orangeWash },
  placed: { position: 'absolute' },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  sunken: { borderColor: colors.line, backgroundColor: colors.secret },
  chosen: {
    borderColor: colors.orange,
    backgroundColor: '#4a2c14',
    boxShadow: `0 0 0 1.5px ${colors.orange}, 0 0 12px rgba(255,140,0,0.5)`,
  },
  grave: {
    textAlign: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
  },
  corner: { position: 'absolute', top: 2, left: 2 },
  seat: {
    position: 'absolute',
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    color: colors.muted,
  },
  pinned: { padding: 2, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.night },
  faded: { opacity: 0.55 },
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
