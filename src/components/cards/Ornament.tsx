import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { sparkle } from '../../assets/scenery/sky';
import { colors } from '../../theme';

interface Props {
  color: string;
  /** How far down the card the rays meet, from 0 to 1. */
  focus: number;
}

// Drawn on a card of 100 by 140.
const HEIGHT = 140;
const REACH = 46;
const RAY_COUNT = 24;

const FRAME =
  'M13 4.5H87A8.5 8.5 0 0 0 95.5 13V127A8.5 8.5 0 0 0 87 135.5H13A8.5 8.5 0 0 0 4.5 127V13A8.5 8.5 0 0 0 13 4.5Z';

const CORNER_STARS = [6.6, 93.4].flatMap((x) => [6.6, 133.4].map((y) => sparkle(x, y, 3.2))).join('');

function onRim(turn: number): string {
  const angle = (turn / RAY_COUNT) * 2 * Math.PI;
  return `${(Math.sin(angle) * REACH).toFixed(1)} ${(Math.cos(angle) * REACH).toFixed(1)}`;
}

const RAYS = Array.from(
  { length: RAY_COUNT },
  (_, ray) => `M0 0L${onRim(ray - 0.22)}L${onRim(ray + 0.22)}Z`,
).join('');

/** A large card's inner frame, and the rays behind its emblem. */
export const Ornament = memo(function Ornament({ color, focus }: Props): ReactElement {
  const glow = useId();
  const lit = { fill: `url(#${glow})`, transform: `translate(50 ${focus * HEIGHT})` };
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 100 ${HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.ornament}
    >
      <Defs>
        <RadialGradient id={glow} cx={0} cy={0} r={REACH} gradientUnits="userSpaceOnUse">
          <Stop offset={0.2} stopColor={color} stopOpacity={0} />
          <Stop offset={0.62} stopColor={color} stopOpacity={0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={REACH} {...lit} />
      <Path d={RAYS} {...lit} />
      <Path d={FRAME} fill="none" stroke={colors.cream} strokeOpacity={0.55} strokeWidth={0.5} />
      <Path d={CORNER_STARS} fill={colors.cream} />
    </Svg>
  );
});

const styles = StyleSheet.create({ ornament: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
