import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text, type PressHandlers } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import type { Role } from '../../../data/types';
import type { SeatSetup } from '../../../engine';
import { seatName } from '../../../engine/names';
import { playerName, roleName, t } from '../../../services/words';
import { chosenRim, colors, goldRim, radius, space, teamColors } from '../../../theme';

export const TILE_MARGIN = 3;

const TICK = { name: 'check-circle', color: colors.green };
const ALERT = { name: 'alert', color: colors.red };

interface Props {
  seat: number;
  player: SeatSetup;
  /** Only while the moderator has asked to see roles. */
  role: Role | null;
  badName: boolean;
  current: boolean;
  tapping: (seat: number) => PressHandlers;
}

export const SeatTile = memo(function SeatTile({
  seat,
  player,
  role,
  badName,
  current,
  tapping,
}: Props): ReactElement {
  const name = playerName(seatName(player.name, seat));
  const scanned = player.roleId !== null;
  const card = role ?? t(scanned ? 'scan.tile.scanned' : 'scan.tile.notScanned');
  return (
    <View style={styles.cell}>
      <View aria-hidden style={[styles.tile, !scanned && styles.waiting, current && chosenRim]}>
        <Face name={player.name} seat={seat} photoId={player.photoId} size={42} />
        <Text
          variant="label"
          color={badName ? colors.red : undefined}
          center
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        {role && (
          <Text
            variant="tiny"
            center
            color={teamColors[role.team]}
            maxFontSizeMultiplier={1.3}
            style={styles.role}
          >
            {roleName(role)}
          </Text>
        )}
        <Text variant="tiny" maxFontSizeMultiplier={1.3} style={styles.number}>
          {seat + 1}
        </Text>
        {(scanned || badName) && (
          <View style={styles.tick}>
            <Icon {...(badName ? ALERT : TICK)} size={14} />
          </View>
        )}
      </View>
      <Tap
        aria-label={t(badName ? 'scan.tile.badName' : 'scan.tile', { seat: seat + 1, player: name, card })}
        {...tapping(seat)}
        style={styles.target}
        pressedStyle={styles.pressed}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: '25%', padding: TILE_MARGIN },
  tile: {
    ...goldRim,
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: 6,
    paddingHorizontal: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  target: { position: 'absolute', inset: TILE_MARGIN, borderRadius: radius.lg },
  pressed: { backgroundColor: colors.orangeWash },
  waiting: { backgroundColor: colors.secret },
  role: { maxWidth: '100%' },
  number: { position: 'absolute', top: space.xs, left: 7 },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
});
