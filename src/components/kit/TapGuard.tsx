// The one guard against double taps. It goes by the events' own times, which a slow render can't stretch.
import { createRef, useLayoutEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutRectangle } from 'react-native';
import { create } from 'zustand';
import { noteThumb } from './idleWork';

/** From one tap's lift to the next one's touch, as Android counts a double tap. */
const DOUBLE_TAP_MS = 300;
/** Less than it takes to read a button that has just appeared. */
const UNREAD_MS = 900;
/** A scroll cancels its touch as it begins, and then goes on for about this long. */
const SCROLL_MS = 1000;
/** Covers a control of the least size, and stops short of the middle of its neighbor. */
const WOBBLE = 24;
const PARKED: LayoutRectangle = { x: -1000, y: -1000, width: 2 * WOBBLE, height: 2 * WOBBLE };

interface Touch {
  x: number;
  y: number;
  at: number;
}

/** The last tap that acted. If it was on a counter, that one control may be tapped again. */
let lastTap: (Touch & { counter: unknown; cautious: boolean }) | null = null;
/** Whether the touch under way must do nothing when it lifts. */
let spent = false;

const root = createRef<View>();
/** Keeps a second tap from native views, such as a text field, and shows a browser's driver that it must wait. */
const useShield = create(() => PARKED);
let lowering: ReturnType<typeof setTimeout> | undefined;

function lowerShield(): void {
  clearTimeout(lowering);
  lowering = undefined;
  useShield.setState(PARKED);
}

function raiseShield({ x, y, width, height }: LayoutRectangle): void {
  const origin = root.current?.getBoundingClientRect();
  if (!origin) return;
  clearTimeout(lowering);
  lowering = setTimeout(lowerShield, DOUBLE_TAP_MS);
  useShield.setState({ x: x - origin.x, y: y - origin.y, width, height });
}

/** Null for a press by a keyboard or a screen reader: on a phone it has no place, and in a browser no click count. */
export function touchOf(event: GestureResponderEvent | undefined): Touch | null {
  const native: { pageX?: number; pageY?: number; timestamp?: number; detail?: number } =
    event?.nativeEvent ?? {};
  if (!event || native.pageX === undefined || native.pageY === undefined || native.detail === 0) return null;
  return { x: native.pageX, y: native.pageY, at: native.timestamp ?? event.timeStamp };
}

function isSecondTap(touch: Touch | null, withinMs = DOUBLE_TAP_MS): boolean {
  if (!touch || !lastTap) return false;
  const drift = Math.max(Math.abs(touch.x - lastTap.x), Math.abs(touch.y - lastTap.y));
  return drift < WOBBLE && Math.abs(touch.at - lastTap.at) < withinMs;
}

/** Whether a press may act. If it may, its spot is guarded from then on. */
export function admitPress(
  event: GestureResponderEvent,
  { repeats = false, cautious = false } = {},
): boolean {
  const touch = touchOf(event);
  if (!touch) return true;
  const withinMs = cautious && !lastTap?.cautious ? UNREAD_MS : DOUBLE_TAP_MS;
  if (isSecondTap(touch, withinMs) && lastTap?.counter !== event.currentTarget) return false;
  lastTap = { ...touch, counter: repeats ? event.currentTarget : null, cautious };
  if (!repeats) raiseShield({ ...PARKED, x: touch.x - WOBBLE, y: touch.y - WOBBLE });
  return true;
}

/** After a long press, so that the lifting thumb doesn't tap what has opened under it. */
export function spendTouch(): void {
  spent = true;
}

function takesTouch(event: GestureResponderEvent): boolean {
  spent = isSecondTap(touchOf(event)) && !lastTap?.counter;
  return spent;
}

/** A browser follows a touch with a click, and focus, on whatever lies there by then. */
function endTouch(event: GestureResponderEvent): void {
  noteThumb(false);
  if (spent && event.cancelable) event.preventDefault();
}

/** For buttons that can change by themselves, under a thumb that is on its way. Give the ref to their view. */
export function useGuardOnChange(shown: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  const before = useRef(shown);
  useLayoutEffect(() => {
    const afterTap = lowering !== undefined;
    if (shown !== before.current && !afterTap && view.current)
      raiseShield(view.current.getBoundingClientRect());
    before.current = shown;
  }, [shown]);
  return view;
}

/** It moves in the same frame as whatever the tap brings. */
function Shield(): ReactElement {
  const { x, y, width, height } = useShield();
  const place = { width, height, transform: [{ translateX: x }, { translateY: y }] };
  return <View id="tap-shield" collapsable={false} style={[styles.shield, place]} />;
}

export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  useLayoutEffect(() => lowerShield, []);
  return (
    <View
      ref={root}
      onStartShouldSetResponderCapture={takesTouch}
      onTouchStart={() => noteThumb(true)}
      onTouchEnd={endTouch}
      onTouchCancel={() => setTimeout(() => noteThumb(false), SCROLL_MS)}
      style={styles.root}
    >
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', top: 0, left: 0, userSelect: 'none' },
});
