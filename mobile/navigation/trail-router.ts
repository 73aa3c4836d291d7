import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import { v4 as newId } from 'uuid';

type State = TabNavigationState<ParamListBase>;

interface Visit {
  type: 'route';
  key: string;
  name: string;
  params?: object;
}

interface Destination {
  name: string;
  params?: object;
}

/**
 * Makes the tab navigator's history a trail: a root, then the screens opened over it.
 *
 * A tab navigator keeps each screen mounted under one key for ever. Here each visit to a
 * detail screen has a key of its own, which is dropped when the visit ends. So a form
 * opens empty, one booking's state never shows on the next, and `beforeRemove` fires.
 */
export function trailRouter<Action extends NavigationAction>(
  tabs: Router<State, Action>,
  rootOf: (name: string) => string
): Partial<Router<State, Action>> {
  const isRoot = (name: string): boolean => rootOf(name) === name;

  function visit(state: State, { name, params }: Destination): Visit {
    const kept = isRoot(name) && state.routes.find((route) => route.name === name);
    return { type: 'route', key: kept ? kept.key : `${name}-${newId()}`, name, params };
  }

  function follow(state: State, trail: Visit[]): State {
    const routes = state.routes.map((route) => {
      const { name } = route;
      const latest = trail.findLast((step) => step.name === name);
      if (latest) {
        const same = latest.key === route.key && latest.params === route.params;
        return same ? route : { key: latest.key, name, params: latest.params };
      }
      const ended = !isRoot(name) && state.history.some(({ key }) => key === route.key);
      return ended ? { key: `${name}-${newId()}`, name } : route;
    });
    const index = routes.findIndex(({ name }) => name === trail.at(-1)?.name);
    return { ...state, routes, index, history: trail };
  }

  function open(state: State, trail: Visit[], to: Destination): State {
    if (isRoot(to.name)) {
      // Back from any other tab leads to the first, as Android users expect.
      const [first = to.name] = state.routeNames;
      const under = first === to.name ? [] : [visit(state, { name: first })];
      return follow(state, [...under, visit(state, to)]);
    }
    const earlier = trail.findIndex((step) => isSamePlace(step, to));
    if (earlier >= 0) return follow(state, trail.slice(0, earlier + 1));
    const under = trail.length > 0 ? trail : [visit(state, { name: rootOf(to.name) })];
    return follow(state, [...under, visit(state, to)]);
  }

  /** Starts a trail at whichever screen the tab router chose, as after a deep link. */
  function begin(state: State): State {
    const focused = state.routes[state.index];
    return focused ? open(state, [], focused) : state;
  }

  return {
    getInitialState: (options) => begin(tabs.getInitialState(options)),
    getRehydratedState: (state, options) =>
      state.stale === false ? state : begin(tabs.getRehydratedState(state, options)),
    getStateForAction(state, action, options) {
      const trail = state.history as Visit[];
      const to = action.payload as Destination;
      switch (action.type) {
        case 'GO_BACK':
          return trail.length > 1 ? follow(state, trail.slice(0, -1)) : null;
        case 'NAVIGATE':
        case 'JUMP_TO':
        case 'REPLACE':
          if (!state.routeNames.includes(to.name)) return null;
          return open(state, action.type === 'REPLACE' ? trail.slice(0, -1) : trail, to);
        default:
          return tabs.getStateForAction(state, action, options);
      }
    },
  };
}

function isSamePlace(one: Destination, other: Destination): boolean {
  return (
    one.name === other.name &&
    JSON.stringify(one.params ?? {}) === JSON.stringify(other.params ?? {})
  );
}
