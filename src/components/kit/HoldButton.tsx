import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { AppState, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { services } from '../../services';
import { t } from '../../services/words';
import { ButtonFace, type ButtonLook } from './ButtonFace';
import { touchOf } from './TapGuard';

interface Props extends ButtonLook {
  /** Hears true when the hold begins, and false however it ends. */
  onHold: (held: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A thumb slides while the phone is turned to face a player. */
const SLIDE = 120;

/** Shows something only while it is held. A screen reader or a keyboard, which can't hold, turns it on and off. */
export function HoldButton({ onHold, style, ...look }: Props): ReactElement {
  const navigation = use(NavigationContext);
  const [heldBy, setHeldBy] = useState<'touch' | 'switch' | null>(null);
  const held = heldBy !== null;
  const face: ButtonLook = held ? { ...look, label: t('kit.holding'), tone: 'quiet' } : look;
  const report = useEffectEvent(onHold);
  const toggle = (): void => setHeldBy(held ? null : 'switch');

  useLayoutEffect(() => {
    if (!held) return;
    const appState = AppState.addEventListener('change', () => setHeldBy(null));
    const stopListening = navigation?.addListener('blur', () => setHeldBy(null));
    services().haptics.buzz('tap');
    report(true);
    return () => {
      appState.remove();
      stopListening?.();
      report(false);
    };
  }, [held, navigation]);

  return (
    <Pressable
      role="button"
      aria-label={face.label}
      aria-expanded={held}
      accessibilityHint={t('kit.holdHint')}
      pressRetentionOffset={SLIDE}
      onPressIn={(event) => touchOf(event) && setHeldBy('touch')}
      onPressOut={() => setHeldBy((by) => (by === 'touch' ? null : by))}
      // Without a handler, a browser ends a long touch with its own menu.
      onLongPress={() => undefined}
      onPress={(event) => touchOf(event) ?? toggle()}
      onAccessibilityTap={toggle}
      onBlur={() => setHeldBy(null)}
      style={[styles.target, style]}
    >
      <ButtonFace {...face} pressed={held} />
    </Pressable>
  );
}

// The face is redrawn during the hold, and a browser reports no lift from a part that has been removed.
const styles = StyleSheet.create({ target: { pointerEvents: 'box-only', userSelect: 'none' } });
