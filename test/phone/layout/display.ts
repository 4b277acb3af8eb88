import { Dimensions } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

export const USUAL_DISPLAY = { width: 390, height: 844, top: 47, bottom: 34, fontScale: 1 };

/** Takes effect at the next launch. `top` and `bottom` are the safe area's insets. */
export function setDisplay({ width, height, top, bottom, fontScale }: typeof USUAL_DISPLAY) {
  const window = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window, screen: window });
  Object.assign(initialWindowMetrics, {
    frame: { x: 0, y: 0, width, height },
    insets: { top, bottom, left: 0, right: 0 },
  });
}
