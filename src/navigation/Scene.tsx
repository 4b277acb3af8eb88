// While a screen is being read, those that it leads to are mounted out of sight. Their state begins then,
// so they are dropped when the data changes or the app is left.
import { CommonActions, useIsFocused, useRoute } from '@react-navigation/native';
import { createContext, use, useDeferredValue, useState, type ReactElement } from 'react';
import { useForeground } from '../components/display';
import { InLanguage, PreloadBoundary, useWhenIdle } from '../components/kit';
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

function NextScreen({ name }: { name: RouteName }): null {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const [last, setLast] = useState<number>();
  const wanted = useChangeCount((count) => focused && count !== last);
  useWhenIdle(() => {
    const preloadedAt = useChangeCount.getState();
    setLast(preloadedAt);
    navigation.dispatch(CommonActions.preload(name, { preloadedAt }));
  }, wanted);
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

/** Around every screen. */
export function Scene({ children }: { children: ReactElement }): ReactElement {
  const { name, params } = useRoute() as { name: RouteName; params?: object };
  const tab = use(TabState);
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);

  const inStack = usePreloadedAt() === undefined;
  const preloaded = !seen && (isHome(name) || !inStack);
  const fresh = useIsFreshPreload() && tab === 'inView';
  const drawn = useDeferredValue(isHome(name) ? tab !== 'away' : fresh, false);
  const startsFromParams = inStack && params !== undefined && !FOLLOWS_ITS_PARAMS.has(name);
  return (
    <PreloadBoundary preloaded={preloaded}>
      {(!preloaded || drawn) && <InLanguage key={String(startsFromParams)}>{children}</InLanguage>}
      {seen && tab === 'inView' && LIKELY_NEXT[name]?.map((next) => <NextScreen key={next} name={next} />)}
    </PreloadBoundary>
  );
}
