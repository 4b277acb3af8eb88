import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { buttonFaces, goldRim, maxTextScale, radius, space, TOUCH, type ButtonTone } from '../../theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Look {
  label: string;
  tone?: ButtonTone;
  icon?: string;
  /** Shows the icon alone; the label is still read out. */
  iconOnly?: boolean;
  small?: boolean;
  /** Shrinks a long label to fit, so that the button never grows. */
  oneLine?: boolean;
}

interface Props extends Look, Omit<TapProps, 'children'> {
  /** Its share of a row. */
  flex?: number;
}

const HEIGHT = 52;
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.7 };
const SPRING = {
  transitionProperty: 'transform',
  transitionDuration: 180,
  transitionTimingFunction: cubicBezier(0.3, 1.8, 0.5, 1),
} as const;

/** Apart from the button, so that a new handler or a lock doesn't redraw it. */
const Body = memo(function Body(props: Look & { tone: ButtonTone; pressed: boolean }): ReactElement {
  const { label, tone, icon, iconOnly, small, oneLine, pressed } = props;
  const still = useReducedMotion();
  const { stops, ink, glow } = buttonFaces[tone];
  return (
    <Animated.View
      style={[
        styles.body,
        { boxShadow: `0 4px 16px ${glow}` },
        !still && { ...SPRING, transform: [{ scale: pressed ? 0.96 : 1 }] },
      ]}
    >
      <LinearGradient colors={stops} style={[styles.face, small && styles.smallFace]}>
        {icon && <Icon name={icon} size={small ? 18 : 22} color={ink} />}
        {!iconOnly && (
          <Text
            variant="button"
            color={ink}
            center
            maxFontSizeMultiplier={maxTextScale.control}
            {...(oneLine && ONE_LINE)}
            style={[styles.label, small && styles.smallLabel]}
          >
            {label}
          </Text>
        )}
      </LinearGradient>
    </Animated.View>
  );
});

export function Button({
  label,
  tone = 'primary',
  icon,
  iconOnly,
  small,
  oneLine,
  flex,
  style,
  ...rest
}: Props): ReactElement {
  const look = { label, tone: rest.disabled ? 'quiet' : tone, icon, iconOnly, small, oneLine };
  return (
    <Tap
      aria-label={label}
      style={[flex !== undefined && { flex }, style]}
      pressedStyle={styles.pressed}
      {...rest}
    >
      {({ pressed }) => <Body {...look} pressed={pressed} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.88 },
  body: { flexGrow: 1, borderRadius: radius.lg },
  face: {
    ...goldRim,
    flexGrow: 1,
    minHeight: HEIGHT,
    minWidth: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  smallFace: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 13, lineHeight: 16, letterSpacing: 0.6 },
});
