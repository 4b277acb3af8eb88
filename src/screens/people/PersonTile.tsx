import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '../../components/kit';
import type { Person } from '../../engine/people';
import { colors, fitText, goldRim, radius, shaded, tints } from '../../theme';
import { PersonFace } from './PersonFace';

interface NameProps {
  name: string;
  width: number;
  color?: string;
}

/** A name that is sized by its room, so that its words stay whole. */
export function FittedName({ name, width, color }: NameProps): ReactElement {
  const fit = (lines: number, largest: number): number =>
    fitText(name, { width, lines, largest, smallest: 9 }).fontSize;
  const fontSize = Math.max(fit(1, Math.min(18, Math.round(width / 5))), fit(2, Math.min(14, width / 6)));
  return (
    <Text
      variant="label"
      center
      color={color}
      allowFontScaling={false}
      numberOfLines={2}
      style={{ width, fontSize, lineHeight: Math.round(fontSize * 1.2) }}
    >
      {name}
    </Text>
  );
}

interface Props {
  person: Person;
  width: number;
  /** Makes it a box to tick. */
  ticked?: boolean;
  onPress: (person: Person) => void;
}

export function tileHeight(width: number): number {
  return Math.round(width * 1.14);
}

export const PersonTile = memo(function PersonTile({ person, width, ticked, onPress }: Props): ReactElement {
  const absent = ticked === false;
  const [height, face] = [tileHeight(width), Math.round(width * 0.56)];
  const top = Math.round(width * 0.1);
  // The face is drawn over it, so that the name is its only word, and so the one for voice control.
  return (
    <View>
      <Tap
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-label={person.name}
        aria-checked={ticked}
        onPress={() => onPress(person)}
        style={[
          styles.tile,
          absent && styles.absent,
          ticked && styles.ticked,
          { width, height, paddingTop: top + face },
        ]}
      >
        <FittedName name={person.name} width={width - 8} color={absent ? colors.muted : colors.text} />
        {ticked && <Icon name="check-bold" size={13} color={colors.ink} style={styles.tick} />}
      </Tap>
      <PersonFace person={person} size={face} style={[styles.face, { top }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    ...goldRim,
    ...shaded(tints.plain),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  face: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  ticked: { borderColor: colors.cream },
  absent: { ...shaded(tints.dead), borderColor: colors.line },
  tick: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 20,
    lineHeight: 20,
    textAlign: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.orange,
  },
});
