import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, GUTTER, space, type SkyName } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { Sky, TabSky } from './Sky';

interface Props extends Partial<HeaderProps> {
  /** Shows a Back button that leaves the screen; `onBack` does something else. */
  back?: boolean;
  sky?: SkyName;
  /** How far down the village stands, from 0 to 1, in place of the sky's own. */
  horizon?: number;
  /** False for a body that fills the screen or holds its own list. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** For a screen with no tab bar under it. */
  aboveHomeBar?: boolean;
  /** Pinned under the body. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Room above the keyboard for a field's error. */
const KEYBOARD_CLEARANCE = 72;

export function Screen({
  title,
  back,
  onBack,
  sky,
  horizon,
  scroll = true,
  scrollRef,
  aboveHomeBar,
  footer,
  children,
  ...header
}: Props): ReactElement {
  const tabSky = use(TabSky);
  const navigation = use(NavigationContext);
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: aboveHomeBar ? bottom : 0 },
      ]}
    >
      <Sky name={sky ?? tabSky} horizon={horizon} />
      {title !== undefined && (
        <Header title={title} onBack={onBack ?? (back ? navigation?.goBack : undefined)} {...header} />
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.scrolled}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const column = { ...contentColumn, paddingHorizontal: GUTTER } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.night },
  scrolled: { ...column, flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  fixed: { ...column, flex: 1, gap: space.sm },
  footer: { ...column, gap: 10, paddingTop: space.sm, paddingBottom: space.md },
});
