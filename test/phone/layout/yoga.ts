// Lays a rendered tree out as React Native does on a phone: by Yoga, with all its errata.
import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Direction,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import { textMeasurer } from './text';

let Yoga;
let config;

beforeAll(async () => {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
});

/** "space-between" is Yoga's SpaceBetween. */
const pascal = (name: string) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const EDGES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
const PLAIN =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
const ENUMS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

const setter =
  (method: string, ...first: unknown[]) =>
  (node, value) =>
    node[method](...first, value);
const enumSetter = (method: string, members: object) => (node, value) => node[method](members[pascal(value)]);

const SETTERS = new Map([
  ...PLAIN.split(' ').map((name) => [name, setter(`set${pascal(name)}`)]),
  ...Object.entries(ENUMS).map(([name, members]) => [name, enumSetter(`set${pascal(name)}`, members)]),
  ...['', 'Horizontal', 'Vertical', ...EDGES].flatMap((edge) => [
    [`margin${edge}`, setter('setMargin', Edge[edge || 'All'])],
    [`padding${edge}`, setter('setPadding', Edge[edge || 'All'])],
    [`border${edge}Width`, setter('setBorder', Edge[edge || 'All'])],
  ]),
  ...EDGES.map((edge) => [edge.toLowerCase(), setter('setPosition', Edge[edge])]),
  ['inset', setter('setPosition', Edge.All)],
  ['position', enumSetter('setPositionType', PositionType)],
  ['gap', setter('setGap', Gutter.All)],
  ['rowGap', setter('setGap', Gutter.Row)],
  ['columnGap', setter('setGap', Gutter.Column)],
]);

/** Jest's ScrollView leaves out the styles that the real one gives itself and its content. */
function withScrollStyles({ type, props, children }) {
  const flexDirection = props.horizontal ? 'row' : 'column';
  const style = [{ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, props.style];
  const content = {
    style: [{ flexDirection }, props.contentContainerStyle],
    onLayout:
      props.onContentSizeChange &&
      (({ nativeEvent: { layout } }) => props.onContentSizeChange(layout.width, layout.height)),
  };
  return { type, props: { ...props, style }, children: [{ ...children.at(-1), props: content }] };
}

/** The library's mock leaves this out. */
const OWN_STYLES = { KeyboardProvider: { flex: 1 } };

function build(rendered) {
  const element = rendered.type === 'RCTScrollView' ? withScrollStyles(rendered) : rendered;
  const style = StyleSheet.flatten([OWN_STYLES[element.type], element.props.style]);
  const node = Yoga.Node.create(config);
  for (const name in style) if (style[name] != null) SETTERS.get(name)?.(node, style[name]);

  const measure = /^Text(Input)?$/.test(element.type) ? textMeasurer(element) : null;
  if (measure) node.setMeasureFunc(measure);
  const children = measure || element.type === 'RNSVGSvgView' ? [] : (element.children ?? []).map(build);
  children.forEach((child, at) => node.insertChild(child.node, at));
  return { element, style, node, measure, children };
}

const wordsOf = (element) =>
  typeof element === 'string' ? element : (element.children ?? []).map(wordsOf).join('');

function boxOf({ element, style, node, measure, children }, parent = { left: 0, top: 0 }) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const [left, top] = [parent.left + x, parent.top + y];
  const isText = element.type === 'Text';
  return {
    type: element.type,
    props: element.props,
    style,
    /** In its parent, as `onLayout` gives it. */
    layout: { x, y, width, height },
    /** On the screen, before any scrolling or transform. */
    frame: { left, top, right: left + width, bottom: top + height },
    text: isText ? { words: wordsOf(element), height: measure(width).height } : null,
    children: children.map((child) => boxOf(child, { left, top })),
  };
}

/** Takes what `screen.toJSON()` gives, and returns the window's box. */
export function layOut(rendered) {
  const { width, height } = Dimensions.get('window');
  const style = { width, height, overflow: 'hidden' };
  const root = build({ type: 'Window', props: { style }, children: [rendered ?? []].flat() });
  root.node.calculateLayout(width, height, Direction.LTR);
  const box = boxOf(root);
  root.node.freeRecursive();
  return box;
}

export function allBoxes(box, found = []) {
  found.push(box);
  for (const child of box.children) allBoxes(child, found);
  return found;
}
