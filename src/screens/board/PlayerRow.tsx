import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tag, Tap, Text, textRoom } from '../../components/kit';
import { Face } from '../../components/players/Face';
import { TEAM_NAMES } from '../../data/catalog';
import type { TileView } from '../../engine/view/types';
import { colors, space } from '../../theme';
import { tintOf } from './StoryLine';
import { LIFE_NAMES } from './table/tileLabel';

export const PLAYER_ROW_HEIGHT = 60;
const FACE = 40;

interface Props {
  tile: TileView;
  /** Under the role: links and spent powers. */
  note?: string;
  won?: boolean;
  onPress: () => void;
}

export function PlayerRow({ tile, note, won, onPress }: Props): ReactElement {
  const { seat, name, role, team, life } = tile;
  const standing = [
    role?.name,
    team && team !== role?.team && `Side: ${TEAM_NAMES[team]}`,
    life !== 'alive' && LIFE_NAMES[life],
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <View style={[styles.face, life !== 'alive' && styles.faded]}>
        <Face name={name} seat={seat} photoId={tile.photoId} size={FACE} />
      </View>
      <Tap
        aria-label={[name, `seat ${seat + 1}`, ...standing, note, won && 'won'].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.target}
      >
        <Row wrap style={styles.middle}>
          <View style={styles.words}>
            <Text variant="strong" color={life === 'alive' ? undefined : colors.muted}>
              {name}
            </Text>
            <Text variant="caption">
              Seat {seat + 1}
              {standing.length > 0 && (
                <Text variant="label" color={team ? tintOf(team) : colors.muted}>
                  {'  '}
                  {standing.join(' · ')}
                </Text>
              )}
            </Text>
            {note ? (
              <Text variant="caption" color={colors.soft}>
                {note}
              </Text>
            ) : null}
          </View>
          {won && <Tag icon="trophy" label="Won" color={colors.cream} />}
        </Row>

        {role && <Icon name={role.icon} size={24} color={tintOf(team)} />}
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  face: { position: 'absolute' },
  target: {
    minHeight: PLAYER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: FACE + space.md,
    paddingVertical: space.sm,
  },
  faded: { opacity: 0.5 },
  middle: { flex: 1 },
  words: { flexGrow: 1, flexBasis: textRoom(100) },
});
