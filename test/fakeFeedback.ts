/** Feedback and system services that only record their calls. `pressBack` is Android's back button. */
export function fakeFeedback() {
  const backListeners: (() => void)[] = [];
  const releasing = () => jest.fn(() => jest.fn());
  return {
    sound: { play: jest.fn(), loopAmbience: releasing() },
    haptics: { buzz: jest.fn() },
    alarm: {
      allow: jest.fn(async () => true),
      set: jest.fn(),
      wasPresented: jest.fn(async () => false),
      openExactAlarmSettings: null,
    },
    display: { keepAwake: releasing(), hideFromAppSwitcher: releasing() },
    backButton: {
      listen(onPress: () => void) {
        backListeners.push(onPress);
        return () => void backListeners.splice(backListeners.indexOf(onPress), 1);
      },
    },
    loadLocaleData: jest.fn(),
    preferredLanguages: jest.fn(() => ['en']),
    restart: jest.fn(),
    pressBack: () => backListeners.at(-1)?.(),
  };
}
