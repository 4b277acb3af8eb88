import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import fc from 'fast-check';
import { unmovingRouter } from '../unmovingRouter';

const routeNames = ['Home', 'A', 'B', 'C', 'Deep'];
const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
const original = StackRouter({});
const router = unmovingRouter(original, { Home: ['A', 'B', 'C'], A: ['Deep'] });
const { navigate, preload, goBack } = CommonActions;

const after = (state, action) => router.getStateForAction(state, action, options) ?? state;
const drawn = (state) => [...state.routes, ...state.preloadedRoutes];

test('no action moves a screen among its siblings', () => {
  const actions = [preload, preload, navigate, StackActions.popTo].flatMap((to) =>
    routeNames.map((name) => to(name)),
  );
  const property = fc.property(fc.array(fc.constantFrom(goBack(), ...actions), { minLength: 8 }), (taken) => {
    let state = original.getInitialState(options);
    for (const action of taken) {
      const next = after(state, action);
      const [was, is] = [state, next].map((it) => drawn(it).map(({ key }) => key));
      expect(is.filter((key) => was.includes(key))).toEqual(was.filter((key) => is.includes(key)));
      state = next;
    }
  });
  fc.assert(property, { seed: 1 });
});

test('what a deeper screen preloads opens without dropping any other', () => {
  const actions = [
    preload('A'),
    preload('B'),
    preload('C'),
    navigate('A'),
    preload('Deep'),
    navigate('Deep'),
  ];
  const state = actions.reduce(after, original.getInitialState(options));
  expect(drawn(state).map(({ name }) => name)).toEqual(['Home', 'A', 'Deep', 'B', 'C']);
});
