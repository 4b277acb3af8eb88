// Touches as a phone sends them: through the responder system, and then React Native's own Pressability.
import { act, type screen } from '@testing-library/react-native';

type Element = typeof screen.root;

export interface Spot {
  /** The event's own time, in ms. */
  at: number;
  x?: number;
}

const hosts = new WeakMap<Element, object>();

function eventFor(element: Element, { at, x = 100 }: Spot) {
  if (!hosts.has(element)) hosts.set(element, { measure() {} });
  const nativeEvent = { pageX: x, pageY: 700, timestamp: at };
  return { nativeEvent, currentTarget: hosts.get(element), persist() {} };
}

function isCaptured(element: Element | null, spot: Spot): boolean {
  if (!element) return false;
  return (
    isCaptured(element.parent, spot) ||
    element.props.onStartShouldSetResponderCapture?.(eventFor(element, spot))
  );
}

/** Null when a view above takes the touch for itself. */
export function touch(element: Element, spot: Spot) {
  if (isCaptured(element, spot)) return null;
  const send = (handler: string) => act(() => void element.props[handler](eventFor(element, spot)));
  send('onResponderGrant');
  return { lift: () => send('onResponderRelease'), cancel: () => send('onResponderTerminate') };
}

export const tapAt = (element: Element, spot: Spot) => touch(element, spot)?.lift();

/** TalkBack's and a keyboard's press, which has no place. */
export function click(element: Element) {
  act(() => element.props.onClick({ nativeEvent: {}, currentTarget: element, target: element }));
}
