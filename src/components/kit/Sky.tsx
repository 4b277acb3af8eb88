import { LinearGradient } from 'expo-linear-gradient';
import { createContext, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import skyline from '../../assets/scenery/skyline.json';
import { colors, skies, type SkyName } from '../../theme';
import { Land } from '../scenery/Land';

/** The sky of the tab that a screen was opened in. */
export const TabSky = createContext<SkyName>('games');

interface Props {
  name: SkyName;
  /** In place of the sky's own. */
  horizon?: number;
}

/** As a share of the screen's height. */
const HEADER = 0.13;
const OPEN_SKY = [HEADER, 0.48, 0.7] as const;
const STARLIGHT = { stroke: colors.text, strokeLinecap: 'round' } as const;

export const Sky = memo(function Sky({ name, ...asked }: Props): ReactElement {
  const horizon = asked.horizon ?? skies[name].horizon;
  const { zenith, air, ground, sunny } = skies[name];
  return (
    <LinearGradient
      aria-hidden
      colors={[zenith, air, ground]}
      // The air turns to ground behind the hills.
      locations={horizon === null ? OPEN_SKY : [HEADER, horizon - 0.07, horizon - 0.02]}
      style={styles.sky}
    >
      {!sunny && (
        <Svg width="100%" height="56%" viewBox="0 0 390 480" preserveAspectRatio="xMidYMin slice">
          <Path d={skyline.faintStars} {...STARLIGHT} strokeOpacity={0.26} strokeWidth={1.2} />
          <Path d={skyline.brightStars} {...STARLIGHT} strokeOpacity={0.5} strokeWidth={1.9} />
        </Svg>
      )}
      {horizon !== null && <Land sky={name} style={[styles.land, { bottom: `${(1 - horizon) * 100}%` }]} />}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  land: { position: 'absolute', width: '100%', height: '25%' },
});
