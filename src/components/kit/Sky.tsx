import { LinearGradient } from 'expo-linear-gradient';
import { createContext, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, skies, type SkyName } from '../../theme';

/** The sky of the tab that a screen was opened in. */
export const TabSky = createContext<SkyName>('night');

const WIDTH = 390;
const HEIGHT = 844;

function scatter(n: number): number {
  return Math.abs(Math.sin(n * 127.1) * 43758.5453) % 1;
}

/** One path of round dots, thinning towards the horizon. */
function stars(first: number, count: number): string {
  return Array.from({ length: count }, (_, index) => {
    const x = scatter(first + index) * WIDTH;
    const y = scatter(first + index + 0.5) ** 1.5 * HEIGHT * 0.82;
    return `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;
  }).join('');
}

const FAINT_STARS = stars(1, 46);
const BRIGHT_STARS = stars(101, 12);

export const Sky = memo(function Sky({ name }: { name: SkyName }): ReactElement {
  return (
    <LinearGradient aria-hidden colors={skies[name]} style={styles.sky}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMin slice">
        <Path
          d={FAINT_STARS}
          stroke={colors.soft}
          strokeOpacity={0.3}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
        <Path
          d={BRIGHT_STARS}
          stroke={colors.text}
          strokeOpacity={0.5}
          strokeWidth={1.9}
          strokeLinecap="round"
        />
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({ sky: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
