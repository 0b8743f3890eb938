const { name, slug, version, scheme, orientation, backgroundColor, ios, android } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  backgroundColor,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
