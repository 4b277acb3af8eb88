// Android takes a screen that moves among its siblings for one that is leaving, and can then crash.
// Preloaded routes are drawn after the open ones, so opening any but the first of them would move it.
import type { NavigationAction, ParamListBase, Router, StackNavigationState } from '@react-navigation/native';

type State = StackNavigationState<ParamListBase>;
type Route = State['preloadedRoutes'][number];

/** A new one goes after the others that the same screen leads to, and before those of the screens beneath. */
function withNewOneInPlace(state: State, isLikely: (route: Route) => boolean): Route[] {
  const others = state.preloadedRoutes.slice(0, -1);
  const place = others.findLastIndex(isLikely) + 1;
  return [...others.slice(0, place), ...state.preloadedRoutes.slice(-1), ...others.slice(place)];
}

/** Keeps every route in its place, by dropping the preloaded ones that stand before the one that opens. */
export function unmovingRouter<Action extends NavigationAction>(
  original: Router<State, Action>,
  likelyNext: Partial<Record<string, readonly string[]>>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(before, action, options) {
      const state = original.getStateForAction(before, action, options);
      if (state?.stale !== false) return state;
      const top = state.routes[state.index];
      if (action.type === 'PRELOAD' && state.preloadedRoutes.length > before.preloadedRoutes.length) {
        const likely = likelyNext[top?.name ?? ''] ?? [];
        return { ...state, preloadedRoutes: withNewOneInPlace(state, ({ name }) => likely.includes(name)) };
      }
      const opened = before.preloadedRoutes.findIndex(({ key }) => key === top?.key);
      return opened > 0 ? { ...state, preloadedRoutes: state.preloadedRoutes.slice(opened) } : state;
    },
  };
}
