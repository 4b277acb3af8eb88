import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InLanguage, TabSky } from '../components/kit';
import { colors } from '../theme';
import { LIKELY_NEXT, SCREENS_BY_TAB, TAB_NAMES, TABS, type TabName, type TabRoutes } from './routes';
import { asScene, TabScenes } from './Scene';
import { hasTabBar, TabBar, tabBarHeight } from './TabBar';
import { unmovingRouter } from './unmovingRouter';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night, primary: colors.orange },
};

/** From iOS 26 on, a rightward drag anywhere would go back, and so leave the board. */
const STACKED = { headerShown: false, fullScreenGestureEnabled: false };

function TabStack({ route }: { route: { name: TabName } }): ReactElement {
  const { sky, home } = TABS[route.name];
  const animation = useReducedMotion() ? 'none' : 'default';
  const overTabBar = { paddingBottom: tabBarHeight() + useSafeAreaInsets().bottom };
  return (
    <TabSky value={sky}>
      <TabScenes>
        <Stack.Navigator
          initialRouteName={home}
          screenOptions={({ route: { name } }) => ({
            ...STACKED,
            animation,
            contentStyle: hasTabBar(name) && overTabBar,
          })}
          UNSTABLE_router={(router) => unmovingRouter(router, LIKELY_NEXT)}
        >
          {Object.entries(SCREENS_BY_TAB[route.name]).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={asScene(screen as ComponentType)} />
          ))}
        </Stack.Navigator>
      </TabScenes>
    </TabSky>
  );
}

function overGameHome(name: string): InitialState {
  return { routes: [{ name: 'GameTab', state: { index: 1, routes: [{ name: 'GameHome' }, { name }] } }] };
}

const FIRST_STATES = {
  decks: undefined,
  board: overGameHome('Board'),
  walk: overGameHome('Arrange'),
  settings: { routes: [{ name: 'SettingsTab' }] },
};

export type FirstScreen = keyof typeof FIRST_STATES;

export function AppNavigation({ first }: { first: FirstScreen }): ReactElement {
  return (
    <NavigationContainer theme={THEME} initialState={FIRST_STATES[first]} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => (
          <InLanguage>
            <TabBar {...props} />
          </InLanguage>
        )}
        screenOptions={{ headerShown: false }}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
