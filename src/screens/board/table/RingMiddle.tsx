import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText, RoleCard } from '../../../components/cards';
import { Icon, Row, Tap, Text } from '../../../components/kit';
import type { TapProps } from '../../../components/kit/Tap';
import { Face } from '../../../components/players/Face';
import { ClockRing } from '../../../components/timer';
import type { Size } from '../../../data/types';
import type { TileView } from '../../../engine';
import { t } from '../../../services/words';
import { useBoard } from '../../../stores/board';
import { useTimer } from '../../../stores/timer';
import { colors, fitText, radius, space, TOUCH } from '../../../theme';
import { useShownBoard } from '../useShownBoard';
import type { SeatPlan } from './geometry';

interface Props {
  /** The seat at the ring's foot, from zero. */
  foot: number;
  direction: number;
  plan: SeatPlan;
}

const INSET = 6;
const TURNER = { width: 54, height: 50 };
const TURNERS = TURNER.height + 18;
const NAME = 26;

function Picked({ tile, faceUp, room }: { tile: TileView; faceUp: boolean; room: Size }): ReactElement {
  const { seat, name, photoId, role } = tile;
  const label = t('board.seatAndName', { seat, name });
  const { fontSize } = fitText(label, {
    width: room.width - 2 * space.sm,
    lines: 1,
    largest: 22,
    smallest: 11,
  });
  const height = Math.min(room.height - NAME, 170);
  return (
    <>
      {faceUp && role ? (
        <RoleCard role={role} width={Math.floor(height / 1.42)} />
      ) : (
        <Face name={name} seat={seat - 1} photoId={photoId} size={Math.min(height, 110)} />
      )}
      <Text
        variant="heading"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.picked, { fontSize }]}
      >
        {label}
      </Text>
    </>
  );
}

function Clock({ size }: { size: number }): ReactElement | null {
  const preset = useTimer((timer) => timer.preset);
  return size < TOUCH ? null : <ClockRing preset={preset} size={size} />;
}

function Turner({
  icon,
  word,
  width,
  ...tap
}: TapProps & { icon: string; word: string; width: number }): ReactElement {
  return (
    <Tap {...tap} style={[styles.turner, { width }]}>
      <Icon name={icon} color={colors.cream} />
      <FittedText width={width - 2} height={16} largest={12}>
        {word}
      </FittedText>
    </Tap>
  );
}

/** The player just picked; or else the clock, and the buttons that turn the ring to match the room. */
export function RingMiddle({ foot, direction, plan }: Props): ReactElement {
  const { tiles, prompt, eyesClosed } = useShownBoard();
  const picked = tiles.find(({ id }) => id === (prompt?.tally?.target ?? prompt?.lastPicked));
  const [left, top] = [plan.tile.width + INSET, plan.tile.height + INSET];
  const room = { width: plan.width - 2 * left, height: plan.height - 2 * top };
  const third = Math.max(TOUCH, Math.min(TURNER.width, Math.floor(room.width / 3)));
  const turn = (by: number): void =>
    useBoard.setState({ standingAt: (foot + by + tiles.length) % tiles.length });
  return (
    <View style={[styles.middle, room, { left, top }]}>
      {picked ? (
        <Picked tile={picked} faceUp={eyesClosed} room={room} />
      ) : (
        <>
          <Clock size={Math.min(room.width - 2 * INSET, room.height - TURNERS - INSET, 150)} />
          <View style={[styles.turners, { width: 3 * third }]}>
            <Row gap={0}>
              <Turner
                width={third}
                repeats
                icon="rotate-left"
                word={t('board.turnShort')}
                aria-label={t('board.turnLeft')}
                onPress={() => turn(direction)}
              />
              <Turner
                width={third}
                icon="flip-horizontal"
                word={t('board.mirrorShort')}
                aria-label={t('board.mirror')}
                onPress={() => useBoard.setState({ clockwise: direction < 0 })}
              />
              <Turner
                width={third}
                repeats
                icon="rotate-right"
                word={t('board.turnShort')}
                aria-label={t('board.turnRight')}
                onPress={() => turn(-direction)}
              />
            </Row>
            <Text variant="tiny" center numberOfLines={1} allowFontScaling={false} style={styles.behind}>
              {t('board.behind', { name: tiles[foot]?.name ?? '' })}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 4 },
  turner: { height: TURNER.height, alignItems: 'center', justifyContent: 'center' },
  turners: { borderRadius: radius.lg, backgroundColor: colors.well },
  // The village may stand behind it.
  picked: { paddingHorizontal: space.sm, borderRadius: radius.md, backgroundColor: colors.well },
  behind: { marginBottom: 4, marginHorizontal: 6 },
});
