// Expo Go and a browser build no native code, so they take only this much of the app's configuration.
const { name, slug, version, orientation, userInterfaceStyle, backgroundColor, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  web: { output: 'single', favicon: '../src/assets/images/emblem.png' },
};
