import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '../components/kit';
import { colors, contentColumn, maxTextScale, radius } from '../theme';
import { TABS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as TabName];
          const active = index === state.index;
          const color = active ? colors.orange : colors.muted;

          function open(): void {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!active && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Tap
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.icon, active && styles.halo]}>
                <Icon name={icon} size={24} color={color} />
              </View>
              <Text
                variant="tiny"
                color={color}
                maxFontSizeMultiplier={maxTextScale.control}
                style={styles.label}
              >
                {label}
              </Text>
            </Tap>
          );
        })}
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
