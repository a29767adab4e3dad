require("tsx/cjs");

const { name, slug, scheme, version, userInterfaceStyle, extra } = require("../app.config.ts").default;

module.exports = {
  name,
  // Its own slug and port give it its own storage, so the stand-in clip never enters the real app's cache.
  slug: `${slug}-dev`,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: ["ios", "android", "web"],
  experiments: { reactCompiler: true },
};
