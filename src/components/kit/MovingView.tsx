import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

function StillView({ look, style, ...rest }: ViewProps & { look: ViewProps['style'] }): ReactElement {
  return <View {...rest} style={[look, style]} />;
}

/**
 * For keyframes and transitions, and much lighter than `Animated.View`. Reanimated copies all of `style`
 * at every render, so what doesn't move goes in `look`.
 */
export const MovingView = createCSSAnimatedComponent(StillView);
