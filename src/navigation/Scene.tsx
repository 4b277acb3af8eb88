// While a screen is being read, those that it leads to are mounted out of sight. Their state begins then,
// so they are dropped when the database changes or their tab is left. They must follow the settings by themselves.
import { CommonActions, useIsFocused, useRoute } from '@react-navigation/native';
import { createContext, use, useDeferredValue, useState, type ComponentType, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { useForeground } from '../components/display';
import { InLanguage, PreloadBoundary, useWhenIdle } from '../components/kit';
import { memoized } from '../engine/memo';
import { useChangeCount } from '../services/storage/saveQueue';
import { FOLLOWS_ITS_PARAMS, isHome, LIKELY_NEXT, type RouteName } from './routes';
import { useAppNavigation } from './useAppNavigation';

/** A route has it in place of its own params, until it is opened. */
function usePreloadedAt(): number | undefined {
  const { preloadedAt }: { preloadedAt?: number } = useRoute().params ?? {};
  return preloadedAt;
}

function useIsFreshPreload(): boolean {
  const preloadedAt = usePreloadedAt();
  return useChangeCount((count) => count === preloadedAt);
}

/** Preloading it again would only redraw the navigators. */
function isPreloadedOrInView(
  navigation: ReturnType<typeof useAppNavigation>,
  name: RouteName,
  preloadedAt: number,
): boolean {
  const tabs = navigation.getParent()?.getState();
  return [...navigation.getState().preloadedRoutes, ...(tabs?.routes ?? [])].some(
    (route) =>
      route.name === name && (route === tabs?.routes[tabs.index] || shallow(route.params, { preloadedAt })),
  );
}

function NextScreen({ name }: { name: RouteName }): null {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  // Null once this screen has been left, which may have used the next one up.
  const [last, setLast] = useState<number | null>();
  if (!focused && typeof last === 'number') setLast(null);
  const wanted = useChangeCount((count) => focused && count !== last);

  function preload(): void {
    const preloadedAt = useChangeCount.getState();
    setLast(preloadedAt);
    if (!isPreloadedOrInView(navigation, name, preloadedAt))
      navigation.dispatch(CommonActions.preload(name, { preloadedAt }));
  }

  useWhenIdle(preload, wanted, last === null);
  return null;
}

const TabState = createContext<'inView' | 'preloaded' | 'away'>('away');

/** Around each tab's stack. */
export function TabScenes({ children }: { children: ReactElement }): ReactElement {
  const foreground = useForeground();
  const unfocused = useIsFreshPreload() ? 'preloaded' : 'away';
  const state = useIsFocused() ? 'inView' : unfocused;
  return <TabState value={foreground ? state : 'away'}>{children}</TabState>;
}

function useHasBeenSeen(): boolean {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen;
}

/** Whether an unseen screen is worth drawing. A tab's home is preloaded with its tab. */
function useIsWorthDrawing(name: RouteName): boolean {
  const tab = use(TabState);
  const fresh = useIsFreshPreload();
  return useDeferredValue(isHome(name) ? tab !== 'away' : fresh && tab === 'inView', false);
}

function Scene({ children }: { children: ReactElement }): ReactElement {
  const { name, params } = useRoute() as { name: RouteName; params?: object };
  const seen = useHasBeenSeen();
  const opened = usePreloadedAt() === undefined;
  const preloaded = isHome(name) ? !seen : !opened;
  const drawn = useIsWorthDrawing(name) || !preloaded;
  const next = use(TabState) === 'inView' && seen ? LIKELY_NEXT[name] : undefined;
  // It was preloaded without its params, and its state may begin from them.
  const key = opened && params && !FOLLOWS_ITS_PARAMS.has(name) ? 'with params' : 'plain';
  return (
    <PreloadBoundary preloaded={preloaded}>
      {drawn && <InLanguage key={key}>{children}</InLanguage>}
      {next?.map((likely) => (
        <NextScreen key={likely} name={likely} />
      ))}
    </PreloadBoundary>
  );
}

const scenes = new WeakMap<ComponentType, ComponentType>();

/** As part of the screen, which a navigator redraws far less often than a screen's layout. */
export function asScene(Screen: ComponentType): ComponentType {
  return memoized(
    scenes,
    Screen,
    () =>
      function InScene(props: object): ReactElement {
        return (
          <Scene>
            <Screen {...props} />
          </Scene>
        );
      },
  );
}
