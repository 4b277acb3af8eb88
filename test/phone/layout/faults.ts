// What is wrong with a laid-out screen. Only words and controls count: decoration may overlap and bleed.

const SLACK = 1;
const TOUCH = 44;
/** Where Legend List parks the rows that it isn't using. */
const PARKED = -1e6;

const isControl = ({ type, props }) =>
  type === 'TextInput' || !!(props.accessible && props.onResponderRelease);

const isShown = ({ props, style, frame }) =>
  !props['aria-hidden'] && style.display !== 'none' && frame.top > PARKED && frame.left > PARKED;

const inFlow = ({ children }) =>
  children.filter((child) => isShown(child) && child.style.position !== 'absolute');

/** The words, controls and scroll views that a box carries with it. */
function contentOf(box) {
  if (box.style.overflow === 'scroll') return [box];
  return [...(box.text?.words || isControl(box) ? [box] : []), ...inFlow(box).flatMap(contentOf)];
}

const labelOf = ({ props, text, children }) =>
  text?.words ??
  props['aria-label'] ??
  props.accessibilityLabel ??
  children.filter(isShown).map(labelOf).find(Boolean) ??
  '';

const nameOf = (box) => `“${labelOf(box).slice(0, 40)}”`;

function overlap({ frame: a }, { frame: b }) {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > SLACK && height > SLACK;
}

function* overlaps(box) {
  const earlier = [];
  for (const content of inFlow(box).map(contentOf)) {
    for (const part of content) {
      const under = earlier.find((other) => overlap(other, part));
      if (under) yield `Overlap: ${nameOf(under)} and ${nameOf(part)}`;
    }
    earlier.push(...content);
  }
}

/** The area in which a box's children can be seen, if need be by scrolling. */
function windowWithin({ style, props, frame, children }, outer) {
  if (style.overflow !== 'hidden' && style.overflow !== 'scroll') return outer;
  const clipped = {
    left: Math.max(outer.left, frame.left),
    top: Math.max(outer.top, frame.top),
    right: Math.min(outer.right, frame.right),
    bottom: Math.min(outer.bottom, frame.bottom),
  };
  if (style.overflow === 'hidden') return clipped;
  const end = props.horizontal ? 'right' : 'bottom';
  return { ...clipped, [end]: clipped[end] + Math.max(0, children[0].frame[end] - frame[end]) };
}

function* faultsIn(box, window) {
  const { frame, layout, text, style, children } = box;
  if (text?.words || isControl(box)) {
    if (frame.left < window.left - SLACK || frame.right > window.right + SLACK)
      yield `Off the side: ${nameOf(box)}`;
    if (frame.top < window.top - SLACK || frame.bottom > window.bottom + SLACK)
      yield `Clipped: ${nameOf(box)}`;
    if (layout.width < SLACK || (text?.height ?? 0) > layout.height + SLACK) yield `Squeezed: ${nameOf(box)}`;
  }
  if (style.overflow === 'scroll' && layout.height + SLACK < Math.min(TOUCH, children[0].layout.height))
    yield `No room to scroll: ${nameOf(box)}`;
  if (children.length > 1) yield* overlaps(box);
  for (const child of children.filter(isShown)) yield* faultsIn(child, windowWithin(box, window));
}

export const layoutFaults = (root): string[] => [...new Set(faultsIn(root, root.frame))];
