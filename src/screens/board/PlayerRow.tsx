import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tag, Tap, Text, textRoom } from '../../components/kit';
import { Face } from '../../components/players/Face';
import type { TileView } from '../../engine';
import { isNameless } from '../../engine/names';
import { playerName, roleName, t } from '../../services/words';
import { colors, space } from '../../theme';
import { tintOf } from './StoryLine';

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
  // They go by a number already, which their chair may no longer match.
  const nameless = isNameless(name);
  const standing = [
    role && roleName(role),
    team && team !== role?.team && t('board.side', { team: t(`team.${team}`) }),
    life !== 'alive' && t(`board.life.${life}`),
  ].filter(Boolean);
  const lines = (
    <View style={won ? styles.words : styles.middle}>
      <Text variant="strong" color={life === 'alive' ? undefined : colors.muted}>
        {playerName(name)}
      </Text>
      <Text variant="caption">
        {!nameless && t('board.seat', { seat })}
        {standing.length > 0 && (
          <Text variant="label" color={team ? tintOf(team) : colors.muted}>
            {!nameless && '  '}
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
  );
  return (
    <View style={styles.row}>
      <Face
        name={name}
        seat={seat - 1}
        photoId={tile.photoId}
        size={FACE}
        style={[styles.face, life !== 'alive' && styles.faded]}
      />
      <Tap
        aria-label={[
          playerName(name),
          t('board.tile.seat', { seat }),
          ...standing,
          note,
          won && t('board.tile.won'),
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={styles.target}
      >
        {won ? (
          <Row wrap style={styles.middle}>
            {lines}
            <Tag icon="trophy" label={t('board.won')} color={colors.cream} />
          </Row>
        ) : (
          lines
        )}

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
