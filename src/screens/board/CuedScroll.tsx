import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '../../components/kit';
import { colors, radius, space } from '../../theme';

interface Props {
  /** The cue's words. */
  more: string;
  /** The color behind the content, as #rrggbb, for its last line to fade into. */
  fadeTo?: string;
  /** A new page starts at the top. */
  page?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What may lie below the edge unannounced: padding, never a line of text. */
const SLACK = 4;

/** Scrolls, and says so for as long as there is more below. */
export function CuedScroll({ more, fadeTo, page, contentStyle, children }: Props): ReactElement {
  const measures = useRef({ frame: Infinity, content: 0, offset: 0 });
  const [cued, setCued] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (measures.current.offset > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  function measure(change: Partial<typeof measures.current>): void {
    const { frame, content, offset } = Object.assign(measures.current, change);
    setCued(content - offset - frame > SLACK);
  }

  // So that the cue is in the first frame.
  useLayoutEffect(() => {
    const view = scroller.current?.getNativeScrollRef();
    if (view) measure({ frame: view.clientHeight, content: view.scrollHeight });
  }, []);

  return (
    <View style={styles.frame}>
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
        {children}
      </ScrollView>
      {cued && fadeTo && <LinearGradient colors={[`${fadeTo}00`, fadeTo]} style={styles.fade} />}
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
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 20, pointerEvents: 'none' },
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
