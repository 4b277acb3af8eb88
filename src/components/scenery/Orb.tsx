import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { CRATERS } from '../../assets/scenery/sky';
import { blend, MOONLIGHT, skies, type SkyName } from '../../theme';

interface Props {
  sky: SkyName;
  cx: number;
  cy: number;
  r: number;
}

/** How far its halo reaches, in radii. */
export const HALO = 1.6;

/** A sky's great moon or sun, to go inside an `Svg`. */
export function Orb({ sky, cx, cy, r }: Props): ReactElement {
  const [face, halo] = [useId(), useId()];
  const { orb: [top, bottom] = MOONLIGHT, haze, sunny } = skies[sky];
  return (
    <G transform={`translate(${cx} ${cy}) scale(${r / 100})`}>
      <Defs>
        <LinearGradient id={face} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.1} stopColor={top} />
          <Stop offset={1} stopColor={bottom} />
        </LinearGradient>
        <RadialGradient id={halo}>
          <Stop offset={0.6} stopColor={bottom} stopOpacity={0.3} />
          <Stop offset={0.76} stopColor={bottom} stopOpacity={0.08} />
          <Stop offset={1} stopColor={bottom} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={100 * HALO} fill={`url(#${halo})`} />
      <Circle r={100} fill={`url(#${face})`} />
      {!sunny && <Path d={CRATERS} fill={blend(bottom, haze, 0.12)} fillOpacity={0.3} />}
    </G>
  );
}
