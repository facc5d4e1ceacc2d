const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.longtally.dev' },
  android: { package: 'app.longtally.dev' },
  web: { favicon: '../assets/splash-icon.png' },
};
