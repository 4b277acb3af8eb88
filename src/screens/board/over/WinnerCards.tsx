import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { CardBack, RoleCard, TurningCard } from '../../../components/cards';
import type { TileView } from '../../../engine';
import { playerName, roleName, t } from '../../../services/words';
import type { Fan } from './fan';

const SPREAD = {
  animationName: css.keyframes({
    from: { transform: [{ translateX: 0 }, { translateY: 28 }, { rotate: '0deg' }] },
  }),
  animationDuration: 520,
  animationTimingFunction: 'ease-out',
} as const;

/** More cards than this are spread face up, since each back is a drawing. */
const MOST_TURNED = 5;
const TURN_EVERY_MS = 160;
const CAPTIONED_FROM = 76;

interface FannedProps {
  fan: Fan;
  spreading?: boolean;
  children: (index: number) => ReactElement | null;
}

function Fanned({ fan, spreading, children }: FannedProps): ReactElement[] {
  const still = useReducedMotion();
  return fan.places.map(({ x, y, angle }, index) => (
    <Animated.View
      key={index}
      aria-hidden
      style={[
        styles.card,
        {
          zIndex: 1000 - Math.round(Math.abs(x)),
          transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }],
        },
        spreading && !still && SPREAD,
      ]}
    >
      {children(index)}
    </Animated.View>
  ));
}

export function FaceDownCards({ fan }: { fan: Fan }): ReactElement {
  return (
    <View style={[styles.fan, { height: fan.height }]}>
      <Fanned fan={fan}>{() => <CardBack width={fan.cardWidth} />}</Fanned>
    </View>
  );
}

interface Props {
  fan: Fan;
  /** One for each card of the fan. */
  stacks: readonly TileView[][];
  /** They have only just been announced. */
  fresh: boolean;
}

export const WinnerCards = memo(function WinnerCards({ fan, stacks, fresh }: Props): ReactElement {
  const { cardWidth: width, height } = fan;

  function cardAt(index: number): ReactElement | null {
    const stack = stacks[index] ?? [];
    const { name = '', role, team } = stack[0] ?? {};
    if (!role) return null;
    const own = stack.length === 1 && {
      title: playerName(name),
      caption: width >= CAPTIONED_FROM ? roleName(role) : undefined,
    };
    const card = (
      <RoleCard role={role} width={width} tint={team ?? undefined} count={stack.length} {...own} />
    );
    if (!fresh || stacks.length > MOST_TURNED) return card;
    return (
      <TurningCard faceUp width={width} delay={(index + 1) * TURN_EVERY_MS}>
        {card}
      </TurningCard>
    );
  }

  const label = t('over.winners', { names: stacks.flat().map(({ name }) => name) });
  return (
    <View accessible role="img" aria-label={label} style={[styles.fan, { height }]}>
      <Fanned fan={fan} spreading={fresh}>
        {cardAt}
      </Fanned>
    </View>
  );
});

const styles = StyleSheet.create({
  fan: { alignSelf: 'stretch', alignItems: 'center' },
  card: { position: 'absolute', top: 0 },
});
