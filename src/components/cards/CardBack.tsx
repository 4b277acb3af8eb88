import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { sparkle } from '../../assets/scenery/sky';
import { CRAG, MOON, WOLF } from '../../assets/scenery/wolf';
import { tints } from '../../theme';
import { PlayingCard, type PlayingCardProps } from './PlayingCard';

/** From the middle of the moon to the side of the card. */
const REACH = MOON.r * 1.6;
const VIEW_BOX = `${MOON.cx - REACH} ${MOON.cy - 1.34 * REACH} ${2 * REACH} ${2.68 * REACH}`;

const STARS = [-1, 1]
  .flatMap((side) => [
    sparkle(MOON.cx, MOON.cy + side * 580, 70),
    ...[-180, 180].map((across) => sparkle(MOON.cx + across, MOON.cy + side * 545, 36)),
  ])
  .join('');

const Seal = memo(function Seal(): ReactElement {
  const disc = useId();
  const { ink, bottom } = tints.back;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} style={styles.seal}>
      <Defs>
        <ClipPath id={disc}>
          <Circle {...MOON} r={MOON.r - 12} />
        </ClipPath>
      </Defs>
      <Circle {...MOON} r={MOON.r + 36} fill={bottom} stroke={ink} strokeWidth={6} />
      <Circle {...MOON} fill={ink} />
      <Path d={STARS} fill={ink} />
      <G clipPath={`url(#${disc})`} fill={bottom}>
        <Path d={CRAG} />
        <Path d={WOLF} />
      </G>
    </Svg>
  );
});

/** The same for every card. */
export function CardBack(
  props: Omit<PlayingCardProps, 'tint' | 'icon' | 'title' | 'caption' | 'children'>,
): ReactElement {
  return (
    <PlayingCard tint="back" {...props}>
      <Seal />
    </PlayingCard>
  );
}

/** A back for a player who waits for an answer, and could take the wolf on the usual one for it. */
export function BlankBack({ width }: Pick<PlayingCardProps, 'width'>): ReactElement {
  return <PlayingCard tint="back" icon="eye-closed" width={width} />;
}

const styles = StyleSheet.create({ seal: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
