import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { CRAG, WOLF, WOLF_EYE } from '../../assets/scenery/wolf';
import { blend, MOONLIGHT, skies, type SkyName } from '../../theme';

/** The wolf on a crag whose foot is lost in the haze, to go inside an `Svg`. */
export function Wolf({ sky }: { sky: SkyName }): ReactElement {
  const rock = useId();
  const { ground, haze } = skies[sky];
  const fur = blend(ground, haze, 0.1);
  return (
    <>
      <Defs>
        <LinearGradient id={rock} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.07} stopColor={fur} />
          <Stop offset={0.46} stopColor={haze} />
        </LinearGradient>
      </Defs>
      <Path d={CRAG} fill={`url(#${rock})`} />
      <Path d={WOLF} fill={fur} />
      <Path d={WOLF_EYE} fill={MOONLIGHT[0]} />
    </>
  );
}
