import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import type { TileView } from '../../../engine/view/types';
import { colors, fonts, radius } from '../../../theme';
import type { Place } from './geometry';
import type { TileDesign } from './tileDesign';

interface Props extends Pick<TileView, 'seat' | 'name' | 'photoId' | 'life'> {
  design: TileDesign;
  place: Place | undefined;
  chosen: boolean;
  /** The team's color, while the player is awake. */
  tint: string | null;
}

/** The washes are about as dark as the plain tile, so the phone's glow gives nothing away. */
function stateStyle({ chosen, tint, life, design }: Props): ViewStyle | null {
  if (chosen) return styles.chosen;
  if (tint) return { backgroundColor: `${tint}2e`, borderColor: tint, boxShadow: `0 0 0 1px ${tint}` };
  if (design.round) return styles.bare;
  return life === 'alive' ? null : styles.sunken;
}

/** A tile's frame, face and seat number. */
export const Plate = memo(function Plate(props: Props): ReactElement {
  const { seat, name, photoId, life, design, place } = props;
  const player = { seat: seat - 1, name, photoId };
  const { face, inset, round } = design;
  const out = life !== 'alive';
  // A dense tile has room for a photo only in place of the seat's number.
  const cornerPhoto = face === 0 && photoId !== null && !out;
  return (
    <View style={[styles.plate, design.box, place, stateStyle(props)]}>
      {face > 0 && !out && <Face {...player} size={face} />}
      {face > 0 && out && (
        <Icon
          name={life === 'dead' ? 'skull' : 'exit-run'}
          size={face * 0.55}
          color={colors.secretLine}
          style={[styles.grave, { width: face, lineHeight: face }]}
        />
      )}
      {cornerPhoto && (
        <View style={styles.corner}>
          <Face {...player} size={22} />
        </View>
      )}
      {!round && !cornerPhoto && (
        <Text aria-hidden allowFontScaling={false} style={[styles.seat, { top: inset - 1, left: inset + 1 }]}>
          {seat}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.surface,
  },
  chosen: {
    borderColor: colors.orange,
    backgroundColor: '#4a2c14',
    boxShadow: `0 0 0 1.5px ${colors.orange}, 0 0 12px rgba(255,140,0,0.5)`,
  },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  sunken: { borderColor: colors.line, backgroundColor: colors.secret },
  grave: {
    borderRadius: radius.round,
    overflow: 'hidden',
    textAlign: 'center',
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
});
