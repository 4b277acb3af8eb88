import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import type { TileView } from '../../../engine/view/types';
import { colors, fonts, radius } from '../../../theme';
import { tintOf } from '../StoryLine';
import type { TileDesign } from './tileDesign';

type Props = Pick<TileView, 'seat' | 'name' | 'photoId' | 'role' | 'team' | 'life'> & { design: TileDesign };

/** The part of a tile that outlasts a step: face, seat and role. */
export const Portrait = memo(function Portrait({ role, team, life, design, ...player }: Props): ReactElement {
  const { face, icon, inset, round } = design;
  const out = life !== 'alive';
  // A dense tile has room for a photo only in place of the seat's number.
  const cornerPhoto = face === 0 && player.photoId !== null && !out;
  return (
    <>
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
          {player.seat + 1}
        </Text>
      )}
      {role && (
        <Icon
          name={role.icon}
          size={icon}
          color={tintOf(team)}
          style={[styles.role, { top: inset, right: inset }, round && styles.pinned, out && styles.faded]}
        />
      )}
    </>
  );
});

const disc = { borderRadius: radius.round, overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  grave: { ...disc, textAlign: 'center', backgroundColor: colors.sheet },
  corner: { position: 'absolute', top: 2, left: 2 },
  seat: {
    position: 'absolute',
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    color: colors.muted,
  },
  role: { position: 'absolute' },
  pinned: { ...disc, padding: 2, backgroundColor: colors.night },
  faded: { opacity: 0.55 },
});
