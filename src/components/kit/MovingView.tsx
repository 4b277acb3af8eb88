import { createContext, memo, use, type ComponentProps, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

/** The view's own props go around Reanimated, which sets its motion up again at every render. */
const OwnProps = createContext<ViewProps>({});

function MovedView({ style, ...moved }: ViewProps): ReactElement {
  const own = use(OwnProps);
  return <View {...own} {...moved} style={[own.style, style]} />;
}

const Mover = memo(createCSSAnimatedComponent(MovedView));

interface Props extends ViewProps {
  motion: ComponentProps<typeof Mover>['style'];
}

/** For keyframes and transitions, and much lighter than `Animated.View`. */
export function MovingView({ motion, ...own }: Props): ReactElement {
  return (
    <OwnProps value={own}>
      <Mover style={motion} />
    </OwnProps>
  );
}
