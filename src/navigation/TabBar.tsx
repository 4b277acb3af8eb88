import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text, textRoom } from '../components/kit';
import { t } from '../services/words';
import { colors, contentColumn, maxTextScale, radius } from '../theme';
import { TABS, type TabName } from './routes';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  routeKey: string;
  active: boolean;
}

/** The bar is redrawn by every move within a tab, and these are not. */
const Tab = memo(function Tab({ name, routeKey, active, navigation }: TabProps): ReactElement {
  const label = t(TABS[name].label);
  const color = active ? colors.orange : colors.muted;

  function open(): void {
    const press = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!active && !press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Tap role="tab" aria-label={label} aria-selected={active} onPress={open} style={styles.tab}>
      <View style={[styles.icon, active && styles.halo]}>
        <Icon name={TABS[name].icon} size={24} color={color} />
      </View>
      <Text variant="tiny" color={color} maxFontSizeMultiplier={maxTextScale.control} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
});

const RIM = 1.5;

export function tabBarHeight(): number {
  return RIM + 44 + Math.ceil(textRoom(14));
}

/** The board needs the room, and a thumb that misses its big button must not leave the game. */
export const hasTabBar = (screen: string | undefined): boolean => screen !== 'Board';

/** It lies over the screens, which leave it room, so that none changes its size when the bar comes or goes. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const tab = state.routes[state.index];
  if (tab && !hasTabBar(getFocusedRouteNameFromRoute(tab))) return null;
  return (
    <View style={[styles.bar, { height: tabBarHeight() + insets.bottom, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            routeKey={key}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.night,
    borderTopWidth: RIM,
    borderTopColor: colors.rim,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  icon: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  halo: { backgroundColor: colors.orangeWash, boxShadow: '0 0 14px rgba(255,140,0,0.45)' },
  label: { fontSize: 12 },
});
