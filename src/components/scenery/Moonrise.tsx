import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { MOON } from '../../assets/scenery/wolf';
import type { Size } from '../../data/types';
import type { SkyName } from '../../theme';
import { useSize } from '../kit/useSize';
import { HALO, Orb } from './Orb';
import { Skyline } from './Skyline';
import { Wolf } from './Wolf';

interface Props {
  /** The same as its screen's. */
  sky: SkyName;
  wolf?: boolean;
  style?: StyleProp<ViewStyle>;
  /** In front of the moon: the winners' cards, say. */
  children?: ReactNode;
}

/** A great moon over the village, as large as its box allows. Words go above it or below. */
export function Moonrise({ sky, wolf, style, children }: Props): ReactElement {
  const [size, measured] = useSize();
  return (
    <View {...measured} style={[styles.box, style]}>
      {size && <Drawing sky={sky} wolf={wolf} {...size} />}
      {children}
    </View>
  );
}

/** The first screen's picture, under the `dusk` sky. */
export function WolfOverVillage(): ReactElement {
  return <Moonrise sky="dusk" wolf />;
}

function Drawing({ sky, wolf, width, height }: Pick<Props, 'sky' | 'wolf'> & Size): ReactElement {
  const village = Math.round(Math.min(height * 0.52, width * 0.56));
  // From the ground to the moon's foot: a wolf's crag must clear the roofs.
  const lift = village * (wolf ? 0.82 : 0.36);
  const diameter = Math.min(width * 0.76, (height - lift) * 0.96);
  const scale = diameter / (2 * MOON.r);
  const halfWidth = MOON.r * (wolf ? 2.4 : HALO);
  const depth = MOON.r * (HALO + 1) + lift / scale;
  return (
    <Skyline sky={sky} height={village}>
      <Svg
        width={2 * halfWidth * scale}
        height={depth * scale}
        viewBox={`${MOON.cx - halfWidth} ${MOON.cy - MOON.r * HALO} ${2 * halfWidth} ${depth}`}
        style={styles.moon}
      >
        <Orb sky={sky} {...MOON} />
        {wolf && <Wolf sky={sky} />}
      </Svg>
    </Skyline>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 170, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  moon: { position: 'absolute', bottom: 0 },
});
