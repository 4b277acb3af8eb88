import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { roleTint } from '../../../components/cards';
import { Icon, Tap } from '../../../components/kit';
import type { TileView } from '../../../engine';
import { isAlike } from '../../../engine/alike';
import { roleName, words } from '../../../services/words';
import { openSheet } from '../../../stores/board';
import { colors, fonts, litRim, radius, tints } from '../../../theme';
import { badgesOn, rimOn, type BadgeLook } from './badges';
import type { Place } from './geometry';
import { tapping } from './tapping';
import { sizeFor, type TileDesign } from './tileDesign';
import { TileFace } from './TileFace';
import { tileLabel } from './tileLabel';

interface Props {
  tile: TileView;
  design: TileDesign;
  place: Place | undefined;
  shortName: string;
  eyesClosed: boolean;
  peeking: boolean;
  /** The hands against this player are being counted. */
  counted: boolean;
  /** The table has been told this player's role. */
  revealed: boolean;
}

/** Too faint to make out from a chair. */
const MUTED_EMBLEM = '#7480c0';

function Badges({ badges, design }: { badges: readonly BadgeLook[]; design: TileDesign }): ReactElement[] {
  const { badge, badgeSpots } = design;
  const size = Math.round(badge * 0.72);
  return badges.map(({ sign, shape, color }, index) => {
    const style = [design.styles.badge, shapes[shape], badgeSpots[index], { backgroundColor: color }];
    return typeof sign === 'string' ? (
      <Icon key={index} name={sign} size={size} color={colors.night} style={style} />
    ) : (
      <Text
        key={index}
        aria-hidden
        allowFontScaling={false}
        style={[style, styles.count, { fontSize: size }]}
      >
        {sign}
      </Text>
    );
  });
}

const Name = memo(function Name({
  text,
  design,
  out,
}: {
  text: string;
  design: TileDesign;
  out: boolean;
}): ReactElement {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        design.styles.name,
        styles.name,
        out && styles.struck,
        { fontSize: sizeFor(text, design.name) },
      ]}
    >
      {text}
    </Text>
  );
});

/** Two views, and a third for any badges. A step changes the upper ones, and leaves the face alone. */
function SeatTile({
  tile,
  design,
  place,
  shortName,
  eyesClosed,
  peeking,
  counted,
  revealed,
}: Props): ReactElement {
  const { id, seat, name, photoId, role, team } = tile;
  // Until a death is announced the player stays, since the moderator must find them in the circle.
  const life = tile.unannounced ? 'alive' : tile.life;
  const secrets = eyesClosed || peeking;
  const told = role !== null && (secrets || revealed);
  // A card that was shown says nothing of a change of side.
  const side = secrets && team && team !== role?.team ? team : role ? roleTint(role) : 'plain';
  const ban = tile.barred && tile.badges.find((badge) => badge.team === null);
  const worded = design.full || peeking;
  const caption = worded && told ? roleName(role) : worded && ban ? words(ban.label) : null;
  // Between a face and a caption, the emblem takes the last badge's spot.
  const cornered = design.full && caption !== null && (photoId !== null || !eyesClosed);
  const badges = badgesOn(tile, secrets, design.badgeSpots.length - Number(cornered));
  const shownName = (design.full || caption === null) && (
    <Name text={shortName} design={design} out={life !== 'alive'} />
  );
  const whole = shortName === name;
  const rim = counted ? 'chosen' : rimOn(tile, secrets);
  return (
    <>
      <TileFace
        {...{ seat, name, photoId, life, design, place }}
        tint={life !== 'alive' ? 'dead' : eyesClosed ? side : 'plain'}
        emblem={role?.icon ?? null}
        bold={eyesClosed}
        caption={caption}
        ink={told ? tints[side].ink : ban ? colors.text : MUTED_EMBLEM}
      />
      {/* A whole name is its only word, and so the one for voice control. */}
      <Tap
        aria-label={tileLabel(tile)}
        prepare={() => tapping(id).prepare?.()}
        onPress={() => tapping(id).onPress()}
        onLongPress={() => openSheet({ kind: 'player', player: id })}
        // A crowded table can have a dozen awake, and a glow is slow to draw.
        style={[design.styles.frame, rims[rim === 'lit' && design.full ? 'glowing' : rim], place]}
        pressedStyle={styles.pressed}
      >
        {whole && shownName}
      </Tap>
      {(badges.length > 0 || !whole) && (
        <View aria-hidden style={[design.styles.frame, styles.badges, place]}>
          {!whole && shownName}
          <Badges badges={badges} design={design} />
        </View>
      )}
    </>
  );
}

/** The dead are barred afresh at every pick, which changes nothing that can be seen. */
function looksSame(one: TileView, other: TileView): boolean {
  return one.life !== 'alive' && isAlike({ ...one, barred: other.barred }, other);
}

export const Tile = memo(SeatTile, (before, after) =>
  (Object.keys(after) as (keyof Props)[]).every(
    (prop) => before[prop] === after[prop] || (prop === 'tile' && looksSame(before.tile, after.tile)),
  ),
);

const thick = (color: string): ViewStyle => ({ borderColor: color, boxShadow: `0 0 0 1.5px ${color}` });

const rims = StyleSheet.create({
  plain: { borderColor: 'transparent' },
  dimmed: {
    borderColor: colors.secretLine,
    borderStyle: 'dashed',
    backgroundColor: `${colors.night}99`,
    opacity: 0.75,
  },
  chosen: thick(colors.orange),
  raised: thick(colors.cream),
  dying: thick(colors.red),
  lit: thick(colors.text),
  glowing: litRim,
});

const shapes = StyleSheet.create({
  disc: { borderRadius: radius.round },
  drop: { borderRadius: radius.lg, borderTopRightRadius: 2 },
  shield: { borderRadius: radius.lg, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  square: { borderRadius: 4 },
  leaf: { borderRadius: radius.sm, borderTopLeftRadius: 1, borderBottomRightRadius: 1 },
});

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.orangeWash },
  name: { fontFamily: fonts.strong, color: colors.text },
  struck: { color: tints.dead.ink, textDecorationLine: 'line-through' },
  badges: { borderColor: 'transparent', pointerEvents: 'none' },
  count: { fontFamily: fonts.heavy, color: colors.night },
});
