// React Navigation itself, but for a container that a test can start on any route.
const real = jest.requireActual('@react-navigation/native');

export const navigation = { initialState: undefined, ref: real.createNavigationContainerRef() };

function NavigationContainer({ initialState, ref, ...props }) {
  return (
    <real.NavigationContainer
      {...props}
      ref={(container) => {
        navigation.ref.current = container;
        if (ref) Object.assign(ref, { current: container });
      }}
      initialState={navigation.initialState ?? initialState}
    />
  );
}

export const reactNavigation = { ...real, NavigationContainer };
