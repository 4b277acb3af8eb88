import {
  createContext,
  use,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '../../components/kit';
import { colors, radius, space } from '../../theme';

interface Props {
  /** The cue's words. */
  more: string;
  /** Whenever this changes, it scrolls to `wanted`. */
  turn: string;
  wanted: { top: number; bottom: number } | null;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What may lie below the edge unannounced: padding, never a line of text. */
const SLACK = 4;

/** The children go around the scroll view, so that new ones don't redraw its several layers. */
const Contents = createContext<ReactNode>(null);
const ContentsSlot = (): ReactNode => use(Contents);

/** Scrolls, and says so for as long as there is more below. */
export function CuedScroll({ more, turn, wanted, style, contentStyle, children }: Props): ReactElement {
  const measures = useRef({ frame: Infinity, content: 0, offset: 0 });
  const [cued, setCued] = useState(false);
  const scroller = useRef<ScrollView>(null);

  function measure(change: Partial<typeof measures.current>): void {
    const { frame, content, offset } = Object.assign(measures.current, change);
    setCued(content - offset - frame > SLACK);
  }

  // So that the cue is in the first frame.
  useLayoutEffect(() => {
    const view = scroller.current?.getNativeScrollRef();
    if (view) measure({ frame: view.clientHeight, content: view.scrollHeight });
  }, []);

  const reveal = useEffectEvent(() => {
    const { frame, offset } = measures.current;
    if (!wanted || (wanted.top >= offset && wanted.bottom <= offset + frame)) return;
    const spare = Math.max(0, frame - (wanted.bottom - wanted.top));
    // At once, so that nothing is still sliding when the thumb arrives.
    scroller.current?.scrollTo({ y: Math.max(0, wanted.top - spare / 2), animated: false });
  });
  useLayoutEffect(() => reveal(), [turn]);

  const frame = (
    <View style={[styles.frame, style]}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        indicatorStyle="white"
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        contentContainerStyle={contentStyle}
        onLayout={({ nativeEvent }) => measure({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
      >
        <ContentsSlot />
      </ScrollView>
      {cued && (
        <View aria-hidden style={styles.cue}>
          <Text variant="tiny" color={colors.cream} maxFontSizeMultiplier={1.2}>
            {more}
          </Text>
          <Icon name="chevron-down" size={14} color={colors.cream} />
        </View>
      )}
    </View>
  );
  return <Contents value={children}>{frame}</Contents>;
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  cue: {
    position: 'absolute',
    bottom: 0,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.rimBright,
    borderRadius: radius.round,
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
});
