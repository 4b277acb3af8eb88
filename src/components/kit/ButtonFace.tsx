import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { t } from '../../services/words';
import {
  buttonFaces,
  colors,
  goldRim,
  gradient,
  maxTextScale,
  radius,
  space,
  TOUCH,
  type ButtonTone,
} from '../../theme';
import { Icon } from './Icon';
import { MovingView } from './MovingView';
import { Text } from './Text';

export interface ButtonLook {
  label: string;
  /** A smaller line under the label: what the press will do. In brackets, as it is no part of the name to speak. */
  detail?: string;
  tone?: ButtonTone;
  icon?: string;
  /** Shows the icon alone; the label is still read out. */
  iconOnly?: boolean;
  small?: boolean;
  /** Shrinks long words to fit, so that the button never grows. */
  oneLine?: boolean;
  /** Its width is set for it, so a long word may come near the rim. */
  snug?: boolean;
}

const HEIGHT = 52;
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.7 };
const SPRING = {
  transitionProperty: 'transform',
  transitionDuration: 180,
  transitionTimingFunction: cubicBezier(0.3, 1.8, 0.5, 1),
} as const;
const UP = { ...SPRING, transform: [{ scale: 1 }] };
/** It sinks at once, and springs as it comes back. */
const DOWN = { ...SPRING, transitionDuration: 0, transform: [{ scale: 0.96 }] };

function paint({ stops, glow }: (typeof buttonFaces)[ButtonTone]): ViewStyle {
  return {
    backgroundColor: stops[1],
    ...gradient(...stops),
    boxShadow: `0 4px 16px ${glow}`,
  };
}

/** Apart from the button, so that a new handler doesn't redraw it. */
export const ButtonFace = memo(function ButtonFace(props: ButtonLook & { pressed: boolean }): ReactElement {
  const { label, detail, tone = 'primary', icon, iconOnly, small, oneLine, snug, pressed } = props;
  const still = useReducedMotion();
  // Most buttons are never pressed, and setting a transition up takes time.
  const [touched, setTouched] = useState(false);
  if (pressed && !touched) setTouched(true);
  const { ink } = buttonFaces[tone];
  const line = {
    color: ink,
    center: true,
    maxFontSizeMultiplier: maxTextScale.control,
    ...(oneLine && ONE_LINE),
  };
  const lines = !iconOnly && (
    <>
      <Text
        variant="button"
        {...line}
        style={[!!icon && styles.words, small && (snug ? styles.snugLabel : styles.smallLabel)]}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="label" {...line} style={styles.detail}>
          {t('kit.aside', { text: detail })}
        </Text>
      ) : null}
    </>
  );
  return (
    <MovingView
      style={[
        styles.face,
        tones[tone],
        !!icon && styles.row,
        tone === 'waiting' && styles.waiting,
        small && styles.smallFace,
        snug && styles.snug,
      ]}
      motion={still || !touched ? undefined : pressed ? DOWN : UP}
    >
      {icon && <Icon name={icon} size={small ? 18 : 22} color={ink} />}
      {icon && detail ? <View style={styles.words}>{lines}</View> : lines}
    </MovingView>
  );
});

const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(buttonFaces).map(([tone, face]) => [tone, paint(face)])),
);

const styles = StyleSheet.create({
  face: {
    ...goldRim,
    flexGrow: 1,
    minHeight: HEIGHT,
    minWidth: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  waiting: { borderStyle: 'dashed', borderColor: colors.brass },
  smallFace: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: space.sm },
  snug: { paddingHorizontal: space.xs },
  words: { flexShrink: 1 },
  smallLabel: { fontSize: 13, lineHeight: 16, letterSpacing: 0.6 },
  snugLabel: { fontSize: 13, lineHeight: 16, letterSpacing: 0 },
  detail: { fontSize: 13, lineHeight: 16 },
});
