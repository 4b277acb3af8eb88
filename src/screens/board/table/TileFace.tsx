import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Appear, Icon } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { EMBLEMS } from '../../../data/emblems';
import type { TileView } from '../../../engine';
import { isNameless } from '../../../engine/names';
import { colors, fonts, shaded, tints, type TintName } from '../../../theme';
import type { Place } from './geometry';
import { shorten } from './shortNames';
import { emsIn, sizeFor, type TileDesign } from './tileDesign';

interface Props extends Pick<TileView, 'seat' | 'name' | 'photoId' | 'life'> {
  design: TileDesign;
  place: Place | undefined;
  tint: TintName;
  emblem: string | null;
  /** The emblem is large, where no photo needs the room. */
  bold: boolean;
  caption: string | null;
  ink: string;
}

const STONE = '#5d6699';

/** It rises from the ground only when the player dies in view. */
function Grave({ life, design, fresh }: Pick<Props, 'life' | 'design'> & { fresh: boolean }): ReactElement {
  const stone = { name: life === 'dead' ? EMBLEMS.grave : 'exit-run', size: design.middle, color: STONE };
  if (!fresh) return <Icon {...stone} style={design.styles.middle} />;
  return (
    <Appear style={StyleSheet.absoluteFill}>
      <Icon {...stone} style={design.styles.middle} />
    </Appear>
  );
}

/** What is printed on a tile. Lighting, dimming or picking the tile leaves it alone. */
export const TileFace = memo(function TileFace(props: Props): ReactElement {
  const { seat, name, photoId, life, design, place, tint, emblem, bold, caption, ink } = props;
  const out = life !== 'alive';
  const [outAtFirst] = useState(out);
  const { full, styles: places } = design;
  const faced = !out && (photoId !== null || (full && !(bold && emblem)));
  // Such a player goes by the number that they counted off, wherever they sit now.
  const nameless = isNameless(name);
  const spot = bold && !faced ? 'middle' : caption === null ? 'foot' : 'corner';
  return (
    <View aria-hidden style={[places.frame, grounds[tint], place]}>
      {(full ? !nameless : !faced) && (
        <Text allowFontScaling={false} style={[places.seat, out && styles.faded]}>
          {nameless ? name.replace(/\D/g, '') : seat}
        </Text>
      )}
      {faced && (
        <Face name={name} seat={seat - 1} photoId={photoId} size={design.middle} style={places.face} />
      )}
      {out && <Grave life={life} design={design} fresh={!outAtFirst} />}
      {!out && emblem !== null && <Icon name={emblem} size={design[spot]} color={ink} style={places[spot]} />}
      {caption !== null && (
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[places.caption, styles.caption, { color: ink, fontSize: sizeFor(caption, design.caption) }]}
        >
          {shorten(caption, emsIn(design.caption))}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  faded: { color: tints.dead.ink },
  caption: { fontFamily: fonts.regular },
});

const grounds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tints).map(([name, tint]) => [
      name,
      { ...shaded(tint), borderColor: name === 'dead' ? colors.surface : colors.rim },
    ]),
  ),
);
