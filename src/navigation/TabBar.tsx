import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '../components/kit';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const tab = state.routes[state.index];
  // The board needs the room, and a thumb that misses its big button must not leave the game.
  if (tab && getFocusedRouteNameFromRoute(tab) === 'Board') return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
  bar: { backgroundColor: colors.night, borderTopWidth: 1.5, borderTopColor: colors.rim },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  icon: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  halo: { backgroundColor: colors.orangeWash, boxShadow: '0 0 14px rgba(255,140,0,0.45)' },
  label: { fontSize: 12 },
});
