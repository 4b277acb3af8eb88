import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import skyline from '../../assets/scenery/skyline.json';
import { blend, colors, gradient, skies, type SkyName } from '../../theme';
import { Sun } from './Sun';

interface Props {
  sky: SkyName;
  /** The village is as high as this box, which shows as much of its width as fits. */
  style: StyleProp<ViewStyle>;
  /** Stands behind the peaks, in place of the sun. */
  children?: ReactElement;
}

const VIEW_BOX = `${-skyline.width / 2} 0 ${skyline.width} ${skyline.height}`;
const LAMP_GLOW = { strokeOpacity: 0.14, strokeWidth: 4, strokeLinejoin: 'round' } as const;

const Layers = memo(function Layers({ sky }: { sky: SkyName }): ReactElement {
  const { haze, ground, windows, glow, sunny } = skies[sky];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMax slice"
      style={styles.layers}
    >
      {sunny && glow && <Path d={skyline.clouds} fill={blend(glow, colors.text, 0.6)} fillOpacity={0.45} />}
      <Path d={skyline.peaks} fill={haze} />
      <Path d={skyline.hills} fill={blend(haze, ground, 0.32)} />
      <Path d={skyline.roofs} fill={blend(haze, ground, 0.88)} />
      <Path d={skyline.walls} fill={blend(haze, ground, 0.62)} />
      <Path
        d={skyline.windows}
        fill={windows}
        {...(glow && windows !== ground && { stroke: windows, ...LAMP_GLOW })}
      />
      <Path d={skyline.ground} fill={ground} />
    </Svg>
  );
});

/** The village and its hills, against the light on the horizon. */
export function Land({ sky, style, children }: Props): ReactElement {
  const { glow, sunny } = skies[sky];
  return (
    <View
      style={[
        style,
        glow !== undefined && gradient(`${glow}00`, `${glow}14 11%`, `${glow}4d 27%`, `${glow} 62%`),
      ]}
    >
      {children ?? (sunny && <Sun key={sky} sky={sky} />)}
      <Layers sky={sky} />
    </View>
  );
}

const styles = StyleSheet.create({ layers: { position: 'absolute' } });
