const config = require("../app.config");

// Asset paths resolve against this directory. Config plugins apply only to native builds.
module.exports = {
  ...config,
  platforms: ["ios", "android", "web"],
  icon: undefined,
  web: { favicon: require.resolve(`../${config.web.favicon}`) },
  android: { package: config.android.package },
  plugins: [],
};
